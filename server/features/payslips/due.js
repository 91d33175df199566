// This file lists the contracts and payslips that are still to be written or signed.
import { koreanDate, monthOf } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { isActive } from "../hires/hires.js";
import { recentDays } from "./drafting.js";
import { isOvertaken } from "./reading.js";

const MOST_LISTED = 200;
/** Each of these payslips is worked out again on every request, so only the latest are looked at. */
const MOST_RECHECKED = 10;

/**
 * An SQL condition on `hires`. It is true if some finished shift meets the condition `when`, and is
 * not covered by a current payslip that meets the condition `how`.
 */
export const hasWorkWithout = (when, how = sql`true`) => sql`exists (
	select from shifts where shifts.hire_id = hires.id and shifts.status = 'done' and ${when}
		and not exists (select from payslips where payslips.hire_id = hires.id and replaced_by is null
			and shifts.date between payslips.first_day and payslips.last_day and ${how}))`;

const latestTerm = (name) => sql`(terms_history -> -1 -> 'terms' ->> ${sql.lit(name)})`;

const hiresOf = (ctx, ownerId) =>
	ctx.db
		.selectFrom("hires")
		.select(["id as hireId", "shopId", sql`stretches -> -1 ->> 'firstDay'`.as("firstDay")])
		.select(sql`(select display_name from users where users.id = seeker_id)`.as("workerName"))
		.where("ownerId", "=", ownerId)
		.orderBy("firstDay")
		.orderBy("id")
		.limit(MOST_LISTED);

const contractThatIs = (status) => sql`(
	select id from contracts where hire_id = hires.id and status = ${sql.lit(status)} and not is_outdated
	order by version desc limit 1)`;

/** Lists an owner's payslips for days since `from` that a later change to a shift has made wrong. */
async function payslipsToCorrect(ctx, ownerId, from) {
	const touched = await ctx.db
		.selectFrom("payslips")
		.select(["id", "hireId", "firstDay", "lastDay", "figures", "heading"])
		.where(sql`owner_id = ${ownerId} and replaced_by is null and last_day >= ${from}`)
		.where(
			sql`exists (select from shifts where shifts.hire_id = payslips.hire_id
				and shifts.date between payslips.first_day - 6 and payslips.last_day
				and (history -> -1 ->> 'at')::timestamptz > payslips.created_at)`,
		)
		.orderBy("createdAt", "desc")
		.limit(MOST_RECHECKED)
		.execute();
	const wrong = [];
	for (const payslip of touched) if (await isOvertaken(ctx, payslip)) wrong.push(payslip);
	return wrong.map(({ id, heading }) => ({ id, workerName: heading.workerName }));
}

export async function readDue(ctx, userId) {
	const thisMonth = `${monthOf(koreanDate(ctx.clock.now()))}-01`;
	const { from } = recentDays(ctx);
	// A payslip is due once its month or the hire has ended. If same-day pay was agreed, it is due as
	// soon as the shift has ended.
	const isPayable = sql`shifts.date >= ${from} and (shifts.date < ${thisMonth}
		or shifts.date >= hires.last_day or not ${isActive(ctx)} or ${latestTerm("paidSameDay")} = 'true')`;
	return {
		withoutContract: await hiresOf(ctx, userId)
			.select(contractThatIs("offered").as("offeredId"))
			.where(isActive(ctx))
			.where(sql`${latestTerm("specialty")} is distinct from 'agency_rider'`)
			.where(sql`(select deleted_at is null from users where users.id = seeker_id)`)
			.where(sql`${contractThatIs("signed")} is null`)
			.execute(),
		withoutPayslip: await hiresOf(ctx, userId)
			.where(sql`coalesce(last_day >= ${from}, true)`)
			.where(hasWorkWithout(isPayable))
			.execute(),
		toCorrect: await payslipsToCorrect(ctx, userId, from),
		toSign: await ctx.db
			.selectFrom("contracts")
			.select(["id", "hireId", "shopName"])
			.where((eb) => eb.and({ seekerId: userId, status: "offered" }))
			.orderBy("createdAt")
			.limit(MOST_LISTED)
			.execute(),
	};
}
