import { shiftTiming } from "../posts/schedule.js";
import { addDays, weekdayOf } from "../time.js";

/**
 * Gives the day on which someone hired `now` would first come in. That is the earliest working day
 * of the stretch whose shift is not over yet, or `firstDay` if there is no such day.
 */
export function firstShiftDay(terms, { firstDay, lastDay }, now) {
	const isAhead = (date) =>
		date <= (lastDay ?? date) &&
		terms.weekdays.includes(weekdayOf(date)) &&
		!shiftTiming({ ...terms, startDate: date }, now).hasEnded;
	// Eight days are searched, so that a weekly shift which has just ended is found in the next week.
	return Array.from({ length: 8 }, (_, days) => addDays(firstDay, days)).find(isAhead) ?? firstDay;
}
