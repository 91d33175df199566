// Each of these takes a hire and gives back a changed copy. None of them alters a day that is over,
// except for setting a last day in the past, which is logged for both sides to see.
import { changedTerms, HOUR_TERMS } from "../people/terms.js";
import { settledPay, withPayType } from "../posts/pay.js";
import { coveredWeekdays } from "../posts/schedule.js";
import { addDays, koreanDate, koreanInstant } from "../time.js";
import { mayCancel, termsOn } from "./hire.js";

const entriesBefore = (hire, date) => hire.termsHistory.filter(({ from }) => from < date);

/** If a same-day job is agreed for another date, all of its dates move to that one. */
function termsFrom(terms, firstDay) {
	if (terms.period !== "same_day") return terms;
	const moved = { ...terms, startDate: firstDay, endDate: terms.endDate && firstDay };
	return { ...moved, weekdays: coveredWeekdays(moved) };
}

/** Makes a first hire or, given an earlier `hire`, adds one more stretch of employment to it. */
export function withStretch(hire, { terms, firstDay, lastDay }, now) {
	const at = now.toISOString();
	const earlier = hire?.stretches ?? [];
	return {
		...hire,
		stretches: [...earlier, { firstDay, lastDay, hiredAt: at, lastDayChanges: [] }],
		termsHistory: [
			...(earlier.length > 0 ? entriesBefore(hire, firstDay) : []),
			{ from: firstDay, at, terms: termsFrom(terms, firstDay) },
		],
		undoneBy: null,
		undoneAt: null,
	};
}

export function withLastDay(hire, lastDay, by, now) {
	const stretch = hire.stretches.at(-1);
	if (stretch.lastDay === lastDay) return hire;
	const change = { at: now.toISOString(), by, from: stretch.lastDay, to: lastDay };
	const lastDayChanges = [...stretch.lastDayChanges, change];
	return {
		...hire,
		stretches: [...hire.stretches.slice(0, -1), { ...stretch, lastDay, lastDayChanges }],
	};
}

const areAlike = (a, b) => Object.keys(changedTerms(a, b)).length === 0;

/**
 * With daily or monthly pay, the hourly wage must be worked out again whenever the amount or the
 * hours change.
 */
function changedBy(terms, changes, shop) {
	const changed = { ...terms, ...withPayType(changes, terms) };
	// The wage is worked out without the post's end date, because a hire may run past that date.
	const schedule =
		changed.period === "same_day" ? changed : { ...changed, period: "long", endDate: null };
	return areAlike(changed, terms) ? terms : { ...changed, ...settledPay(schedule, shop) };
}

/**
 * Gives the hire with `changes` made to its terms from the date `from`. They also apply on top of
 * any change already set for a later date. `shop` is `{ fiveOrMoreStaff }`.
 */
export function withTerms(hire, { from, ...changes }, now, shop = {}) {
	const at = now.toISOString();
	const changed = [
		{ from, terms: termsOn(hire, from) },
		...hire.termsHistory.filter((entry) => entry.from > from),
	].map((entry) => ({ from: entry.from, at, terms: changedBy(entry.terms, changes, shop) }));
	if (changed.every((entry) => areAlike(entry.terms, termsOn(hire, entry.from)))) return hire;

	const { firstDay } = hire.stretches.at(-1);
	const termsHistory = [...entriesBefore(hire, from), ...changed].filter(
		(entry, index, all) => entry.from <= firstDay || !areAlike(entry.terms, all[index - 1].terms),
	);
	return { ...hire, termsHistory };
}

/**
 * Undoes a hire. Before any work, its latest stretch is removed. After work has begun, that stretch
 * ends now.
 */
export function undone(hire, by, now) {
	const today = koreanDate(now);
	const { firstDay, lastDay } = hire.stretches.at(-1);
	if (mayCancel(hire, today)) {
		const stretches = hire.stretches.slice(0, -1);
		const termsHistory = stretches.length > 0 ? entriesBefore(hire, firstDay) : hire.termsHistory;
		return { ...hire, stretches, termsHistory, undoneBy: by, undoneAt: now };
	}
	const hasBegunToday = koreanInstant(today, termsOn(hire, today).startTime) <= now;
	const lastBegun = hasBegunToday ? today : addDays(today, -1);
	const latest = hire.lastWorkedDay > lastBegun ? hire.lastWorkedDay : lastBegun;
	const ended = lastDay && lastDay <= latest ? hire : withLastDay(hire, latest, by, now);
	return { ...ended, undoneBy: by, undoneAt: now };
}

/** Says whether work that was done on the terms `before` is sure to pay no less on those `after`. */
export const keepsPay = (before, after) =>
	HOUR_TERMS.every((name) => String(before[name]) === String(after[name])) &&
	["hourlyWage", "payAmount", "perDeliveryFee"].every(
		(name) => (after[name] ?? 0) >= (before[name] ?? 0),
	);
