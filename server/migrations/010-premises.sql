create table listings (
	id uuid primary key default gen_random_uuid(),
	owner_id uuid not null references users,
	title text not null,
	deal_type text not null,
	price bigint not null,
	deposit bigint,
	monthly_rent bigint,
	maintenance_fee bigint,
	area_m2 float8 not null,
	floor int,
	building_use text,
	region text,
	lease_ends_on date,
	landlord_consent text,
	move_in_on date,
	trade text,
	seats int,
	fittings text[] not null default '{}',
	monthly_sales bigint,
	monthly_profit bigint,
	description text not null default '',
	address_text text not null,
	photo_urls text[] not null default '{}',
	confidential boolean not null default false,
	-- The point that others see and that every search uses: rounded while confidential.
	lat float8 not null,
	lng float8 not null,
	-- Coarser than other tables' bands, since a search here may span the country.
	band int generated always as (floor(lat * 200)) stored,
	exact_lat float8 not null,
	exact_lng float8 not null,
	status text not null,
	reserved_thread_id uuid references threads on delete set null,
	price_history jsonb not null default '[]',
	created_at timestamptz(3) not null,
	confirmed_at timestamptz(3) not null,
	reminded boolean not null default false
);
create index on listings (owner_id, created_at, id);
-- A search reads the table only for the rows it returns. The ranges are keys, not included
-- columns, because the B-tree rejects a row by a key several times faster than a filter does.
create index listings_nearby on listings (
	status, band, lng, area_m2, price, monthly_rent, (price - deposit), floor, lat
) include (created_at, deposit, id, owner_id, confidential, deal_type, trade);
-- For a range that few listings fall in. Being partial keeps them out of generic plans, which
-- cannot tell such a range from one that holds everything.
create index on listings (area_m2) where status = 'open';
create index on listings (price) where status = 'open';
create index on listings (monthly_rent) where status = 'open';
create index on listings (confirmed_at) where status <> 'done' and not reminded;

-- What one browsing user has done with one listing.
create table listing_marks (
	listing_id uuid not null references listings on delete cascade,
	user_id uuid not null references users,
	viewed boolean not null default false,
	saved_at timestamptz(3),
	checks text[] not null default '{}',
	primary key (listing_id, user_id)
);
create index on listing_marks (user_id, saved_at, listing_id);
