-- Contracts and payslips belong to their hire, which is kept after its post, its shop or either
-- account is deleted.
create table contracts (
	id uuid primary key default gen_random_uuid(),
	hire_id uuid not null references hires on delete cascade,
	owner_id uuid not null references users,
	seeker_id uuid not null references users,
	version int not null,
	-- 'offered', 'signed', or 'withdrawn' where it was overtaken before the worker signed.
	status text not null default 'offered',
	-- A fingerprint of the terms that the contract states. The contract is outdated once the hire's
	-- terms differ or run longer.
	basis text not null,
	first_day date not null,
	last_day date,
	is_outdated boolean not null default false,
	shop_name text not null,
	owner_name text not null,
	worker_name text not null,
	answers jsonb not null,
	clauses jsonb not null,
	created_at timestamptz(3) not null,
	opened_at timestamptz(3),
	signed_at timestamptz(3),
	signature jsonb,
	hash text,
	unique (hire_id, version)
);
create index on contracts (owner_id, created_at, id);
create index on contracts (seeker_id, created_at, id);
create index on contracts (((answers ->> 'payday')::int)) where status = 'signed';

-- What an owner said once for all of a shop's contracts.
create table shop_answers (
	shop_id uuid primary key references shops on delete cascade,
	answers jsonb not null
);

-- Only `replaced_by`, `paid_at` and `received_at` ever change.
create table payslips (
	id uuid primary key default gen_random_uuid(),
	hire_id uuid not null references hires on delete cascade,
	owner_id uuid not null references users,
	seeker_id uuid not null references users,
	shop_id uuid not null,
	first_day date not null,
	last_day date not null,
	pay_date date not null,
	-- The names, duties and wage as they stood when it was issued.
	heading jsonb not null,
	options jsonb not null,
	figures jsonb not null,
	replaces uuid,
	replaced_by uuid,
	created_at timestamptz(3) not null,
	paid_at timestamptz(3),
	received_at timestamptz(3)
);
create index on payslips (hire_id, last_day);
create index on payslips (owner_id, created_at, id);
create index on payslips (seeker_id, created_at, id);
create index on payslips (pay_date) where paid_at is null and replaced_by is null;

create index on hires (last_day);
