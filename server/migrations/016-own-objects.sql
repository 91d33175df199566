-- Release 0.1 did not mark what its migrations made: see platform/database/ownObjects.js.
do $$
declare
	object text;
begin
	for object in
		select 'table ' || oid::regclass from pg_class
		where relnamespace = current_schema()::regnamespace and relname in (
			'users', 'sessions', 'quota_uses', 'socket_io_attachments', 'photos', 'shops', 'posts',
			'unannounced_posts', 'post_views', 'talent_profiles', 'resumes', 'health_reminders',
			'applications', 'offers', 'threads', 'messages', 'notices', 'device_tokens', 'blocks',
			'reports', 'saved_candidates', 'departures', 'hiring_budgets', 'listings',
			'listing_marks')
		union all
		select 'function ' || oid::regprocedure from pg_proc
		where pronamespace = current_schema()::regnamespace and proname in (
			'trait_bits', 'write_list_row', 'years_completed')
	loop
		execute format('comment on %s is %L', object, 'local-part-time-job');
	end loop;
end $$;
