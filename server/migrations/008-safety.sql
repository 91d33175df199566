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
	reason text not null,
	created_at timestamptz(3) not null
);
