create table saved_candidates (
	owner_id uuid not null references users,
	seeker_id uuid not null references users,
	note text not null default '',
	created_at timestamptz(3) not null,
	primary key (owner_id, seeker_id)
);
create index on saved_candidates (seeker_id);

-- A hire's last day, where the owner has given one. It only ends her planned cost.
create table departures (
	seeker_id uuid not null references users,
	job_post_id uuid not null references posts on delete cascade,
	left_on date,
	primary key (seeker_id, job_post_id)
);
create index on departures (job_post_id);

create table hiring_budgets (
	shop_id uuid primary key references shops on delete cascade,
	monthly_budget bigint,
	-- What the owner used to pay for one advert elsewhere.
	advert_price int
);

create index on applications (owner_id) where hired_at is not null;
create index on offers (owner_id) where hired_at is not null;
