// This file derives shifts from a hire's terms, and updates them when the hire changes.
import { periodsOf } from "../hires/hire.js";
import { datesFrom, earliest, latest } from "../pay/months.js";
import { weekdayOf } from "../time.js";
import { hasBegun, haveSameHours, hoursOn, isExpected, remindersOf } from "./shift.js";

export const isEmployedOn = ({ stretches }, date) =>
	stretches.some(({ firstDay, lastDay }) => date >= firstDay && date <= (lastDay ?? date));

/** The contracted shifts from `from` to `to`, inclusive. */
export const plannedShifts = (hire, from, to) =>
	periodsOf(hire).flatMap(({ terms, ...period }) =>
		datesFrom(latest(period.from, from), earliest(period.to, to))
			.filter((date) => terms.period === "same_day" || terms.weekdays.includes(weekdayOf(date)))
			.map((date) => ({ ...hoursOn(date, terms), plannedFor: date, shopId: terms.shopId ?? null })),
	);

/** Gives the fields that a shift is reset to whenever the worker must confirm it again. */
export const unconfirmed = (hours, now) => ({
	status: "scheduled",
	cancelledBy: null,
	excused: false,
	lateMinutes: null,
	reply: null,
	...remindersOf(hours, now),
});

const noted = (shift, kind, now, details) => [
	...shift.history,
	{ at: now.toISOString(), by: "hire", kind, ...details },
];

const briefly = ({ date, startTime, endTime }) => ({ date, startTime, endTime });

export const moveDetails = (before, after) => ({ before: briefly(before), after: briefly(after) });

/**
 * Gives a stored shift as it should be under the hire's present terms, or null if it should be
 * deleted.
 */
function followed(hire, shift, planned, now) {
	if (shift.cancelledBy === "hire") {
		if (!planned) return shift;
		const history = shift.history.length > 0 ? noted(shift, "restored", now) : [];
		return { ...shift, ...planned, ...unconfirmed(planned, now), isMoved: false, history };
	}
	const isOffered = isExpected(shift) || shift.cancelledBy === "owner";
	const followsTerms = shift.plannedFor && !shift.isMoved && !hasBegun(shift, now);
	if (!isOffered) return shift;

	if (!isEmployedOn(hire, shift.date) || (followsTerms && !planned)) {
		const isUntouched = shift.history.length === 0;
		if (isUntouched && !hire.undoneBy) return null;
		const history = isUntouched ? [] : noted(shift, "cancelled", now);
		const ended = { proposal: null, disputed: false, askAt: null, warnAt: null };
		return { ...shift, ...ended, status: "cancelled", cancelledBy: "hire", history };
	}
	if (!followsTerms || !isExpected(shift) || haveSameHours(shift, planned)) return shift;
	const history =
		shift.history.length > 0 ? noted(shift, "moved", now, moveDetails(shift, planned)) : [];
	return { ...shift, ...planned, ...unconfirmed(planned, now), history };
}

/**
 * Gives the `{ added, changed, removed }` shifts that bring the `stored` ones in line with a hire
 * between `from` and `to`. Clocked work, a no-show and a shift that the worker called off never
 * change. Any other shift that has begun changes only if the worker is no longer employed on its
 * day.
 */
export function replan(hire, stored, { from, to }, now) {
	const planned = new Map(plannedShifts(hire, from, to).map((shift) => [shift.plannedFor, shift]));
	const after = stored.map((shift) => followed(hire, shift, planned.get(shift.plannedFor), now));
	const taken = new Set(stored.map((shift) => shift.plannedFor));
	return {
		added: [...planned.values()].filter((shift) => !taken.has(shift.plannedFor)),
		changed: after.filter((shift, index) => shift && shift !== stored[index]),
		removed: stored.filter((_, index) => !after[index]),
	};
}
