import { sum } from "../arithmetic.js";
import { premiumFor } from "../shift.js";
import { agreedShares } from "./agreedPay.js";
import { daysOfWork } from "./days.js";
import { readWork } from "./input.js";
import { amountOfDay, amountOfParts, mergeParts, partsOfDay } from "./parts.js";

const NOTHING = {
	base: 0,
	weeklyHoliday: 0,
	overtime: 0,
	night: 0,
	holiday: 0,
	publicHoliday: 0,
	shutdown: 0,
};

/**
 * Floating-point error can leave a whole amount very slightly too high. No real fraction of a won
 * is this small.
 */
const HAIR = 1e-5;

/** Real pay is rounded up, so that no fraction of a won goes unpaid. */
const roundUp = (amount) => Math.max(0, Math.ceil(amount - HAIR));

const totalOfLines = (lines) => sum(lines.map((line) => line.amount));

function linesOf(days, shares) {
	const dayParts = days.map(partsOfDay);
	const lines = Object.keys(dayParts[0])
		.map((item) => ({ item, parts: mergeParts(dayParts.flatMap((parts) => parts[item])) }))
		.filter(({ parts }) => parts.length > 0)
		.map((line) => ({ ...line, amount: roundUp(amountOfParts(line.parts)) }));
	if (Math.abs(sum(shares)) < HAIR) return lines;
	// This line absorbs the rounding of the others, so that full attendance gives exactly the agreed
	// amount.
	const amount = roundUp(sum(days.map(amountOfDay)) + sum(shares)) - totalOfLines(lines);
	return amount === 0 ? lines : [...lines, { item: "agreedPay", parts: [], amount }];
}

/** Gives the premium for work on holidays that count as unpaid only because the job is so short. */
function unsettledPremiumOf(days) {
	const unsettled = days.filter((day) => day.isUnsettled && !day.terms.job.exempt.holiday);
	return sum(unsettled.map((day) => premiumFor(day.worked, day.terms.hourlyWage)));
}

/** Does the same as `workingOfPay`, for work that `readWork` has already checked. */
export function workingOf(work, rates) {
	const days = daysOfWork(work, rates);
	const shares = agreedShares(days);
	const lines = linesOf(days, shares);
	const shown = days.map((day, index) => ({
		date: day.date,
		minutes: day.worked,
		nightMinutes: day.night,
		overtimeMinutes: day.overtime,
		holidayMinutes: day.isHoliday ? day.worked : 0,
		isAbsent: day.isAbsent,
		pay: roundUp(amountOfDay(day) + shares[index]),
	}));
	return {
		lines,
		gross: totalOfLines(lines),
		days: shown.filter((day) => day.pay > 0 || day.isAbsent),
		unsettledPremium: unsettledPremiumOf(days),
	};
}

/**
 * Gives the same pay as `payForWork`, and shows how it was worked out.
 * - `lines` has an `{ item, amount, parts }` for each item that is not 0. A part is
 *   `{ minutes, hourlyWage, percent }` or, for deliveries, `{ count, fee }`.
 * - `days` has each day with pay or an absence. Each day is rounded up by itself, so together they
 *   may come to more than `gross`.
 * - `unsettledPremium` is a holiday premium that may be due, and is not included in `gross`.
 */
export const workingOfPay = (input, rates) => workingOf(readWork(input), rates);

/**
 * Works out the pay for the days `from` to `to` of a `contract`, by the minute, from the `shifts`
 * as worked. `overtime`, `night` and `holiday` hold only the premiums. `deliveries` appears only
 * with per-delivery fees, and `agreedPay` only with daily or monthly pay. Impossible hours throw
 * InvalidInput.
 */
export function payForWork(input, rates) {
	const { lines, gross } = workingOfPay(input, rates);
	return {
		...NOTHING,
		...Object.fromEntries(lines.map((line) => [line.item, line.amount])),
		gross,
	};
}
