create table talent_profiles (
	user_id uuid primary key references users,
	categories text[] not null,
	periods text[] not null,
	available_days smallint[] not null,
	-- Already rounded: the exact home point is never stored.
	lat float8 not null,
	lng float8 not null,
	band int generated always as (floor(lat * 1000)) stored,
	radius_km int not null,
	intro text not null default '',
	visible boolean not null default false,
	specialties text[] not null default '{}',
	skills text[] not null default '{}',
	experience_months jsonb not null default '{}',
	certificates text[] not null default '{}',
	health_certificate_expires_on date,
	licences text[] not null default '{}',
	vehicles text[] not null default '{}',
	created_at timestamptz(3) not null,
	updated_at timestamptz(3) not null
);
create index on talent_profiles (health_certificate_expires_on) where health_certificate_expires_on is not null;

create table resumes (
	id uuid primary key default gen_random_uuid(),
	user_id uuid not null references users,
	title text not null,
	experiences jsonb not null default '[]',
	certifications text[] not null default '{}',
	photo_url text,
	skills text[] not null default '{}',
	health_certificate_expires_on date,
	licences text[] not null default '{}',
	vehicles text[] not null default '{}',
	updated_at timestamptz(3) not null
);
create index on resumes (user_id, updated_at, id);
create index on resumes (health_certificate_expires_on) where health_certificate_expires_on is not null;

-- The health-certificate expiry dates that each seeker has been reminded of.
create table health_reminders (
	user_id uuid not null references users,
	expires_on date not null,
	primary key (user_id, expires_on)
);

-- Applications and offers outlive their post and resume, so they hold copies and no foreign keys
-- to either.
create table applications (
	id uuid primary key default gen_random_uuid(),
	job_post_id uuid not null,
	owner_id uuid not null references users,
	seeker_id uuid not null references users,
	resume_id uuid not null,
	resume jsonb not null,
	post_copy jsonb not null,
	note text,
	confirms_adult boolean not null default false,
	status text not null,
	created_at timestamptz(3) not null,
	hired_at timestamptz(3),
	unique (job_post_id, seeker_id)
);
create index on applications (job_post_id, created_at, id);
create index on applications (seeker_id, created_at, id);
create index on applications (owner_id, created_at) include (job_post_id);

create table offers (
	id uuid primary key default gen_random_uuid(),
	job_post_id uuid not null,
	owner_id uuid not null references users,
	seeker_id uuid not null references users,
	post_copy jsonb not null,
	message text not null,
	status text not null,
	created_at timestamptz(3) not null,
	hired_at timestamptz(3),
	unique (job_post_id, seeker_id)
);
create index on offers (seeker_id, created_at, id);
create index on offers (owner_id, created_at) include (job_post_id);
create index on offers (job_post_id, created_at, id);
create index on offers (created_at) where status = 'sent';
