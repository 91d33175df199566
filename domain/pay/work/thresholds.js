import { addDays, daysBetween } from "../../time.js";
import { sum } from "../arithmetic.js";
import { SIXTY_HOURS, standingOn } from "../job.js";
import { endOfMonths, latest, monthOf } from "../months.js";
import { rateOn } from "../rates.js";
import { FIFTEEN_HOURS } from "../weeklyHoliday.js";
import { readWork } from "./input.js";
import { workingOf } from "./pay.js";

const NEAR = 0.9;

/**
 * Finds the legal thresholds that a worker's contract is below, but that the real work up to `to`
 * has passed or come within 10% of. Each is `{ kind, value, limit }`, of these kinds:
 * - "weeklyHours" is the average minutes over four weeks, for weekly holiday pay and severance.
 * - "monthlyHours" is the minutes this month, for pension and health insurance.
 * - "monthlyPay" is the won this month, for employment insurance.
 * - "firstYear" is the days employed, for severance. It is given only during the first year.
 */
export function thresholdsNear(input, rates) {
	const { to } = input;
	const work = readWork({ ...input, from: to });
	const { job } = work.termsOn(to);
	if (to < job.startDate || to > job.lastDay) return [];
	const { exempt } = standingOn(job, to, rates);
	const since = (from) => workingOf({ ...work, from }, rates);
	const minutesOf = ({ days }) => sum(days.map((day) => day.minutes));
	const [monthFrom, weeksFrom] = [`${monthOf(to)}-01`, latest(addDays(to, -27), job.startDate)];
	const weeks = Math.ceil((daysBetween(weeksFrom, to) + 1) / 7);
	const daysTo = (date) => daysBetween(job.startDate, date) + 1;
	const yearEnd = endOfMonths(job.startDate, 12);

	return [
		exempt.weeklyHoliday === "under15Hours" && {
			kind: "weeklyHours",
			value: Math.round(minutesOf(since(weeksFrom)) / weeks),
			limit: FIFTEEN_HOURS,
		},
		exempt.health === "under60Hours" && {
			kind: "monthlyHours",
			value: minutesOf(since(monthFrom)),
			limit: SIXTY_HOURS,
		},
		exempt.employment === "underPay" && {
			kind: "monthlyPay",
			value: since(monthFrom).gross,
			limit: rateOn("employmentPayThreshold", to, rates).value,
		},
		!exempt.severance &&
			to <= yearEnd && { kind: "firstYear", value: daysTo(to), limit: daysTo(yearEnd) },
	].filter((threshold) => threshold && threshold.value >= NEAR * threshold.limit);
}
