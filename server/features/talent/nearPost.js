// This file finds the seekers whose own radius includes a given place. It reads only the index
// `profiles_near_by_radius`.
import { RADII_KM, SCORE_WEIGHTS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { boxOf, distanceSql, inLanes } from "../../platform/nearby.js";
import { notBlocked } from "../blocks/blocks.js";
import { bitsOf } from "../posts/searchTraits.js";

/** Gives a post's trait bits for each part of the score, to compare with a profile's. */
export const traitsOf = ({ category, period, weekdays }) => ({
	category: bitsOf([category]),
	period: bitsOf([period]),
	days: bitsOf(weekdays),
});

export const sharesTrait = (bits) => sql`(traits & ${bits} <> 0)`;

/** What a profile's `traits` earn for the parts named in `bits`, which come from `traitsOf`. */
export const traitPoints = (bits) =>
	sql.join(
		Object.entries(bits).map(
			([part, wanted]) => sql`${sharesTrait(wanted)}::int * ${sql.lit(SCORE_WEIGHTS[part])}`,
		),
		sql` + `,
	);

export const nearnessPoints = (metres) =>
	sql`${sql.lit(SCORE_WEIGHTS.distance)} * (1 - ${metres} / (radius_km * 1000))`;

/**
 * A subquery of `user_id, traits, radius_km, distance` for the seekers in `circle` who pass
 * `where`, have no block with the owner, and are within `share` of their own radius from its
 * centre. Each choice of radius gets its own scan, so that no scan is wider than it needs to be.
 */
export function seekersNear(circle, ownerId, where, share = sql`1`) {
	const inLane = inLanes(sql`radius_km`, sql`array[lane.km]`);
	return sql`(
		select seeker.* from (
			select km, least(km * 1000 * ${share}, ${circle.radiusM}::float8) as span
			from unnest(array[${sql.join(RADII_KM.map(sql.lit))}]) km offset 0
		) lane
		cross join lateral (
			select user_id, traits, radius_km, ${distanceSql("talentProfiles", circle)} as distance
			from talent_profiles
			where ${inLane("talentProfiles", boxOf(circle, sql`lane.span`))} and ${where}
				and user_id <> ${ownerId} and ${notBlocked(ownerId, "userId")} offset 0
		) seeker
		where distance <= lane.span)`;
}
