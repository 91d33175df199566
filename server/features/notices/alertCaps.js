import { koreanDate, koreanInstant } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { allowsEach } from "../../platform/quotas.js";

/** These kinds of notice announce a new post, and they count toward one shared daily limit. */
const ALERT_KINDS = ["same_day_post", "saved_search"];

export const ALERTS_A_SEEKER_A_DAY = 20;

/**
 * Gives those of `seekerIds` who may be told of `post`, which needs `id` and `ownerId`. Nobody is
 * told of one post twice in a day, even by two kinds of alert. An owner may announce only half as
 * many posts a day as a seeker may be told of, so one owner cannot use up a seeker's limit.
 */
export async function withinAlertCaps(ctx, post, seekerIds) {
	if (seekerIds.length === 0) return [];
	if (!(await allowsEach(ctx, "announcedPosts", post.ownerId, [post.id]))) return [];
	const midnight = koreanInstant(koreanDate(ctx.clock.now()));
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
