import { levy, mapValues, sum } from "./arithmetic.js";
import { describeJob, HOLIDAY_ITEMS, payFor, standingOn, totalOf } from "./job.js";
import { premiumsOf, unconfirmedPremiums } from "./jobInsurance.js";
import { joinedOn } from "./plan.js";
import { rateOn } from "./rates.js";
import { dayLabourTax } from "./tax.js";
import { workByMonth } from "./workload.js";

/** What is withheld as tax, or null where that depends on the worker's household. */
function taxOn(job, { date, work, pay }, rates) {
	if (job.isRider) return levy(pay, rateOn("riderTaxPercent", date, rates).value);
	if (job.lastsThreeMonths) return null;
	const dailyPay = work.shifts > 0 ? Math.round(pay / work.shifts) : 0;
	return totalOf(dayLabourTax({ dailyPay, days: work.shifts, date }, rates));
}

/**
 * What a worker taken on `today` can expect from a plan, by the same sums as its cost: for a `span`
 * of an ordinary "month", or of the "whole" job or its one "shift" if less is left.
 * `deductions.tax` is null if unknown.
 */
export function expectedPay(plan, today, rates) {
	const job = describeJob(joinedOn(plan, today));
	const periods = job.lastsAMonth
		? [{ date: job.startDate, work: job.month, isCalendarConfirmed: true }]
		: workByMonth(job, rates);

	const slips = periods.map(({ date, work, isCalendarConfirmed }) => {
		const standing = standingOn(job, date, rates);
		const items = payFor(job, work, standing.wage);
		const pay = totalOf(items);
		const premiums = premiumsOf("worker", job, standing, { pay, monthsBilled: 1 }, rates);
		const isTaxUnsure = job.isRider && !rateOn("riderTaxPercent", date, rates).confirmed;
		return {
			work,
			items,
			deductions: { ...premiums, tax: taxOn(job, { date, work, pay }, rates) },
			estimated: [
				...unconfirmedPremiums("worker", job, standing, premiums, rates),
				...(isTaxUnsure ? ["tax"] : []),
				...(isCalendarConfirmed ? [] : HOLIDAY_ITEMS),
			],
		};
	});

	const add = (part) =>
		mapValues(slips[0][part], (first, key) =>
			first === null ? null : sum(slips.map((slip) => slip[part][key])),
		);
	const [items, deductions, work] = [add("items"), add("deductions"), add("work")];
	const shortSpan = work.shifts === 1 ? "shift" : "whole";
	return {
		span: job.lastsAMonth ? "month" : shortSpan,
		items,
		deductions,
		work,
		gross: totalOf(items),
		net: totalOf(items) - totalOf(deductions),
		estimated: [...new Set(slips.flatMap((slip) => slip.estimated))],
		isRider: job.isRider,
		hasPublicHolidays: !job.exempt.paidHoliday,
		lastDay: job.lastDay,
	};
}
