-- One thread per post or listing (its subject) and guest. It outlives the subject.
create table threads (
	id uuid primary key default gen_random_uuid(),
	subject_id uuid not null,
	title text not null,
	host_id uuid not null references users,
	guest_id uuid not null references users,
	context_type text not null,
	context_id uuid not null,
	-- A confidential listing's seller, until she reveals herself to this guest.
	host_concealed boolean not null default false,
	-- Set by a block made inside a concealed chat, which ends that chat alone.
	ended_at timestamptz(3),
	last_seq int not null default 0,
	created_at timestamptz(3) not null,
	last_message_at timestamptz(3) not null,
	unique (subject_id, guest_id)
);
create index on threads (host_id, last_message_at);
create index on threads (guest_id, last_message_at);

-- A thread's messages run 1, 2, 3 with no gap, so a row is never deleted.
create table messages (
	id uuid primary key default gen_random_uuid(),
	thread_id uuid not null references threads,
	sender_id uuid not null references users,
	seq int not null,
	client_id uuid not null,
	body text not null,
	created_at timestamptz(3) not null,
	read_at timestamptz(3),
	unique (thread_id, seq),
	unique (sender_id, client_id)
);
-- Unread counts and read marks cost what is unread, however long the thread.
create index on messages (thread_id, sender_id, seq) where read_at is null;

create table notices (
	id uuid primary key default gen_random_uuid(),
	user_id uuid not null references users,
	kind text not null,
	data jsonb not null,
	created_at timestamptz(3) not null,
	read_at timestamptz(3)
);
create index on notices (user_id, created_at, id);
create index on notices (user_id, kind) where read_at is null;
-- Finds the notices that quote a post or listing.
create index on notices (coalesce(data ->> 'postId', data ->> 'listingId'));

create table device_tokens (
	token text primary key,
	user_id uuid not null references users,
	-- A device that has signed out must get no more of its user's alerts.
	session text not null unique references sessions on delete cascade,
	updated_at timestamptz(3) not null
);
create index on device_tokens (user_id);
