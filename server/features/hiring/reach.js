import {
	LEAST_SHOWN_REACH,
	LOWEST_SHOWN_SCORE,
	RADII_KM,
	SCORE_WEIGHTS,
	WEEKDAYS,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { circleAround } from "../../platform/nearby.js";
import { bitsOf } from "../posts/searchTraits.js";
import { ownShop } from "../shops/shop.js";
import {
	nearnessPoints,
	seekersNear,
	sharesTrait,
	traitPoints,
	traitsOf,
} from "../talent/nearPost.js";

/**
 * Counts the seekers within `widestKm` who would be recommended for the post if they shared a
 * weekday with it. They are grouped by whether they are within the post's own radius. Those who
 * lack only that shared day are also grouped by `missedDays`, the bits of the days on which they
 * are free.
 */
async function countCandidates(ctx, shop, post, widestKm) {
	const { days, ...others } = traitsOf(post);
	const leastWithoutDays = LOWEST_SHOWN_SCORE - SCORE_WEIGHTS.days;
	const mayPass = sql`visible and ${traitPoints(others)} >= ${leastWithoutDays - SCORE_WEIGHTS.distance}`;
	const withoutDays = sql`${traitPoints(others)} + ${nearnessPoints(sql`distance`)}`;
	const circle = circleAround({ ...shop, radiusKm: widestKm });
	const { rows } = await sql`
		select distance <= ${post.radiusKm * 1000} as is_near, count(*),
			case when not ${sharesTrait(days)} and ${withoutDays} < ${LOWEST_SHOWN_SCORE}
				then traits & ${bitsOf(WEEKDAYS)} end as missed_days
		from ${seekersNear(circle, shop.ownerId, mayPass)} seeker
		where ${withoutDays} >= ${leastWithoutDays}
		group by is_near, missed_days`.execute(ctx.db);
	return rows;
}

/**
 * How many seekers a post reaches, and how many it would with the next radius or with one more
 * weekday. Each figure is a total and not a gain, so that a hidden small count cannot be found by
 * subtraction.
 */
export async function reachOf(ctx, ownerId, { shopId, ...post }) {
	const shop = await ownShop(ctx, ownerId, shopId);
	const widerKm = RADII_KM.find((km) => km > post.radiusKm);
	const groups = await countCandidates(ctx, shop, post, widerKm ?? post.radiusKm);
	function shown(isCounted) {
		const count = groups.filter(isCounted).reduce((total, group) => total + group.count, 0);
		return count >= LEAST_SHOWN_REACH ? count : null;
	}
	const isReached = ({ missedDays }, moreDays = []) =>
		missedDays === null || (missedDays & bitsOf(moreDays)) !== 0;
	const otherDays = WEEKDAYS.filter((day) => !post.weekdays.includes(day));
	return {
		count: shown((group) => group.isNear && isReached(group)),
		wider: widerKm ? { radiusKm: widerKm, count: shown((group) => isReached(group)) } : null,
		withDay: otherDays.map((day) => ({
			day,
			count: shown((group) => group.isNear && isReached(group, [day])),
		})),
	};
}
