import {
	addDays,
	DAY_MS,
	daysBetween,
	koreanInstant,
	koreanTime,
	MINUTE_MS,
	minutesOf,
	weekdayOf,
	WEEKDAYS,
} from "../time.js";

export const PERIODS = ["long", "short", "same_day"];

export const OPEN_ENDED_DAYS = 30;
const DAY_MINUTES = 24 * 60;

/** Gives a shift's length in minutes. An `endTime` before the `startTime` means the next day. */
export const shiftMinutes = ({ startTime, endTime }) =>
	(minutesOf(endTime) - minutesOf(startTime) + DAY_MINUTES) % DAY_MINUTES;

export const isOneDay = ({ period, startDate, endDate }) =>
	period === "same_day" || startDate === endDate;

const shiftEnd = (post, date) =>
	koreanInstant(date, post.startTime).getTime() + shiftMinutes(post) * MINUTE_MS;

/** The Date at which a post closes by itself. */
export function closingTime(post, publishedAt) {
	if (post.period === "same_day") return new Date(shiftEnd(post, post.startDate));
	if (!post.endDate) return new Date(new Date(publishedAt).getTime() + OPEN_ENDED_DAYS * DAY_MS);
	const dayEnd = koreanInstant(addDays(post.endDate, 1)).getTime();
	return new Date(Math.max(dayEnd, shiftEnd(post, post.endDate)));
}

/** The weekdays that a post's dates cover. */
export function coveredWeekdays({ period, startDate, endDate }) {
	if (period === "same_day") return [weekdayOf(startDate)];
	const span = endDate ? daysBetween(startDate, endDate) : Infinity;
	return WEEKDAYS.filter((day) => (day - weekdayOf(startDate) + 7) % 7 <= span);
}

/**
 * A post that is past its closing time counts as closed at once, even before a timer stores that.
 */
export const postStatusAt = (post, now) =>
	post.status === "open" && new Date(post.closesAt) <= now ? "closed" : post.status;

/**
 * Says how `now` relates to a same-day shift. `minutesToStart` is negative once the shift has
 * begun. If the time of day is within the shift's hours, `startNow` is a start time for cover that
 * is needed at once. So at 00:30 it is set for an 18:00 to 02:00 shift, even though today's one is
 * still far off.
 */
export function shiftTiming(shift, now) {
	const clock = koreanTime(now);
	const roundedDown = `${clock.slice(0, 4)}0`;
	const elapsed = shiftMinutes({ startTime: shift.startTime, endTime: clock });
	const isWithinHours = elapsed >= 10 && elapsed < shiftMinutes(shift);
	return {
		minutesToStart: Math.ceil((koreanInstant(shift.startDate, shift.startTime) - now) / MINUTE_MS),
		hasEnded: shiftEnd(shift, shift.startDate) <= now,
		startNow: isWithinHours ? roundedDown : null,
	};
}

/** Whether any of the shift falls between 22:00 and 06:00, when minors may not work. */
export function touchesNight(shift) {
	const start = minutesOf(shift.startTime);
	return start < minutesOf("06:00") || start + shiftMinutes(shift) > minutesOf("22:00");
}
