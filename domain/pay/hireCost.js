// The planned cost of people by calendar month. Each month is costed on what held and what was
// known while it lasted, so nothing that is decided later changes it.
import { lastDayKnownOn, periodsOf } from "../hires/hire.js";
import { addDays } from "../time.js";
import { sum } from "./arithmetic.js";
import { costByMonth } from "./estimate.js";
import { describePost, totalOf } from "./job.js";
import { earliest, endOfMonth, latest, monthOf } from "./months.js";
import { joinedOn, lastDayOf } from "./plan.js";
import { workByMonth } from "./workload.js";

/** Whether a shop has five or more staff on a date, by its `sizes`: `[{ from, fiveOrMoreStaff }]`. */
export const hasFiveStaffOn = (sizes, date) =>
	sizes.findLast(({ from }) => from <= date)?.fiveOrMoreStaff ?? false;

/** With no last day, a long job lasts a year at least and past `date`, and a short one 30 days. */
function endOfJob({ period, startDate }, lastDay, date) {
	if (lastDay) return lastDay;
	const usual = lastDayOf({ period, startDate });
	return period === "long" ? latest(usual, date) : usual;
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

/** What so many `people`, taken on for a post on the day `from`, would cost: `{ month, total, isEstimate }`. */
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
 * The last day by which a month's insurance and severance are judged: the one known at its end.
 * Only a correction that adds or removes days within the month takes its place.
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
 * What a hire costs one shop in each of the `months` ("YYYY-MM") in which the worker is employed
 * there, as `{ month, total, isEstimate, terms, stretch }`. The last two are the month's latest.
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
