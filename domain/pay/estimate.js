import { mapValues, sum, weeksToMonth } from "./arithmetic.js";
import {
	describePost,
	HOLIDAY_ITEMS,
	paidInMonthOf,
	PAY_ITEMS,
	payFor,
	publicHolidayPayIn,
	standingOn,
	totalOf,
	unconfirmedPay,
	unsettledPremiumFor,
	wageOn,
} from "./job.js";
import { INSURANCE_ITEMS, percentNameOf, premiumsOf, unconfirmedPremiums } from "./jobInsurance.js";
import { monthOf } from "./months.js";
import { changeDatesOf, rateOn } from "./rates.js";
import { breakDueFor } from "./shift.js";
import { weekOfWork, workByMonth } from "./workload.js";

/** The items of a hire's cost, in the groups that a chart shows. */
export const COST_GROUPS = {
	base: ["base"],
	allowances: PAY_ITEMS.slice(1),
	insurance: INSURANCE_ITEMS,
	severance: ["severance"],
};

const WEEKLY_LIMIT_MINUTES = 52 * 60;

/** What some work costs the owner for one person. */
function costOf(job, work, standing, monthsBilled, rates) {
	const payItems = payFor(job, work, standing.wage);
	const pay = totalOf(payItems);
	const premiums = premiumsOf("owner", job, standing, { pay, monthsBilled }, rates);
	return {
		work,
		exempt: standing.exempt,
		items: Object.assign(payItems, premiums, {
			severance: standing.exempt.severance ? 0 : Math.round(pay / 12),
		}),
		estimated: [
			...unconfirmedPay(job, payItems, standing.date, rates),
			...unconfirmedPremiums("owner", job, standing, premiums, rates),
		],
	};
}

/**
 * Gives one person's cost for each of the `months` from `workByMonth`. Pension and health are
 * billed for a month only if the job is already running on its first day.
 */
export function costByMonth(job, months, rates) {
	const changeDates = months.length > 1 && changeDatesOf(rates);
	let standing;
	return months.map(({ date, work, isCalendarConfirmed }) => {
		if (!standing || changeDates.has(date)) standing = standingOn(job, date, rates);
		const monthsBilled = date.endsWith("-01") ? 1 : 0;
		const cost = costOf(paidInMonthOf(job, date), work, standing, monthsBilled, rates);
		if (!isCalendarConfirmed) cost.estimated.push(...HOLIDAY_ITEMS);
		return cost;
	});
}

/** Adds up one person's `costs`, and multiplies them by the number of people hired. */
function summarise(costs, headcount) {
	const add = (part) =>
		mapValues(costs[0][part], (_, key) => sum(costs.map((cost) => cost[part][key])) * headcount);
	const [items, work] = [add("items"), add("work")];
	const total = totalOf(items);
	return {
		items,
		work,
		total,
		pay: sum(PAY_ITEMS.map((item) => items[item])),
		perHour: work.paid > 0 ? Math.round((total * 60) / work.paid) : 0,
		estimated: [...new Set(costs.flatMap((cost) => cost.estimated))],
		exempt: mapValues(costs[0].exempt, (why, item) => items[item] === 0 && why),
	};
}

/**
 * Gives the cost of an ordinary shift, week and month, with no public holiday. The week and the
 * month are left out if the job does not last that long.
 */
function usualCosts(job, standing, rates) {
	const days = job.weekdays.length;
	const week = weekOfWork(job.shift, days);
	const weekInMonths = 1 / weeksToMonth(1);
	// The cost of a shift includes its share of whatever its week earns.
	const shift = job.lastsAWeek
		? mapValues(week, (minutes) => minutes / days)
		: weekOfWork(job.shift, 1);
	return {
		shift: costOf(job, shift, standing, weekInMonths / days, rates),
		...(job.lastsAWeek && { week: costOf(job, week, standing, weekInMonths, rates) }),
		...(job.lastsAMonth && { month: costOf(job, job.month, standing, 1, rates) }),
	};
}

/** Lists the warnings that are shown beside an estimate. Each has a `kind` and its own figures. */
function cautionsOf(job, months, rates) {
	if (job.isRider) return [{ kind: "rider" }];
	const raised = months.find(({ date }) => wageOn(job, date, rates) > job.hourlyWage);
	const breakDue = breakDueFor(job.shift.paid);
	const isOverLimit = job.shift.paid * job.weekdays.length > WEEKLY_LIMIT_MINUTES;
	const unsettled = sum(
		months.map(({ date, work }) => unsettledPremiumFor(job, work, wageOn(job, date, rates))),
	);
	return [
		raised && {
			kind: raised.date === job.startDate ? "belowMinimum" : "minimumRises",
			date: raised.date,
			wage: wageOn(job, raised.date, rates),
		},
		unsettled > 0 && { kind: "holidayUnsettled", amount: unsettled * job.headcount },
		job.shift.unpaid < breakDue && { kind: "breakTooShort", minutes: breakDue },
		job.fiveOrMoreStaff && isOverLimit && { kind: "over52Hours" },
		job.weekdays.length === 7 && !job.exempt.weeklyHoliday && { kind: "noDayOff" },
	].filter(Boolean);
}

/**
 * Estimates the full cost of a plan (see `planSchema`), for its whole headcount.
 * - `spans` holds `whole` and, if the job has several shifts and lasts long enough, `shift`, `week`
 *   and `month`. Each is `{ items, total, pay, perHour, work, estimated, exempt }`.
 * - `usualSpan` names the span that a screen should show first.
 * - `byMonth` holds each calendar month's total.
 * - `holidayPay` is what public holidays add to the pay for the whole job.
 * - `percents` holds the owner's rate for each insurance on the first day.
 */
export function estimateCost(plan, rates) {
	const job = describePost(plan);
	const months = workByMonth(job, rates);
	const costs = costByMonth(job, months, rates);
	const whole = summarise(costs, job.headcount);
	const hasOneShift = whole.work.shifts <= job.headcount;
	const usual = hasOneShift ? {} : usualCosts(job, standingOn(job, job.startDate, rates), rates);
	const percentOf = (item) => rateOn(percentNameOf(item, "owner", job), job.startDate, rates).value;
	return {
		spans: { ...mapValues(usual, (cost) => summarise([cost], job.headcount)), whole },
		usualSpan: usual.month ? "month" : "whole",
		byMonth: Object.fromEntries(
			months.map(({ date }, index) => [monthOf(date), totalOf(costs[index].items) * job.headcount]),
		),
		holidayPay: publicHolidayPayIn(whole.work, whole.items),
		percents: Object.fromEntries(INSURANCE_ITEMS.map((item) => [item, percentOf(item)])),
		lastDay: job.lastDay,
		cautions: cautionsOf(job, months, rates),
	};
}
