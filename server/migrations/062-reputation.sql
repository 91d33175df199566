-- Each person has one answer, however many shifts the two sides have shared.
create table shop_tags (
	shop_id uuid not null references shops on delete cascade,
	seeker_id uuid not null references users,
	tags text[] not null,
	primary key (shop_id, seeker_id)
);
create index on shop_tags (seeker_id);

create table praise (
	seeker_id uuid not null references users,
	owner_id uuid not null references users,
	tags text[] not null,
	primary key (seeker_id, owner_id)
);
create index on praise (owner_id);
