// A score is a tier, earned by category, period and days, plus up to 20 for nearness. So the best
// scores can only belong to people close by, and the search widens only while places are unfilled.
import {
	LOWEST_SHOWN_SCORE,
	RADII_KM,
	RECOMMENDATION_COUNT,
	SCORE_WEIGHTS,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { defineStatement } from "../../platform/database/prepared.js";
import {
	AREA_PARAMETERS,
	boxOf,
	circleAround,
	distanceSql,
	inLanes,
} from "../../platform/nearby.js";
import { notBlocked } from "../moderation/blocks.js";
import { bitsOf } from "../posts/searchTraits.js";

const BEST_SCORE = Object.values(SCORE_WEIGHTS).reduce((sum, weight) => sum + weight);
/** Each pass finds the scores from its floor up to the floor of the pass before. */
const FLOORS = [99.3, 98.5, 97, 92, 57, LOWEST_SHOWN_SCORE];

const passes = sql.join(
	FLOORS.map((floor, index) => {
		const shareOfRadius = Math.min(1, (BEST_SCORE - floor) / SCORE_WEIGHTS.distance);
		return sql.raw(
			`(${floor}::float8, ${FLOORS[index - 1] ?? BEST_SCORE + 1}::float8, ${shareOfRadius}::float8)`,
		);
	}),
);

const bestMatches = defineStatement(
	{ ...AREA_PARAMETERS, viewerId: "uuid", category: "int", period: "int", days: "int" },
	(given) => {
		const points = (part) =>
			sql`(traits & ${given[part]} <> 0)::int * ${sql.lit(SCORE_WEIGHTS[part])}`;
		const tier = sql`${points("category")} + ${points("period")} + ${points("days")}`;
		const nearness = sql.lit(SCORE_WEIGHTS.distance);
		const count = sql.lit(RECOMMENDATION_COUNT);
		// No more than the distance, and far cheaper to work out.
		const leastM = sql`greatest(abs(lat - ${given.lat}) / ${given.latPerM}, abs(lng - ${given.lng}) / ${given.lngPerM})`;
		const inReach = inLanes(sql`radius_km`, sql`array[lane.km]`);

		// The lateral join makes the passes in order, and the outer limit stops it once 20 are found.
		return sql`
			select hit.* from (values ${passes}) pass(floor, ceiling, share)
			cross join lateral (
				select seeker_id, distance_m from (
					select km, least(km * 1000 * pass.share, ${given.radiusM}) as reach
					from unnest(array[${sql.join(RADII_KM.map(sql.lit))}]) km offset 0
				) lane
				cross join lateral (
					select user_id as seeker_id, ${tier} as tier, ${distanceSql("talentProfiles", given)} as distance_m
					from talent_profiles
					where visible and ${inReach("talentProfiles", boxOf(given, sql`lane.reach`))}
						and ${tier} + ${nearness} >= pass.floor
						and ${tier} + ${nearness} * (1 - ${leastM} / (lane.km * 1000)) >= pass.floor
						and user_id <> ${given.viewerId} and ${notBlocked(given.viewerId, "userId")} offset 0
				) candidate
				cross join lateral (select tier + ${nearness} * (1 - distance_m / (lane.km * 1000)) as score) scored
				where distance_m <= least(lane.km * 1000, ${given.radiusM})
					and score >= pass.floor and score < pass.ceiling
				order by score desc, distance_m, seeker_id limit ${count}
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
		category: bitsOf([post.category]),
		period: bitsOf([post.period]),
		days: bitsOf(post.weekdays),
	});
