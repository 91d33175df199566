-- Timestamps keep milliseconds only, so that they survive a trip through JavaScript in a cursor.

-- A deleted account keeps its row, emptied, because its messages remain.
create table users (
	id uuid primary key default gen_random_uuid(),
	auth_subject text unique,
	password_hash text,
	recovery_code_hash text,
	display_name text not null default '',
	phone text,
	roles text[] not null default '{}',
	active_role text,
	muted_topics text[] not null default '{}',
	created_at timestamptz(3) not null,
	suspended_at timestamptz(3),
	deleted_at timestamptz(3)
);
create index on users (id) where suspended_at is not null;
create index on users (deleted_at) where deleted_at is not null;

create table sessions (
	token_hash text primary key,
	user_id uuid not null references users,
	used_at timestamptz(3) not null
);
create index on sessions (user_id);

create unlogged table quota_uses (
	key text primary key,
	uses int not null,
	resets_at timestamptz(3) not null
);

-- The Socket.IO adapter's own table, for events too large for NOTIFY.
create table socket_io_attachments (
	id bigserial unique,
	created_at timestamptz default now(),
	payload bytea
);
