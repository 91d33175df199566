create table posts (
	id uuid primary key default gen_random_uuid(),
	shop_id uuid not null references shops on delete cascade,
	-- Copied from the shop, so that a search reads one table.
	owner_id uuid not null,
	shop_name text not null,
	lat float8 not null,
	lng float8 not null,
	band int generated always as (floor(lat * 1000)) stored,

	title text not null,
	category text not null,
	specialty text,
	period text not null,
	start_date date not null,
	end_date date,
	weekdays smallint[] not null,
	-- False while the weekdays simply follow the dates.
	weekdays_chosen boolean not null default false,
	start_time text not null,
	end_time text not null,
	break_minutes int,
	hourly_wage int not null,
	headcount int not null default 1,
	description text not null default '',
	share_phone boolean not null default false,

	min_experience_months int not null default 0,
	required_certificates text[] not null default '{}',
	preferred_certificates text[] not null default '{}',
	health_certificate_required boolean not null default false,
	beginners_welcome boolean not null default false,
	meals_provided boolean not null default false,
	uniform_provided boolean not null default false,
	adults_only boolean not null default false,
	kitchen_size int,
	monthly_pay_note text,
	event_name text,
	guest_count int,
	vehicle text,
	vehicle_provided boolean,
	licence text,
	insurance_required boolean,
	per_delivery_fee int,

	-- A post is open while status is 'open' and closes_at is ahead; a timer then writes 'closed'.
	status text not null,
	created_at timestamptz(3) not null,
	published_at timestamptz(3),
	closes_at timestamptz(3),
	-- A deleted post is closed, and stays only for its owner's hiring report.
	deleted_at timestamptz(3)
);
create index on posts (shop_id);
create index on posts (owner_id, created_at, id);
create index on posts (closes_at) where status = 'open';

-- Same-day posts that the seekers near them have yet to be told of.
create table unannounced_posts (post_id uuid primary key references posts on delete cascade);

-- The first time that each seeker opened a post.
create table post_views (
	post_id uuid not null references posts on delete cascade,
	viewer_id uuid not null references users,
	created_at timestamptz(3) not null,
	primary key (post_id, viewer_id) include (created_at)
);
create index on post_views (viewer_id);
