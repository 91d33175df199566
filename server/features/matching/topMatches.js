// A score is a tier of points for category, period and days, plus up to 20 for nearness. The best
// scores can therefore only belong to seekers close by, so the search widens only while the list is
// not yet full.
import {
	LOWEST_SHOWN_SCORE,
	RECOMMENDATION_COUNT,
	SCORE_WEIGHTS,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { defineStatement } from "../../platform/database/statement.js";
import { AREA_PARAMETERS, circleAround } from "../../platform/nearby.js";
import { nearnessPoints, seekersNear, traitPoints, traitsOf } from "../talent/nearPost.js";

const BEST_SCORE = Object.values(SCORE_WEIGHTS).reduce((sum, weight) => sum + weight);
/**
 * Each pass finds the best scores at or above its floor, and reads only as far out as a seeker with
 * such a score can live. The first three floors cover the top tier (80 to 100) within a twentieth,
 * a tenth and a fifth of a seeker's radius, which is enough in a city. The next two add the middle
 * tiers, and only the nearest seekers of the crowded lowest tier (40 to 60). The floors affect the
 * speed and never the answer.
 */
const FLOORS = [99, 98, 96, 58.5, 57, LOWEST_SHOWN_SCORE];

const passes = sql.join(
	FLOORS.map((floor) => {
		// The small margin stops rounding from losing a score that lies exactly on a floor.
		const shareOfRadius = Math.min(1, (BEST_SCORE - floor) / SCORE_WEIGHTS.distance + 1e-9);
		return sql.raw(`(${floor}::float8, ${shareOfRadius}::float8)`);
	}),
);

const bestMatches = defineStatement(
	{ ...AREA_PARAMETERS, viewerId: "uuid", category: "int", period: "int", days: "int" },
	(given) => {
		const { category, period, days } = given;
		const tier = traitPoints({ category, period, days });
		const count = sql.lit(RECOMMENDATION_COUNT);
		// This is never more than the true distance, and is far cheaper to work out.
		const leastM = sql`greatest(abs(lat - ${given.lat}) / ${given.latPerM}, abs(lng - ${given.lng}) / ${given.lngPerM})`;
		const mayPass = sql`visible and ${tier} + ${sql.lit(SCORE_WEIGHTS.distance)} >= pass.floor
			and ${tier} + ${nearnessPoints(leastM)} >= pass.floor`;

		const hitsOfPass = sql`array(
			select user_id
			from ${seekersNear(given, given.viewerId, mayPass, sql`pass.share`)} seeker,
				lateral (select ${tier} + ${nearnessPoints(sql`distance`)} as score) scored
			where score >= pass.floor order by score desc, distance, user_id limit ${count})`;

		// Any pass that finds a full list has the right answer, and so does the last pass, so their
		// order only saves time. `offset 0` stops PostgreSQL from working out `hits` again at each
		// mention.
		return sql`
			select to_json(hits) as seeker_ids from (
				select floor, ${hitsOfPass} as hits from (values ${passes}) pass(floor, share) offset 0
			) tried
			where cardinality(hits) = ${count} or floor = ${sql.lit(LOWEST_SHOWN_SCORE)} limit 1`;
	},
);

/**
 * Gives the ids of the seekers whose visible profiles best suit a post, by score, then distance,
 * then id. `post` needs `lat`, `lng`, `category`, `period` and `weekdays`.
 */
export async function topMatches(ctx, post, { viewerId, radiusKm }) {
	const [{ seekerIds }] = await bestMatches(ctx, {
		...circleAround({ lat: post.lat, lng: post.lng, radiusKm }),
		viewerId,
		...traitsOf(post),
	});
	return seekerIds;
}
