-- For a quota on different things, such as profiles read in a day: hashes of those counted so far.
alter table quota_uses add seen int[] not null default '{}';

-- Runs before each insert that names an account: see platform/database/livingAccounts.js. Its
-- arguments are the column, and what to do if that account is deleted. The lock waits for a deletion
-- that is under way, and makes a later one wait for this row.
create function require_living_account() returns trigger language plpgsql as $$
declare
	is_deleted boolean;
begin
	select deleted_at is not null into is_deleted from users
	where id = (to_jsonb(new) ->> tg_argv[0])::uuid for key share;
	if is_deleted is not true then
		return new;
	elsif tg_argv[1] = 'skip' then
		return null;
	end if;
	raise 'That account is deleted.' using errcode = 'AC410';
end $$;

drop index users_deleted_at_idx;
