create table consents (
	id uuid primary key default gen_random_uuid(),
	user_id uuid not null references users,
	purpose text not null,
	version text not null,
	given_at timestamptz(3) not null,
	withdrawn_at timestamptz(3)
);
create index on consents (user_id, given_at);
create unique index on consents (user_id, purpose, version) where withdrawn_at is null;
