// These functions read a hire. Its `stretches` say on which days the worker is employed, and its
// `termsHistory` says on what terms. The dates inside the terms are only a copy of the post's
// dates.
import { closingTime } from "../posts/schedule.js";
import { addDays, koreanDate, WEEKDAYS, weekdayOf } from "../time.js";

export const HIRE_STATUSES = ["active", "ended", "cancelled"];

/** Gives the terms in force on a date. A date before the first day gets the first terms. */
export const termsOn = ({ termsHistory }, date) =>
	(termsHistory.findLast(({ from }) => from <= date) ?? termsHistory[0]).terms;

/**
 * Splits a hire into runs of days that share one set of terms, each as
 * `{ from, to, terms, stretch }`, in date order. `to` is null if the run has no end.
 */
export const periodsOf = ({ stretches, termsHistory }) =>
	stretches.flatMap((stretch) =>
		termsHistory.flatMap((entry, index) => {
			const next = termsHistory[index + 1];
			const from = entry.from > stretch.firstDay ? entry.from : stretch.firstDay;
			const [to = null] = [stretch.lastDay, next && addDays(next.from, -1)].filter(Boolean).sort();
			return to && to < from ? [] : [{ from, to, terms: entry.terms, stretch }];
		}),
	);

/**
 * Gives the terms to show. They are today's, unless the latest stretch is still ahead or already
 * over, in which case they are those of its first or last day.
 */
export function presentTerms(hire, today) {
	const { firstDay = today, lastDay } = hire.stretches.at(-1) ?? {};
	if (today < firstDay) return termsOn(hire, firstDay);
	return termsOn(hire, lastDay && lastDay < today ? lastDay : today);
}

/** A stretch's last day as it stood at the end of `date`, whatever was decided later. */
export function lastDayKnownOn(stretch, date) {
	const later = stretch.lastDayChanges.find(({ at }) => koreanDate(at) > date);
	return later ? later.from : stretch.lastDay;
}

/**
 * Lists every change to a last day as `{ at, by, from, to, isCorrection }`, the latest first. A
 * change is a correction if it adds or takes away days that were already over.
 */
export const lastDayChangesOf = ({ stretches }) =>
	stretches
		.flatMap(({ lastDayChanges }) => lastDayChanges)
		.map((change) => {
			const yesterday = addDays(koreanDate(change.at), -1);
			const isCorrection = [change.from, change.to].some((day) => day && day < yesterday);
			return { ...change, isCorrection };
		})
		.reverse();

/** Gives the Date at which `lastDay` is over: midnight, or the end of a shift that runs past it. */
const endOfLastDay = (terms, lastDay) =>
	closingTime({ ...terms, period: "long", endDate: lastDay });

/** The Date at which a hire's latest stretch runs out, or null if it has no last day. */
export function hireEndsAt(hire) {
	const lastDay = hire.stretches.at(-1)?.lastDay;
	return lastDay ? endOfLastDay(termsOn(hire, lastDay), lastDay) : null;
}

export function hireStatusAt(hire, now) {
	if (hire.stretches.length === 0) return "cancelled";
	const end = hireEndsAt(hire);
	return hire.undoneBy || (end && end <= now) ? "ended" : "active";
}

function firstWorkingDay(hire, stretch) {
	const days = periodsOf({ ...hire, stretches: [stretch] }).flatMap(({ from, to, terms }) =>
		WEEKDAYS.map((offset) => addDays(from, offset)).filter(
			(date) => date <= (to ?? date) && terms.weekdays.includes(weekdayOf(date)),
		),
	);
	return days[0] ?? stretch.firstDay;
}

/**
 * Whether the latest stretch may still be cancelled, which removes it. That is possible until its
 * first working day is over, or on the day of a hire that was recorded late, unless work is on
 * record.
 */
export function mayCancel(hire, today) {
	const stretch = hire.stretches.at(-1);
	if (!stretch || hire.undoneBy || hire.lastWorkedDay >= stretch.firstDay) return false;
	return today <= firstWorkingDay(hire, stretch) || today === koreanDate(stretch.hiredAt);
}

/** Gives the last day that the terms set for work that begins on `firstDay`, or null if none. */
export function agreedLastDay({ period, endDate }, firstDay) {
	if (period === "same_day") return firstDay;
	return endDate && endDate >= firstDay ? endDate : null;
}

/**
 * The earliest first day that a new hire may have. No work can be added to a month that is over.
 */
export function earliestFirstDay(today, hire) {
	const monthStart = `${today.slice(0, 8)}01`;
	const previous = hire?.stretches.at(-1)?.lastDay;
	return previous && previous >= monthStart ? addDays(previous, 1) : monthStart;
}

/**
 * Gives the `{ firstDay, lastDay }` of someone hired now on these terms, or null if no day is left.
 * If the work is under way, the worker begins today. Work that is already over can still be
 * recorded in the month in which it began. `hire` is the worker's earlier hire on the post, if
 * there is one.
 */
export function proposedStretch(terms, now, hire) {
	const today = koreanDate(now);
	const lastDay = agreedLastDay(terms, terms.startDate);
	const previous = hire?.stretches.at(-1)?.lastDay;
	if (lastDay && endOfLastDay(terms, lastDay) <= now) {
		const isInTime = !previous && terms.startDate >= earliestFirstDay(today);
		return isInTime ? { firstDay: terms.startDate, lastDay } : null;
	}
	const joinsOn = lastDay && lastDay < today ? lastDay : today;
	const firstDay = [terms.startDate, joinsOn, previous && addDays(previous, 1)]
		.filter(Boolean)
		.sort()
		.at(-1);
	return lastDay && firstDay > lastDay ? null : { firstDay, lastDay };
}
