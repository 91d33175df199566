create table photos (
	id uuid primary key default gen_random_uuid(),
	owner_id uuid not null references users,
	purpose text not null,
	jpeg bytea not null,
	created_at timestamptz(3) not null
);
create index on photos (owner_id);
