-- The answer to each create that carried an Idempotency-Key, kept for a day.
create table idempotency_keys (
	user_id uuid not null references users,
	key uuid not null,
	path text not null,
	answer json,
	created_at timestamptz(3) not null,
	primary key (user_id, key, path)
);
create index on idempotency_keys (created_at);
