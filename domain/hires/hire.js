// Reading a hire. Its `stretches` say on which days the worker is employed, and its
// `termsHistory` on what terms. The dates within the terms are only the post's, as agreed.
import { closingTime } from "../posts/schedule.js";
import { addDays, koreanDate, WEEKDAYS, weekdayOf } from "../time.js";

export const HIRE_STATUSES = ["active", "ended", "cancelled"];

/** The terms in force on a date; before the first day, the first ones. */
export const termsOn = ({ termsHistory }, date) =>
	(termsHistory.findLast(({ from }) => from <= date) ?? termsHistory[0]).terms;

/** Each run of days under one set of terms, in order: `{ from, to, terms, stretch }`. `to` may be null. */
export const periodsOf = ({ stretches, termsHistory }) =>
	stretches.flatMap((stretch) =>
		termsHistory.flatMap((entry, index) => {
			const next = termsHistory[index + 1];
			const from = entry.from > stretch.firstDay ? entry.from : stretch.firstDay;
			const [to = null] = [stretch.lastDay, next && addDays(next.from, -1)].filter(Boolean).sort();
			return to && to < from ? [] : [{ from, to, terms: entry.terms, stretch }];
		}),
	);

/** The terms to show: today's, or those of the nearest day of the latest stretch. */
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
 * Every change to a last day, the latest first: `{ at, by, from, to, isCorrection }`. A correction
 * adds or takes away days that were already over.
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

/** The Date at which `lastDay` is over, or its overnight shift is. */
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

/** The last day that the terms themselves give to work that begins on `firstDay`. */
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
 * The `{ firstDay, lastDay }` of someone hired now on these terms, or null if no day is left.
 * Work that is under way begins today. Work that is over can be recorded within its own month.
 * `hire` is the person's earlier record on the post, if there is one.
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
