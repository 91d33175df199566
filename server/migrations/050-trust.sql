create table operators (user_id uuid primary key references users);

-- The records that are hidden from others, and why. Lifting a hold brings its record back
-- unchanged.
create table holds (
	target_id uuid not null,
	-- A post, shop or listing; a user's name and profile; or a suspended account.
	target_type text not null,
	author_id uuid not null references users,
	-- Null while only the scam rules hold it, on their `findings`.
	reason text,
	note text not null default '',
	findings jsonb not null default '[]',
	-- The name and profile that a take-down replaced.
	original jsonb,
	created_at timestamptz(3) not null,
	primary key (target_id, target_type)
);
create index on holds (target_type, target_id);
create index on holds (author_id);

-- The operator's work other than reports: a hold by the rules, an appeal or a check.
create table reviews (
	id uuid primary key default gen_random_uuid(),
	kind text not null,
	target_type text not null,
	target_id uuid not null,
	author_id uuid not null references users,
	excerpt text not null,
	findings jsonb not null default '[]',
	-- What the author wrote to the operator, and the operator's answer.
	details text not null default '',
	answer text not null default '',
	photo_url text,
	created_at timestamptz(3) not null,
	closed_at timestamptz(3),
	outcome text
);
create unique index on reviews (target_id, target_type, kind) where closed_at is null;
create index on reviews (target_id);
create index on reviews (author_id);
create index on reviews (photo_url) where photo_url is not null;

create table operator_log (
	id uuid primary key default gen_random_uuid(),
	-- Null for the command line.
	operator_id uuid references users,
	action text not null,
	target_type text,
	target_id uuid,
	author_id uuid references users,
	reason text,
	note text not null default '',
	created_at timestamptz(3) not null
);
create index on operator_log (created_at, id);
create index on operator_log (author_id, created_at);

alter table listings add checked_at timestamptz(3);

-- A proof is for one address and one deal type, so changing either removes the badge.
create function clear_listing_check() returns trigger language plpgsql as $$
begin
	new.checked_at := null;
	return new;
end $$;

create trigger clear_listing_check before update on listings for each row
when ((old.address_text, old.deal_type) is distinct from (new.address_text, new.deal_type))
execute function clear_listing_check();

alter table posts
	add held boolean not null default false,
	add shop_checked boolean not null default false;

-- An open post that is held has the status 'held', whoever writes it. So every test for an open
-- post leaves it out, and so does every search index. Triggers run in the order of their names,
-- which puts this before the two that read what it sets.
create function follow_standing() returns trigger language plpgsql as $$
begin
	new.held := new.published_at is not null
		and exists (select from holds where target_id in (new.id, new.shop_id));
	new.shop_checked := exists (
		select from shops where id = new.shop_id and business_checked_at is not null);
	if new.status in ('open', 'held') then
		new.status := case when new.held then 'held' else 'open' end;
	end if;
	return new;
end $$;

create trigger follow_standing before insert or update on posts
for each row execute function follow_standing();

create function rewrite_held_posts() returns trigger language plpgsql as $$
declare
	target uuid := coalesce(new.target_id, old.target_id);
begin
	-- This waits for any post that is being added to the shop.
	perform from shops where id = target for no key update;
	update posts set status = status where id = target or shop_id = target;
	return null;
end $$;

create trigger rewrite_held_posts after insert or delete on holds
for each row execute function rewrite_held_posts();

create function rewrite_checked_posts() returns trigger language plpgsql as $$
begin
	update posts set status = status where shop_id = new.id;
	return null;
end $$;

create trigger rewrite_checked_posts after update on shops for each row
when (old.business_checked_at is distinct from new.business_checked_at)
execute function rewrite_checked_posts();

create or replace function write_traits() returns trigger language plpgsql as $$
begin
	new.traits := trait_bits(array[new.category], array[new.period], new.weekdays)
		+ case
			when new.start_time >= '05:00' and new.start_time < '11:00' then 1 << 17
			when new.start_time >= '11:00' and new.start_time < '17:00' then 1 << 18
			when new.start_time >= '17:00' and new.start_time < '22:00' then 1 << 19
			else 1 << 20
		end
		+ ((not new.beginners_welcome)::int << 21)
		+ ((not new.paid_same_day)::int << 22)
		+ ((not new.shop_checked)::int << 23);
	return new;
end $$;

create or replace function write_list_row() returns trigger language plpgsql as $$
begin
	select substr(to_json(listed)::text, 2) into new.list_row from (
		select new.id, new.shop_id as "shopId", new.shop_name as "shopName", new.title, new.category,
			new.specialty, new.period, new.start_date as "startDate", new.end_date as "endDate",
			new.weekdays, new.start_time as "startTime", new.end_time as "endTime",
			new.hourly_wage as "hourlyWage", new.pay_type as "payType", new.pay_amount as "payAmount",
			new.paid_same_day as "paidSameDay", new.per_delivery_fee as "perDeliveryFee",
			new.beginners_welcome as "beginnersWelcome", new.meals_provided as "mealsProvided",
			new.adults_only as "adultsOnly", new.min_experience_months as "minExperienceMonths",
			new.vehicle, new.guest_count as "guestCount", new.status, new.lat, new.lng,
			new.shop_checked as "shopChecked",
			to_char(new.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt",
			to_char(new.published_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "publishedAt"
	) listed where listed.status = 'open';
	return new;
end $$;

-- This runs the triggers on every post.
update posts set status = status;
