import { describePost, payFor, totalOf, WORK_PAID_BY } from "./job.js";

function pricingOf(schedule) {
	const job = describePost({ ...schedule, payAmount: null });
	const work = WORK_PAID_BY[schedule.payType](job);
	return { minutes: work.paid, payAt: (wage) => totalOf(payFor(job, work, wage)) };
}

/**
 * The lawful "daily" or "monthly" pay (`payType`) for a schedule at an `hourlyWage`. A schedule is
 * a post with its shop's `fiveOrMoreStaff`.
 */
export const lawfulPayAt = (schedule, hourlyWage) => pricingOf(schedule).payAt(hourlyWage);

/** The highest whole hourly wage whose lawful pay for a schedule is within its `payAmount`; 0 if none is. */
export function hourlyWageWithin(schedule) {
	const { minutes, payAt } = pricingOf(schedule);
	if (!(minutes > 0)) return 0;
	// Pay never falls as the wage rises, and base pay alone passes the amount at `tooHigh`.
	let [within, tooHigh] = [0, Math.ceil(((schedule.payAmount + 1) * 60) / minutes)];
	while (tooHigh - within > 1) {
		const wage = Math.floor((within + tooHigh) / 2);
		if (payAt(wage) <= schedule.payAmount) within = wage;
		else tooHigh = wage;
	}
	return within;
}
