import {
	LOWEST_SHOWN_SCORE,
	RECOMMENDATION_COUNT,
	SCORE_WEIGHTS,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { distanceSql, withinRadius } from "../../platform/nearby.js";
import { notBlocked } from "../moderation/blocks.js";

const points = (part, condition) => sql`(${condition})::int * ${sql.lit(SCORE_WEIGHTS[part])}`;

/**
 * The best visible profiles for a post, as `[{ seekerId, distanceM }]` by score, then distance,
 * then id. `post` needs `lat`, `lng`, `category`, `period` and `weekdays`.
 */
export async function topMatches(ctx, post, { viewerId, radiusKm }) {
	const { rows } = await sql`
		select seeker_id, distance_m from (
			select user_id as seeker_id, radius_km * 1000 as reach, ${distanceSql("talentProfiles", post)} as distance_m,
				${points("category", sql`${post.category} = any(categories)`)}
				+ ${points("period", sql`${post.period} = any(periods)`)}
				+ ${points("days", sql`available_days && ${post.weekdays}`)} as tier
			from talent_profiles
			where visible and ${withinRadius("talentProfiles", { ...post, radiusKm })}
				and user_id <> ${viewerId} and ${notBlocked(viewerId, "userId")}
		) candidate, lateral (select tier + ${sql.lit(SCORE_WEIGHTS.distance)} * (1 - distance_m / reach) as score) scored
		where distance_m <= reach and score >= ${LOWEST_SHOWN_SCORE}
		order by score desc, distance_m, seeker_id limit ${RECOMMENDATION_COUNT}`.execute(ctx.db);
	return rows;
}
