create table saved_posts (
	user_id uuid not null references users,
	post_id uuid not null references posts on delete cascade,
	saved_at timestamptz(3) not null,
	primary key (user_id, post_id)
);
create index on saved_posts (user_id, saved_at, post_id);
create index on saved_posts (post_id);

-- The origin is on the same coarse grid as a home point. `filters` holds only those in use.
create table saved_searches (
	id uuid primary key default gen_random_uuid(),
	user_id uuid not null references users,
	lat float8 not null,
	lng float8 not null,
	band int generated always as (floor(lat * 1000)) stored,
	radius_km int not null,
	filters jsonb not null,
	created_at timestamptz(3) not null,
	unique (user_id, lat, lng, radius_km, filters)
);
create index on saved_searches (band, lng);

-- The first time that each device opened a post through a shared link. A visitor's id is made up
-- by the device, and is tied to no account.
create table post_link_views (
	post_id uuid not null references posts on delete cascade,
	visitor_id uuid not null,
	created_at timestamptz(3) not null,
	primary key (post_id, visitor_id) include (created_at)
);
