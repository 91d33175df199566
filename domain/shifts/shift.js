// These functions read one shift. Its moments may be Dates, as in a database row, or text, as in
// the API's record.
import { earliest, latest } from "../pay/months.js";
import { leastBreakMinutes } from "../pay/shift.js";
import { shiftMinutes } from "../posts/schedule.js";
import { addDays, HOUR_MS, koreanDate, koreanInstant, MINUTE_MS, weekdayOf } from "../time.js";

export const SHIFT_STATUSES = ["scheduled", "confirmed", "working", "done", "cancelled", "no_show"];

export const CLOCK_RADIUS_M = 200;
export const CLOCK_CODE_DIGITS = 6;

const CLOCK_IN_LEAD_MS = HOUR_MS;
export const CLOCK_OUT_GRACE_MS = 6 * HOUR_MS;
const LONGEST_WORK_MS = 24 * HOUR_MS;
const CLASH_DAYS = 35;
const ASKING_TIME = "18:00";
const WARNING_LEAD_MS = 3 * HOUR_MS;
const TIME_TO_ANSWER_MS = 30 * MINUTE_MS;

const ms = (moment) => new Date(moment).getTime();

export const wholeMinute = (moment) => new Date(Math.floor(ms(moment) / MINUTE_MS) * MINUTE_MS);

/** The planned columns of a shift on `date`. A break that is not given is the least lawful one. */
export function hoursOn(date, { startTime, endTime, breakMinutes }) {
	const startsAt = koreanInstant(date, startTime);
	return {
		date,
		startTime,
		endTime,
		breakMinutes: breakMinutes ?? leastBreakMinutes({ startTime, endTime }),
		startsAt,
		endsAt: new Date(ms(startsAt) + shiftMinutes({ startTime, endTime }) * MINUTE_MS),
	};
}

export const haveSameHours = (a, b) =>
	["date", "startTime", "endTime", "breakMinutes"].every((field) => a[field] === b[field]);

/** Whether the worker is still expected: nothing has been clocked, cancelled or marked. */
export const isExpected = ({ status }) => status === "scheduled" || status === "confirmed";

export const hasBegun = (shift, now) => ms(shift.startsAt) <= ms(now);

export const isOver = (shift, now) => ms(shift.endsAt) <= ms(now);

export const clockInOpensAt = (shift) => new Date(ms(shift.startsAt) - CLOCK_IN_LEAD_MS);

/**
 * After this moment a missing clock-out counts as forgotten, and both sides must agree the hours.
 */
const clockOutClosesAt = (shift) =>
	Math.min(ms(shift.endsAt) + CLOCK_OUT_GRACE_MS, ms(shift.clockIn) + LONGEST_WORK_MS);

/**
 * Gives the stage of a shift at `now`. It is the shift's status, with three additions: `late` if
 * the shift has begun or the worker reported a delay, `unclocked` if it ended with no clock-in, and
 * `unfinished` if the clock-out was forgotten.
 */
export function stageOf(shift, now) {
	if (shift.status === "working")
		return ms(now) < clockOutClosesAt(shift) ? "working" : "unfinished";
	if (!isExpected(shift)) return shift.status;
	if (isOver(shift, now)) return "unclocked";
	return hasBegun(shift, now) || shift.lateMinutes ? "late" : shift.status;
}

/** Whether the worker called off, or did not come to, a shift that the shop had not cancelled. */
export const isMissed = ({ status, cancelledBy }) =>
	status === "no_show" || cancelledBy === "worker";

/** Whether the shop is still short of someone for this shift. */
export const isGap = (shift, now) =>
	isMissed(shift) && !isOver(shift, now) && !shift.cover?.isFilled;

/**
 * Gives two moments. `askAt` is when to ask the worker to confirm: the evening before, or now if
 * that has passed. `warnAt` is when to tell the owner that no answer came. Each is null if it would
 * be too late to help.
 */
export function remindersOf(shift, now) {
	const askAt = Math.max(ms(koreanInstant(addDays(shift.date, -1), ASKING_TIME)), ms(now));
	const warnAt = Math.max(ms(shift.startsAt) - WARNING_LEAD_MS, askAt + TIME_TO_ANSWER_MS);
	return {
		askAt: isOver(shift, now) ? null : new Date(askAt),
		warnAt: hasBegun(shift, warnAt) ? null : new Date(warnAt),
	};
}

const overlap = (a, b) => ms(a.startsAt) < ms(b.endsAt) && ms(b.startsAt) < ms(a.endsAt);

function worksOn({ period, startDate, endDate, weekdays }, date) {
	if (period === "same_day") return date === startDate;
	return date >= startDate && date <= (endDate ?? date) && weekdays.includes(weekdayOf(date));
}

/**
 * Gives the range of dates in which a worker's shifts are checked for clashes with a post. It
 * covers up to five weeks of the post from `today`, plus a day either side for overnight shifts.
 */
export function datesToCompare({ period, startDate, endDate }, today) {
	const first = latest(startDate, today);
	const last = period === "same_day" ? first : earliest(endDate, addDays(first, CLASH_DAYS));
	return { from: addDays(first, -1), to: addDays(latest(first, last), 1) };
}

/** Gives those of a worker's shifts that would overlap a post's hours. */
export const clashesWith = (post, shifts) =>
	shifts.filter((shift) =>
		[addDays(shift.date, -1), shift.date, koreanDate(shift.endsAt)].some(
			(date) => worksOn(post, date) && overlap(shift, hoursOn(date, post)),
		),
	);
