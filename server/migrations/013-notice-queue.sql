-- A notice names the record that it is about and the person who caused it, and both are read live.
-- With a key, it is stored once for each user, kind and subject.
alter table notices
	add subject_id uuid,
	add actor_id uuid references users,
	add key text;
update notices set subject_id = coalesce(data ->> 'postId', data ->> 'listingId')::uuid;
drop index notices_coalesce_idx;
create index on notices (subject_id);
create index on notices (actor_id) where actor_id is not null;

-- Notices that were already sent get their keys, so that they are not sent again.
update notices set key = said.key
from (
	select distinct on (user_id, subject_id) notices.id, posts.start_date::text as key
	from notices join posts on posts.id = subject_id
	where kind = 'same_day_post' and posts.id not in (select post_id from unannounced_posts)
	union all
	select distinct on (user_id, data) id, data ->> 'expiresOn'
	from notices where kind = 'health_certificate_expiring'
) said
where notices.id = said.id;
create unique index notices_once on notices (user_id, kind, subject_id, key) nulls not distinct
	where key is not null;

-- Notices that are due later, or meant for many. A row with no user is for an audience, which is
-- worked out when the row falls due. Those of them who are still to be told are in `waiting`.
create table queued_notices (
	id uuid primary key default gen_random_uuid(),
	user_id uuid references users,
	waiting uuid[],
	kind text not null,
	subject_id uuid,
	actor_id uuid references users,
	key text not null,
	data jsonb not null,
	due_at timestamptz(3) not null,
	expires_at timestamptz(3) not null,
	unique nulls not distinct (subject_id, kind, key, user_id)
);
create index on queued_notices (user_id);
create index on queued_notices (due_at) where user_id is not null;
create index on queued_notices (actor_id) where actor_id is not null;

insert into queued_notices (kind, subject_id, key, data, due_at, expires_at)
select 'same_day_post', id, start_date::text, jsonb_build_object('postId', id, 'postTitle', title),
	published_at, closes_at
from posts join unannounced_posts on post_id = id
where status = 'open';

drop table unannounced_posts, health_reminders;
