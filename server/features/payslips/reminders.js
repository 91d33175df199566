// Each reminder has a key, so that it is sent once however often this runs.
import {
	addDays,
	addMonths,
	DAYS_TO_SETTLE,
	endOfMonth,
	koreanDate,
	koreanTime,
	MONTH_END,
	monthOf,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { deliver, draftOf } from "../notices/notify.js";
import { hasWorkWithout } from "./due.js";

const MORNING = "09:00";
const DAYS_OF_WARNING = 3;

const isPaid = sql`coalesce(payslips.paid_at, payslips.received_at) is not null`;

/**
 * Drafts one notice for each owner who has a worker to pay today, going by a contract's payday or a
 * payslip's pay date.
 */
async function paydays(ctx, today) {
	const [month, day] = [monthOf(today), Number(today.slice(8))];
	const lastMonth = addMonths(month, -1);
	const payday = sql`(answers ->> 'payday')::int`;
	const isOfThePayRun = sql`to_char(shifts.date, 'YYYY-MM') =
		case when ${payday} = ${MONTH_END} then ${month} else ${lastMonth} end`;
	const { rows } = await sql`
		select owner_id, min(month) as month from (
			select hires.owner_id, case when ${payday} = ${MONTH_END} then ${month} else ${lastMonth} end as month
			from contracts join hires on hires.id = hire_id
			where contracts.status = 'signed'
				and ${payday} between ${day} and ${today === endOfMonth(month) ? MONTH_END : day}
				and not exists (select from contracts later
					where later.hire_id = hires.id and later.status = 'signed' and later.version > contracts.version)
				and ${hasWorkWithout(isOfThePayRun, isPaid)}
			union all
			select owner_id, to_char(last_day, 'YYYY-MM') from payslips
			where pay_date = ${today} and paid_at is null and replaced_by is null and received_at is null
		) due group by owner_id`.execute(ctx.db);
	return rows.map((row) => ({ ...draftOf("payday", row, { key: today }), userId: row.ownerId }));
}

async function finalPay(ctx, today) {
	const leftSince = addDays(today, -DAYS_TO_SETTLE);
	const hires = await ctx.db
		.selectFrom("hires")
		.select(["id", "ownerId", "seekerId", "lastDay"])
		.where(sql`last_day between ${leftSince} and ${addDays(leftSince, DAYS_OF_WARNING)}`)
		.where(hasWorkWithout(sql`shifts.date > hires.last_day - 31`, isPaid))
		.execute();
	return hires.map(({ id: hireId, ownerId, seekerId, lastDay }) => {
		const details = { hireId, dueOn: addDays(lastDay, DAYS_TO_SETTLE) };
		return {
			...draftOf("final_pay_due", details, { key: lastDay, actorId: seekerId }),
			userId: ownerId,
		};
	});
}

export async function remindToPay(ctx) {
	const now = ctx.clock.now();
	if (koreanTime(now) < MORNING) return;
	const today = koreanDate(now);
	await deliver(ctx, [...(await paydays(ctx, today)), ...(await finalPay(ctx, today))]);
}
