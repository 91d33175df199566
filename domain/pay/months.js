// Calendar months are written "YYYY-MM". This file avoids dayjs for speed, since estimates run on
// every keystroke.
import { DAY_MS, utcDate } from "../time.js";

export const monthOf = (date) => date.slice(0, 7);

export function addMonths(month, count) {
	const index = Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1 + count;
	return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, "0")}`;
}

/**
 * Gives the last day of a period of `count` months that begins on `date`. One month from 31 January
 * ends on the last day of February.
 */
export function endOfMonths(date, count) {
	const [year, month, day] = date.split("-").map(Number);
	const dayAfter = Math.min(
		Date.UTC(year, month - 1 + count, day),
		Date.UTC(year, month + count, 1),
	);
	return utcDate(dayAfter - DAY_MS);
}

/** Gives the earliest of some dates, ignoring any that are null. */
export const earliest = (...dates) => dates.filter(Boolean).sort()[0];

/** Gives the latest of some dates, ignoring any that are null. */
export const latest = (...dates) => dates.filter(Boolean).sort().at(-1);

export const endOfMonth = (month) => endOfMonths(`${month}-01`, 1);

/** Lists every date from `from` to `to`, including both. */
export function datesFrom(from, to) {
	const [dates, last] = [[], Date.parse(to)];
	for (let day = Date.parse(from); day <= last; day += DAY_MS) dates.push(utcDate(day));
	return dates;
}
