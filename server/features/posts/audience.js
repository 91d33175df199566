import { sql } from "kysely";
import { tellChanged } from "../../platform/topics.js";

/**
 * Refreshes the open screens of the seekers who applied to, or were offered, the posts that meet
 * `condition`.
 */
export async function refreshCandidates(ctx, condition) {
	const postIds = sql`array(select id from posts where ${condition})`;
	const { rows } = await sql`
		select seeker_id from applications where job_post_id = any(${postIds})
		union select seeker_id from offers where job_post_id = any(${postIds})`.execute(ctx.db);
	tellChanged(
		ctx,
		rows.map((row) => row.seekerId),
		["posts"],
	);
}
