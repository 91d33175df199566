-- A worker who does not want to be asked back by an owner.
create table ask_back_refusals (
	seeker_id uuid not null references users,
	owner_id uuid not null references users,
	primary key (seeker_id, owner_id)
);

-- A direct offer is for one person alone. Its post is never open, and accepting it hires.
alter table offers add is_direct boolean not null default false;
