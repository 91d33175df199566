import { describePost, payFor, totalOf, WORK_PAID_BY } from "./job.js";

function pricingOf(schedule) {
	const job = describePost({ ...schedule, payAmount: null });
	const work = WORK_PAID_BY[schedule.payType](job);
	return { minutes: work.paid, payAt: (wage) => totalOf(payFor(job, work, wage)) };
}

/**
 * Gives the "daily" or "monthly" pay (by its `payType`) that the law requires for a schedule at an
 * `hourlyWage`. A schedule is a post with its shop's `fiveOrMoreStaff`.
 */
export const lawfulPayAt = (schedule, hourlyWage) => pricingOf(schedule).payAt(hourlyWage);

/**
 * Finds the highest whole hourly wage at which a schedule's lawful pay does not exceed its
 * `payAmount`. It gives 0 if there is none.
 */
export function hourlyWageWithin(schedule) {
	const { minutes, payAt } = pricingOf(schedule);
	if (!(minutes > 0)) return 0;
	// A binary search works because pay never falls as the wage rises. At `tooHigh`, the base pay
	// alone exceeds the amount.
	let [within, tooHigh] = [0, Math.ceil(((schedule.payAmount + 1) * 60) / minutes)];
	while (tooHigh - within > 1) {
		const wage = Math.floor((within + tooHigh) / 2);
		if (payAt(wage) <= schedule.payAmount) within = wage;
		else tooHigh = wage;
	}
	return within;
}
