// A score is a tier, earned by category, period and days, plus up to 20 for nearness. So the best
// scores can only belong to people close by, and the search widens only while places are unfilled.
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
/** Each pass finds the scores from its floor up to the floor of the pass before. */
const FLOORS = [99, 98, 96, 58.5, 57, LOWEST_SHOWN_SCORE];

const passes = sql.join(
	FLOORS.map((floor, index) => {
		// The margin keeps rounding from losing a score that lies on a floor.
		const shareOfRadius = Math.min(1, (BEST_SCORE - floor) / SCORE_WEIGHTS.distance + 1e-9);
		return sql.raw(
			`(${floor}::float8, ${FLOORS[index - 1] ?? BEST_SCORE + 1}::float8, ${shareOfRadius}::float8)`,
		);
	}),
);

const bestMatches = defineStatement(
	{ ...AREA_PARAMETERS, viewerId: "uuid", category: "int", period: "int", days: "int" },
	(given) => {
		const { category, period, days } = given;
		const tier = traitPoints({ category, period, days });
		const count = sql.lit(RECOMMENDATION_COUNT);
		// No more than the distance, and far cheaper to work out.
		const leastM = sql`greatest(abs(lat - ${given.lat}) / ${given.latPerM}, abs(lng - ${given.lng}) / ${given.lngPerM})`;
		const mayPass = sql`visible and ${tier} + ${sql.lit(SCORE_WEIGHTS.distance)} >= pass.floor
			and ${tier} + ${nearnessPoints(leastM)} >= pass.floor`;

		// The lateral join makes the passes in order, and the outer limit stops it once 20 are found.
		return sql`
			select hit.* from (values ${passes}) pass(floor, ceiling, share)
			cross join lateral (
				select user_id as seeker_id, distance as distance_m
				from ${seekersNear(given, given.viewerId, mayPass, sql`pass.share`)} seeker,
					lateral (select ${tier} + ${nearnessPoints(sql`distance`)} as score) scored
				where score >= pass.floor and score < pass.ceiling
				order by score desc, distance, user_id limit ${count}
			) hit limit ${count}`;
	},
);

/**
 * The best visible profiles for a post, as `[{ seekerId, distanceM }]` by score, then distance,
 * then id. `post` needs `lat`, `lng`, `category`, `period` and `weekdays`.
 */
export const topMatches = (ctx, post, { viewerId, radiusKm }) =>
	bestMatches(ctx, {
		...circleAround({ lat: post.lat, lng: post.lng, radiusKm }),
		viewerId,
		...traitsOf(post),
	});
