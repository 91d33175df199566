-- One person's work on one day. Its wage and place are its hire's terms on that date.
create table shifts (
	id uuid primary key default gen_random_uuid(),
	hire_id uuid not null references hires on delete cascade,
	owner_id uuid not null references users,
	seeker_id uuid not null references users,
	shop_id uuid,
	date date not null,
	start_time text not null,
	end_time text not null,
	break_minutes int not null,
	starts_at timestamptz(3) not null,
	ends_at timestamptz(3) not null,
	-- The contracted day that it came from. Null for a shift that the owner added.
	planned_for date,
	-- A shift that was moved by hand no longer follows the hours of the terms.
	is_moved boolean not null default false,
	status text not null default 'scheduled',
	-- 'owner', 'worker', or 'hire' where a change to the hire dropped it.
	cancelled_by text,
	excused boolean not null default false,
	late_minutes int,
	reply text,
	-- No position is kept: only that the worker was at the shop, and when.
	clock_in timestamptz(3),
	clock_out timestamptz(3),
	early_counts boolean,
	deliveries int,
	-- Hours that both sides agreed, which outrank the clock: {from, until, breakMinutes}.
	agreed jsonb,
	proposal jsonb,
	disputed boolean not null default false,
	history jsonb not null default '[]',
	cover_post_id uuid,
	-- When to ask the worker to confirm, and to tell the owner of no answer. Null once done.
	ask_at timestamptz(3),
	warn_at timestamptz(3),
	unique (hire_id, planned_for)
);
create index on shifts (owner_id, starts_at, id);
create index on shifts (seeker_id, starts_at, id);
create index on shifts (ask_at) where ask_at is not null;
create index on shifts (warn_at) where warn_at is not null;
create index on shifts (owner_id, starts_at)
	where status in ('scheduled', 'confirmed', 'working') or proposal is not null or disputed;
create index on shifts (owner_id, starts_at) where status = 'no_show' or cancelled_by = 'worker';

-- How far each hire's shifts have been written. `has_more` says that it runs on past `through`.
create table shift_plans (
	hire_id uuid primary key references hires on delete cascade,
	owner_id uuid not null references users,
	seeker_id uuid not null references users,
	-- No shift is made before this day. Null stands for the day on which the server first sees it.
	since date,
	through date not null,
	has_more boolean not null
);
create index on shift_plans (through) where has_more;
create index on shift_plans (owner_id, through) where has_more;
create index on shift_plans (seeker_id, through) where has_more;

insert into shift_plans (hire_id, owner_id, seeker_id, through, has_more)
select id, owner_id, seeker_id, '2000-01-01', true from hires;

alter table hires add last_worked_day date;

-- The secret from which a shop's changing clock-in code is worked out.
create table clock_secrets (
	shop_id uuid primary key references shops on delete cascade,
	secret text not null
);
