-- A shop's size and its budget are dated, so that a change leaves finished months as they were.
-- Both outlive the shop, as its hires do, so neither has a foreign key to it.

-- Each row holds from its date until the next. The first also holds for any earlier date.
create table shop_sizes (
	shop_id uuid not null,
	since date not null,
	five_or_more_staff boolean not null,
	primary key (shop_id, since)
);
insert into shop_sizes select id, '2000-01-01', five_or_more_staff from shops;

-- Each row holds from the month that `since` begins. Budgets set so far held for every month.
alter table hiring_budgets
	drop constraint hiring_budgets_pkey,
	drop constraint hiring_budgets_shop_id_fkey,
	add owner_id uuid references users,
	add since date not null default '2000-01-01',
	add primary key (shop_id, since);
update hiring_budgets set owner_id = shops.owner_id from shops where shops.id = shop_id;
alter table hiring_budgets alter owner_id set not null, alter since drop default;
create index on hiring_budgets (owner_id);
