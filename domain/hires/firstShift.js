import { shiftTiming } from "../posts/schedule.js";
import { addDays, weekdayOf } from "../time.js";

/**
 * The day on which someone hired `now` would first come in: the stretch's earliest working day
 * whose shift is not already over. If it has none, its first day stands.
 */
export function firstShiftDay(terms, { firstDay, lastDay }, now) {
	const isAhead = (date) =>
		date <= (lastDay ?? date) &&
		terms.weekdays.includes(weekdayOf(date)) &&
		!shiftTiming({ ...terms, startDate: date }, now).hasEnded;
	// Eight days, so that a weekly shift which has just ended is found again.
	return Array.from({ length: 8 }, (_, days) => addDays(firstDay, days)).find(isAhead) ?? firstDay;
}
