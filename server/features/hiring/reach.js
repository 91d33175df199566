import {
	LEAST_SHOWN_REACH,
	LOWEST_SHOWN_SCORE,
	RADII_KM,
	SCORE_WEIGHTS,
	WEEKDAYS,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { distanceSql, withinRadius } from "../../platform/nearby.js";
import { notBlocked } from "../moderation/blocks.js";
import { ownShop } from "../shops/shop.js";

const weight = (part) => sql.lit(SCORE_WEIGHTS[part]);

/** Visible profiles within both radii. Each seeker's radius is its own scan, no wider than it need be. */
const withinBothRadii = (shop, radiusKm) =>
	sql.join(
		RADII_KM.map(
			(own) => sql`
				select user_id, categories, periods, available_days, radius_km,
					${distanceSql("talentProfiles", shop)} as distance
				from talent_profiles where visible and radius_km = ${sql.lit(own)}
					and ${withinRadius("talentProfiles", { ...shop, radiusKm: Math.min(own, radiusKm) })}`,
		),
		sql` union all `,
	);

/**
 * Counts of the people within `widestKm` who would be recommended if they shared a day with the
 * post, grouped by whether they are within its own radius. Those who are not recommended as it
 * stands are also grouped by the `missedDays` on which they are free.
 */
async function countCandidates(ctx, shop, { category, period, weekdays, radiusKm }, widestKm) {
	const { rows } = await sql`
		select distance <= ${radiusKm * 1000} as is_near, count(*),
			case when score_without_days < ${LOWEST_SHOWN_SCORE} and not available_days && ${weekdays}
				then available_days end as missed_days
		from (
			select distance, available_days,
				(${category} = any(categories))::int * ${weight("category")}
				+ (${period} = any(periods))::int * ${weight("period")}
				+ ${weight("distance")} * (1 - distance / (radius_km * 1000)) as score_without_days
			from (${withinBothRadii(shop, widestKm)} offset 0) profile
			where user_id <> ${shop.ownerId} and ${notBlocked(shop.ownerId, "userId")} offset 0
		) scored
		where score_without_days + ${weight("days")} >= ${LOWEST_SHOWN_SCORE}
		group by is_near, missed_days`.execute(ctx.db);
	return rows;
}

/**
 * How many people a post would reach, and how many with the next radius or with one more weekday.
 * Each is a total, not a gain, so that no small number can be had by subtraction.
 */
export async function reachOf(ctx, ownerId, { shopId, ...post }) {
	const shop = await ownShop(ctx, ownerId, shopId);
	const widerKm = RADII_KM.find((km) => km > post.radiusKm);
	const groups = await countCandidates(ctx, shop, post, widerKm ?? post.radiusKm);
	function shown(isCounted) {
		const count = groups.filter(isCounted).reduce((total, group) => total + group.count, 0);
		return count >= LEAST_SHOWN_REACH ? count : null;
	}
	const otherDays = WEEKDAYS.filter((day) => !post.weekdays.includes(day));
	return {
		count: shown(({ isNear, missedDays }) => isNear && !missedDays),
		wider: widerKm ? { radiusKm: widerKm, count: shown(({ missedDays }) => !missedDays) } : null,
		withDay: otherDays.map((day) => ({
			day,
			count: shown(({ isNear, missedDays }) => isNear && (!missedDays || missedDays.includes(day))),
		})),
	};
}
