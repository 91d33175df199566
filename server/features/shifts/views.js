// These SQL conditions on `shifts` must agree with the domain's `stageOf` and `isGap`.
import { CLOCK_OUT_GRACE_MS, DAY_MS, HOUR_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";

/**
 * How long unsettled shifts stay on the dashboard. Older ones come up when the payslip is written,
 * which lists them all.
 */
const UNSETTLED_DAYS = 45;

export const isCovered = sql`(shifts.cover_post_id is not null and exists (
	select from hires cover where cover.post_id = shifts.cover_post_id and cover.first_day is not null))`;

const isNotOver = (now) =>
	sql`(shifts.starts_at > ${new Date(now - DAY_MS)} and shifts.ends_at > ${now})`;

const isStillWorking = (now) => sql`(shifts.status = 'working'
	and shifts.ends_at > ${new Date(now - CLOCK_OUT_GRACE_MS)} and shifts.clock_in > ${new Date(now - DAY_MS)})`;

export const VIEWS = {
	standing: () => sql`shifts.cancelled_by is distinct from 'hire'`,

	upcoming: (now) => sql`(shifts.starts_at > ${new Date(now - 2 * DAY_MS)} and (
		(shifts.status in ('scheduled', 'confirmed') and shifts.ends_at > ${now}) or ${isStillWorking(now)}))`,

	gaps: (now) => sql`(${isNotOver(now)}
		and (shifts.status = 'no_show' or shifts.cancelled_by = 'worker') and not ${isCovered})`,

	unsettled: (now) => sql`(
		shifts.starts_at between ${new Date(now - UNSETTLED_DAYS * DAY_MS)} and ${new Date(+now + HOUR_MS)}
		and (shifts.status in ('scheduled', 'confirmed', 'working') or shifts.proposal is not null or shifts.disputed)
		and (shifts.proposal is not null or shifts.disputed
			or (shifts.status = 'working' and not ${isStillWorking(now)})
			or (shifts.status <> 'working' and shifts.ends_at <= ${now})))`,
};
