// The public holidays of a year that the rate table does not list, worked out by the rules of
// 관공서의 공휴일에 관한 규정 제2조 and 제3조. Election days and one-off holidays cannot be foreseen.
import KoreanLunarCalendar from "korean-lunar-calendar";
import { addDays, weekdayOf } from "../time.js";

const [SUNDAY, SATURDAY] = [0, 6];
const WEEKEND = [SATURDAY, SUNDAY];

const NEVER_SUBSTITUTED = ["01-01", "06-06"];
const SUBSTITUTED = "03-01 05-01 05-05 07-17 08-15 10-03 10-09 12-25".split(" ");

/**
 * Gives the dates at some `offsets` from a lunar date. The library's tables end with 2050, so later
 * years give no dates.
 */
function aroundLunarDate(year, month, day, offsets) {
	const calendar = new KoreanLunarCalendar();
	if (!calendar.setLunarDate(year, month, day, false)) return [];
	const solar = calendar.getSolarCalendar();
	const date = new Date(Date.UTC(solar.year, solar.month - 1, solar.day)).toISOString();
	return offsets.map((offset) => addDays(date.slice(0, 10), offset));
}

/**
 * Lists each holiday's `date`. If that falls on a weekday in `lostOn`, a substitute day is given.
 */
function holidaysBeforeSubstitutes(year) {
	const group = (dates, lostOn) => dates.map((date) => ({ date, lostOn }));
	const inYear = (days) => days.map((day) => `${year}-${day}`);
	return [
		...group(inYear(NEVER_SUBSTITUTED), []),
		...group(inYear(SUBSTITUTED), WEEKEND),
		...group(aroundLunarDate(year, 4, 8, [0]), WEEKEND),
		...group(aroundLunarDate(year, 1, 1, [-1, 0, 1]), [SUNDAY]),
		...group(aroundLunarDate(year, 8, 15, [-1, 0, 1]), [SUNDAY]),
	];
}

function workOut(year) {
	const holidays = holidaysBeforeSubstitutes(year);
	const dates = new Set(holidays.map(({ date }) => date));
	const isFree = (date) => !dates.has(date) && !WEEKEND.includes(weekdayOf(date));
	for (const [index, { date, lostOn }] of holidays.entries()) {
		const isShared = holidays.findIndex((other) => other.date === date) < index;
		const isLost = WEEKEND.includes(weekdayOf(date)) ? lostOn.includes(weekdayOf(date)) : isShared;
		if (!isLost) continue;
		let substitute = date;
		while (!isFree(substitute)) substitute = addDays(substitute, 1);
		dates.add(substitute);
	}
	return [...dates].sort().map((date) => date.slice(5));
}

// Each year is cached, since estimates ask for it on every keystroke.
const years = new Map();

/** A year's public holidays as "MM-DD", in order. */
export function expectedHolidays(year) {
	if (!years.has(year)) years.set(year, workOut(year));
	return years.get(year);
}
