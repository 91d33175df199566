// These functions work in Korean time, whatever zone the machine is in. Korea keeps UTC+9 all year,
// so a fixed offset is exact. dayjs's timezone plugin is avoided because it gives wrong answers on
// Hermes.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const OFFSET_MS = 9 * HOUR_MS;

const msOf = (instant) => new Date(instant).getTime();

const twoDigits = (number) => (number < 10 ? `0${number}` : number);

/**
 * Writes the UTC date of some milliseconds since 1970. It avoids dayjs because a month's pay
 * handles hundreds of dates, and writing them with dayjs would take a third of its time.
 */
export function utcDate(ms) {
	const day = new Date(ms);
	return `${day.getUTCFullYear()}-${twoDigits(day.getUTCMonth() + 1)}-${twoDigits(day.getUTCDate())}`;
}

/** Writes an instant (a Date, milliseconds or ISO text) in Korean time, in a dayjs format. */
export const formatKorean = (instant, format) =>
	dayjs.utc(msOf(instant) + OFFSET_MS).format(format);

export const koreanDate = (instant) => utcDate(msOf(instant) + OFFSET_MS);

/** The time that Korean clocks show at an instant, such as "18:30". */
export function koreanTime(instant) {
	const clock = new Date(msOf(instant) + OFFSET_MS);
	return `${twoDigits(clock.getUTCHours())}:${twoDigits(clock.getUTCMinutes())}`;
}

/** Gives the minutes since midnight, so that "18:30" becomes 1110. */
export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The Date at which Korean clocks show `date` and `time`. */
export const koreanInstant = (date, time = "00:00") =>
	new Date(Date.parse(date) + minutesOf(time) * MINUTE_MS - OFFSET_MS);

export const isRealDate = (date) =>
	/^(19|2\d)\d\d-\d\d-\d\d$/.test(date) && utcDate(msOf(date)) === date;

export const addDays = (date, days) => utcDate(msOf(date) + days * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Gives a date's day of the week, where 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();
