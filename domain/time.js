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
const DATE = "YYYY-MM-DD";

/** Writes an instant (a Date, milliseconds or ISO text) in Korean time, in a dayjs format. */
export const formatKorean = (instant, format) =>
	dayjs.utc(new Date(instant).getTime() + OFFSET_MS).format(format);

export const koreanDate = (instant) => formatKorean(instant, DATE);

/** Gives the minutes since midnight, so that "18:30" becomes 1110. */
export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The Date at which Korean clocks show `date` and `time`. */
export const koreanInstant = (date, time = "00:00") =>
	new Date(Date.parse(date) + minutesOf(time) * MINUTE_MS - OFFSET_MS);

export const isRealDate = (date) =>
	/^(19|2\d)\d\d-\d\d-\d\d$/.test(date) && dayjs.utc(date).format(DATE) === date;

export const addDays = (date, days) => dayjs.utc(date).add(days, "day").format(DATE);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Gives a date's day of the week, where 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();
