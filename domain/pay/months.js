// Calendar months are written "YYYY-MM". This file avoids dayjs for speed, since estimates run on
// every keystroke.
import { DAY_MS, daysBetween } from "../time.js";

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
	return new Date(dayAfter - DAY_MS).toISOString().slice(0, 10);
}

/** Gives the earliest of some dates, ignoring any that are null. */
export const earliest = (...dates) => dates.filter(Boolean).sort()[0];

export const latest = (...dates) => dates.sort().at(-1);

export const endOfMonth = (month) => endOfMonths(`${month}-01`, 1);

/** Lists every date from `from` to `to`, including both. */
export const datesFrom = (from, to) =>
	Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
		new Date(Date.parse(from) + index * DAY_MS).toISOString().slice(0, 10),
	);
