create table shops (
	id uuid primary key default gen_random_uuid(),
	owner_id uuid not null references users,
	name text not null,
	category text not null,
	cuisine text,
	address_text text not null,
	lat float8 not null,
	lng float8 not null,
	band int generated always as (floor(lat * 1000)) stored,
	photo_urls text[] not null default '{}',
	hours text not null default '',
	intro text not null default '',
	promoted boolean not null default false,
	five_or_more_staff boolean not null default false,
	business_number text,
	-- When an operator checked the number. Changing it, or the shop's name, clears this.
	business_checked_at timestamptz(3),
	created_at timestamptz(3) not null
);
create index on shops (owner_id, created_at);
create index on shops (band, lng) include (lat, created_at, id, owner_id) where promoted;
