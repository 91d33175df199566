import { koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { allowsEach } from "../../platform/quotas.js";

/** The notices that tell strangers of a new post. They share one allowance. */
const ALERT_KINDS = ["same_day_post", "saved_search"];

export const ALERTS_A_SEEKER_A_DAY = 20;

/**
 * Those of `seekerIds` who may be told of `post`, which needs `id` and `ownerId`. Nobody hears of a
 * post twice in a day, even by two kinds of alert. An owner's allowance is half a seeker's, so one
 * owner cannot use that up.
 */
export async function withinAlertCaps(ctx, post, seekerIds) {
	if (seekerIds.length === 0) return [];
	if (!(await allowsEach(ctx, "announcedPosts", post.ownerId, [post.id]))) return [];
	const midnight = new Date(`${koreanDate(ctx.clock.now())}T00:00+09:00`);
	const { rows } = await sql`
		select seeker_id from unnest(${seekerIds}::uuid[]) seeker_id where (
			select count(*) filter (where subject_id = ${post.id}) = 0
				and (count(*) < ${ALERTS_A_SEEKER_A_DAY} or ${!ctx.settings.rateLimits})
			from notices
			where user_id = seeker_id and created_at >= ${midnight} and kind = any(${ALERT_KINDS}))`.execute(
		ctx.db,
	);
	return rows.map(({ seekerId }) => seekerId);
}
