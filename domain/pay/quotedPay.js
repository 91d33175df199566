import { describePost, payFor, totalOf } from "./job.js";
import { weekOfWork } from "./workload.js";

/**
 * The work that a daily or a monthly amount pays for. A day's amount covers that shift with its
 * night and overtime premiums, and weekly holiday pay comes on top. A month's covers an average
 * month, weekly holiday pay included (최저임금법 시행령 제5조).
 */
const WORK_PAID_BY = {
	daily: (job) => weekOfWork(job.shift, 1),
	monthly: (job) => job.month,
};

function pricingOf(schedule) {
	const job = describePost(schedule);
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
