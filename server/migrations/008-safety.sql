create table blocks (
	blocker_id uuid not null references users,
	blocked_id uuid not null references users,
	created_at timestamptz(3) not null,
	primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id, blocker_id);

create table reports (
	id uuid primary key default gen_random_uuid(),
	reporter_id uuid not null references users,
	target_type text not null,
	target_id uuid not null,
	-- Who wrote the target and what it said, which a later edit cannot hide. For the operator only.
	author_id uuid not null references users,
	excerpt text not null,
	reason text not null,
	details text not null,
	created_at timestamptz(3) not null,
	closed_at timestamptz(3),
	outcome text
);
create unique index on reports (target_id, target_type, reporter_id) where closed_at is null;
create index on reports (created_at, id) where closed_at is null;
create index on reports (author_id);
