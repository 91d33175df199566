-- Records that a position was used, but never the position itself. One row stands for all the uses
-- of one kind in a batch.
create table location_uses (
	id uuid primary key default gen_random_uuid(),
	user_id uuid not null references users,
	purpose text not null,
	-- For a clock-in, whose result goes to that shift's owner.
	shift_id uuid,
	used_at timestamptz(3) not null,
	uses int not null
);
create index on location_uses (user_id, used_at, id);
create index on location_uses (used_at);
