// These functions give the planned cost of hires by calendar month. Each month is costed on what
// was true and known at the time, so a later decision does not change it.
import { lastDayKnownOn, periodsOf } from "../hires/hire.js";
import { addDays } from "../time.js";
import { sum } from "./arithmetic.js";
import { costByMonth } from "./estimate.js";
import { describePost, totalOf } from "./job.js";
import { earliest, endOfMonth, latest, monthOf } from "./months.js";
import { joinedOn, lastDayOf } from "./plan.js";
import { workByMonth } from "./workload.js";

/**
 * Says whether a shop has five or more staff on a date. `sizes` is its
 * `[{ from, fiveOrMoreStaff }]`.
 */
export const hasFiveStaffOn = (sizes, date) =>
	sizes.findLast(({ from }) => from <= date)?.fiveOrMoreStaff ?? false;

/**
 * Gives the last day to assume for a job. If it has no `lastDay`, a short job lasts 30 days, and a
 * long one lasts for a year or until `date`, whichever is later.
 */
function endOfJob({ period, startDate }, lastDay, date) {
	if (lastDay) return lastDay;
	const usual = lastDayOf({ period, startDate });
	return period === "long" ? latest(usual, addDays(date, 1)) : usual;
}

/** The cost of the `days` (`{ from, to }`) of one person's job, month by month. */
function costOfDays(plan, days, rates) {
	const job = describePost(plan);
	const months = workByMonth(job, rates, days);
	return costByMonth(job, months, rates).map((cost, index) => ({
		month: monthOf(months[index].date),
		total: totalOf(cost.items),
		isEstimate: cost.estimated.length > 0,
	}));
}

/**
 * Gives the cost of taking on a number of `people` for a post on the day `from`, as
 * `{ month, total, isEstimate }` for each of the `months` in which they would work.
 */
export function costOfPlaces(post, { people, from }, months, rates) {
	const plan = joinedOn(post, from);
	const days = { from: `${months[0]}-01`, to: endOfMonth(months.at(-1)) };
	const endDate = endOfJob(plan, plan.endDate, days.to);
	return costOfDays({ ...plan, endDate }, days, rates).map((cost) => ({
		...cost,
		total: cost.total * people,
	}));
}

/**
 * Gives the last day by which a month's insurance and severance are judged, which is the one that
 * was known when the month ended. It gives way only to a later correction that adds or removes days
 * within that month.
 */
function lastDayFor(plan, stretch, monthEnd) {
	const known = endOfJob(plan, lastDayKnownOn(stretch, monthEnd), monthEnd);
	const actual = earliest(endOfJob(plan, stretch.lastDay, monthEnd), monthEnd);
	return earliest(known, monthEnd) === actual ? known : actual;
}

/** Cuts the days `from` to `to` wherever the shop's size changes. */
function splitBySize({ from, to }, sizes) {
	const starts = [from, ...sizes.map((size) => size.from).filter((day) => day > from && day <= to)];
	return starts.map((start, index) => ({
		from: start,
		to: starts[index + 1] ? addDays(starts[index + 1], -1) : to,
	}));
}

function costsInMonth({ from, to, terms, stretch }, month, sizes, rates) {
	const monthEnd = endOfMonth(month);
	const days = { from: latest(from, `${month}-01`), to: earliest(to, monthEnd) };
	if (days.from > days.to) return [];
	const plan = { ...terms, startDate: stretch.firstDay };
	const endDate = lastDayFor(plan, stretch, monthEnd);
	return splitBySize(days, sizes).flatMap((part) =>
		costOfDays(
			{ ...plan, endDate, fiveOrMoreStaff: hasFiveStaffOn(sizes, part.from) },
			part,
			rates,
		),
	);
}

/**
 * Gives what a hire costs one shop in each of the `months` ("YYYY-MM") in which the worker is
 * employed there, as `{ month, total, isEstimate, terms, stretch }`. `terms` and `stretch` are the
 * latest ones in that month.
 */
export function costOfHire(hire, { shopId, sizes }, months, rates) {
	const periods = periodsOf(hire).filter(({ terms }) => terms.shopId === shopId);
	return months.flatMap((month) => {
		const costs = periods.flatMap((period) =>
			costsInMonth(period, month, sizes, rates).map((cost) => ({ ...cost, period })),
		);
		if (costs.length === 0) return [];
		const { terms, stretch } = costs.at(-1).period;
		const isEstimate = costs.some((cost) => cost.isEstimate);
		return { month, total: sum(costs.map((cost) => cost.total)), isEstimate, terms, stretch };
	});
}
