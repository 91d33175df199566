import { sql } from "kysely";

/**
 * A subquery of an owner's hires: `job_post_id`, `seeker_id`, `hired_at` and the post's `title`.
 * Someone hired through both an application and an offer on one post counts once.
 */
export const hiresOf = (ownerId) => sql`(
	select distinct on (job_post_id, seeker_id) job_post_id, seeker_id, hired_at, post_copy ->> 'title' as title
	from (
		select job_post_id, seeker_id, hired_at, post_copy from applications
		where owner_id = ${ownerId} and hired_at is not null
		union all
		select job_post_id, seeker_id, hired_at, post_copy from offers
		where owner_id = ${ownerId} and hired_at is not null
	) both_kinds order by job_post_id, seeker_id, hired_at)`;
