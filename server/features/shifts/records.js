// These are the queries on shifts that other features use.
import { addDays, DAY_MS, koreanInstant } from "@local-part-time-job/domain";
import { sql } from "kysely";

/**
 * An SQL condition that is true of `shifts` on the dates `from` to `to`, inclusive. Either may be
 * left out.
 */
export const onDates = ({ from, to }) =>
	sql`(${from ? sql`shifts.starts_at >= ${koreanInstant(from)}` : sql`true`}
		and ${to ? sql`shifts.starts_at < ${koreanInstant(addDays(to, 1))}` : sql`true`})`;

/** Selects an owner's shifts that overlap these hours, leaving out cancellations and no-shows. */
export const heldDuring = (ctx, ownerId, { startsAt, endsAt }) =>
	ctx.db
		.selectFrom("shifts")
		.select(["id", "seekerId"])
		.where("ownerId", "=", ownerId)
		.where("status", "not in", ["cancelled", "no_show"])
		.where("startsAt", ">", new Date(startsAt - DAY_MS))
		.where("startsAt", "<", endsAt)
		.where("endsAt", ">", startsAt);

/**
 * Gives the shifts of these hires on these dates, in order of start. It includes shifts that were
 * planned for these dates and then moved to others.
 */
export const shiftsOfHires = (ctx, hireIds, { from, to }) =>
	ctx.db
		.selectFrom("shifts")
		.selectAll()
		.where(sql`hire_id = any(${hireIds})`)
		.where(sql`(date between ${from} and ${to} or planned_for between ${from} and ${to})`)
		.orderBy("startsAt")
		.execute();

/**
 * Each hire's first day with shifts. For a hire that was made before the server kept shifts,
 * nothing is known of earlier days.
 */
export async function plannedSince(ctx, hireIds) {
	const plans = await ctx.db
		.selectFrom("shiftPlans")
		.select(["hireId", "since"])
		.where(sql`hire_id = any(${hireIds})`)
		.execute();
	return new Map(plans.map(({ hireId, since }) => [hireId, since]));
}
