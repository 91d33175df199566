// One person's work in minutes, before any wage or rate applies:
// `{ shifts, paid, unpaid, night, overtime, holiday, weeklyHoliday }`.
import { daysBetween, weekdayOf } from "../time.js";
import { mapValues, weeksToMonth } from "./arithmetic.js";
import { addMonths, monthOf } from "./months.js";
import { holidayMinutes } from "./shift.js";
import { weeklyHolidayMinutes } from "./weeklyHoliday.js";

const STANDARD_WEEK_MINUTES = 40 * 60;

export function countShifts(firstDay, lastDay, weekdays) {
	const [days, first] = [daysBetween(firstDay, lastDay) + 1, weekdayOf(firstDay)];
	return weekdays.reduce(
		(count, day) => count + Math.ceil((days - ((day - first + 7) % 7)) / 7),
		0,
	);
}

/** Hours past 8 a day are overtime, so they are not contracted hours (소정근로시간). */
export const contractedMinutes = (shift, shifts) => (shift.paid - shift.overtime) * shifts;

/** Past 8 hours a day, plus what is left past 40 a week. */
const overtimeIn = (shift, shifts) =>
	shift.overtime * shifts + Math.max(0, contractedMinutes(shift, shifts) - STANDARD_WEEK_MINUTES);

/** An ordinary, whole week of so many shifts. `shift` is from `splitShift`. */
export const weekOfWork = (shift, shifts) => ({
	shifts,
	paid: shift.paid * shifts,
	unpaid: shift.unpaid * shifts,
	night: shift.night * shifts,
	overtime: overtimeIn(shift, shifts),
	holiday: 0,
	weeklyHoliday: weeklyHolidayMinutes(contractedMinutes(shift, shifts), shifts),
});

/** An average month of such weeks, with `holidayShifts` of its shifts on holidays. */
export function monthOfWork(shift, shiftsAWeek, holidayShifts) {
	const week = weekOfWork(shift, shiftsAWeek);
	const month = mapValues(week, weeksToMonth);
	const toWholeHours = (minutes) => Math.round(minutes / 60) * 60;
	// Holiday hours earn no overtime premium on top.
	const displaced = week.overtime - overtimeIn(shift, shiftsAWeek - 1);
	const holidays = Math.min(holidayShifts, month.shifts);
	return {
		...month,
		// The official month of a 40-hour week is 174 + 35 = 209 hours.
		...(week.paid === STANDARD_WEEK_MINUTES &&
			shiftsAWeek === 5 && {
				paid: toWholeHours(month.paid),
				weeklyHoliday: toWholeHours(month.weeklyHoliday),
			}),
		overtime: Math.max(0, month.overtime - displaced * holidays),
		holiday: holidayMinutes(shift) * holidays,
	};
}

/**
 * The work of each calendar month from `startDate` to `lastDay`, as `{ date, work }`, where `date`
 * is its first day within the job. A shift belongs to the day on which it starts. Weeks run from
 * the first day, and only a whole one earns its holiday.
 */
export function workByMonth({ startDate, lastDay, weekdays, shift, holidayShifts }) {
	const week = weekOfWork(shift, weekdays.length);
	const [days, firstWeekday] = [daysBetween(startDate, lastDay) + 1, weekdayOf(startDate)];
	const months = [];
	let [day, ordinaryThisWeek, holidaysTaken] = [0, 0, 0];

	for (let date = startDate; day < days;) {
		const nextDate = `${addMonths(monthOf(date), 1)}-01`;
		const work = mapValues(week, () => 0);
		for (const end = Math.min(days, daysBetween(startDate, nextDate)); day < end; day++) {
			if (day % 7 === 0) ordinaryThisWeek = 0;
			if (day % 7 === 6) work.weeklyHoliday += week.weeklyHoliday;
			if (!weekdays.includes((firstWeekday + day) % 7)) continue;
			work.shifts++;
			work.paid += shift.paid;
			work.unpaid += shift.unpaid;
			work.night += shift.night;
			const monthsBegun = Math.floor((day * 12) / 365) + 1;
			if (holidaysTaken < holidayShifts * monthsBegun) {
				holidaysTaken++;
				work.holiday += holidayMinutes(shift);
			} else {
				work.overtime +=
					overtimeIn(shift, ordinaryThisWeek + 1) - overtimeIn(shift, ordinaryThisWeek);
				ordinaryThisWeek++;
			}
		}
		months.push({ date, work });
		date = nextDate;
	}
	return months;
}
