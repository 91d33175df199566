-- A meeting that one side of a thread proposed. It stores no user's id, so it cannot reveal a
-- concealed seller.
create table appointments (
	id uuid primary key default gen_random_uuid(),
	thread_id uuid not null references threads,
	-- The last message about it, where the room draws its card.
	seq int not null,
	kind text not null,
	starts_at timestamptz(3) not null,
	place text not null,
	by_host boolean not null,
	status text not null,
	unique (thread_id, seq)
);
create index on appointments (starts_at) where status = 'accepted';

alter table messages
	add column photo_url text,
	-- What happened to an appointment: its id, kind, start and status as they were at this message.
	add column appointment jsonb,
	add column removed boolean not null default false;
create index on messages (photo_url) where photo_url is not null;
create index on messages (thread_id, seq) where removed;

update messages set removed = true where id in (
	select target_id from reports where target_type = 'message' and outcome = 'taken_down');
