-- A photo's bytes move to a table of their own, so that naming, sweeping or erasing a thousand photos
-- touches a thousand small rows. The files that are left over go a few at a time afterwards.
-- The old table becomes that one, which spares copying every photo.
alter table photos rename to photo_files;
alter index photos_pkey rename to photo_files_pkey;

create table photos (
	id uuid primary key default gen_random_uuid(),
	file_id uuid not null references photo_files,
	owner_id uuid not null references users,
	purpose text not null,
	created_at timestamptz(3) not null,
	-- When the sweep last found a record holding it, or else when it was uploaded.
	checked_at timestamptz(3) not null
);
insert into photos (id, file_id, owner_id, purpose, created_at, checked_at)
select id, id, owner_id, purpose, created_at, created_at from photo_files;

alter table photo_files drop owner_id, drop purpose, drop created_at,
	-- A JPEG does not compress, so trying only costs time.
	alter jpeg set storage external;
comment on table photos is 'local-part-time-job';

create index on photos (owner_id);
create index on photos (file_id);
create index on photos (checked_at);
