// This file measures one person's planned work, before any wage or rate is applied. The result is
// `{ shifts, holidayShifts, paid, unpaid, night, overtime, holiday, paidHoliday, unsettledHoliday,
// weeklyHoliday }`, in which all but the first two are minutes.
import { addDays, daysBetween, weekdayOf } from "../time.js";
import { mapValues, weeksToMonth } from "./arithmetic.js";
import { paidHolidaysIn } from "./holidays.js";
import { addMonths, earliest, monthOf } from "./months.js";
import { holidayMinutes } from "./shift.js";
import { weeklyHolidayMinutes } from "./weeklyHoliday.js";

export const STANDARD_WEEK_MINUTES = 40 * 60;

/** Hours past 8 a day are overtime, so they are not contracted hours (소정근로시간). */
export const contractedMinutes = (shift, shifts) => (shift.paid - shift.overtime) * shifts;

/** Overtime is the work past 8 hours a day, plus any of the remaining work past 40 hours a week. */
const overtimeIn = (shift, shifts) =>
	shift.overtime * shifts + Math.max(0, contractedMinutes(shift, shifts) - STANDARD_WEEK_MINUTES);

/** Gives the work in an ordinary full week of this many shifts. `shift` comes from `splitShift`. */
export const weekOfWork = (shift, shifts) => ({
	shifts,
	holidayShifts: 0,
	paid: shift.paid * shifts,
	unpaid: shift.unpaid * shifts,
	night: shift.night * shifts,
	overtime: overtimeIn(shift, shifts),
	holiday: 0,
	paidHoliday: 0,
	unsettledHoliday: 0,
	weeklyHoliday: weeklyHolidayMinutes(contractedMinutes(shift, shifts), shifts),
});

/**
 * Gives the work in an average month. For a five-day, 40-hour week it is rounded to the official
 * figure of 174 + 35 = 209 hours.
 */
export function monthOfWork(shift, shiftsAWeek) {
	const week = weekOfWork(shift, shiftsAWeek);
	const month = mapValues(week, weeksToMonth);
	if (week.paid !== STANDARD_WEEK_MINUTES || shiftsAWeek !== 5) return month;
	const toWholeHours = (minutes) => Math.round(minutes / 60) * 60;
	return {
		...month,
		paid: toWholeHours(month.paid),
		weeklyHoliday: toWholeHours(month.weeklyHoliday),
	};
}

const nextMonthOf = (date) => `${addMonths(monthOf(date), 1)}-01`;

/**
 * Gives the work in each calendar month of a job, or of its days `from` to `to`, as
 * `{ date, work, isCalendarConfirmed }`. `date` is the first of those days in the month. A shift
 * belongs to the day on which it starts, and is assumed to be worked even on a holiday. Weeks are
 * counted from the job's first day, and only a complete week earns its weekly holiday.
 */
export function workByMonth(job, rates, { from = job.startDate, to = job.lastDay } = {}) {
	const { startDate, lastDay, weekdays, shift } = job;
	const week = weekOfWork(shift, weekdays.length);
	const firstWeekday = weekdayOf(startDate);
	const firstWanted = Math.max(0, daysBetween(startDate, from));
	const days = daysBetween(startDate, to < lastDay ? to : lastDay) + 1;
	const months = [];
	// The loop starts at the beginning of the week that holds `from`, since that week's earlier days
	// count toward its 40 hours.
	let [day, ordinaryThisWeek] = [firstWanted - (firstWanted % 7), 0];

	for (let date = day > 0 ? addDays(startDate, day) : startDate; day < days;) {
		const nextDate = day < firstWanted ? earliest(from, nextMonthOf(date)) : nextMonthOf(date);
		const isWanted = day >= firstWanted;
		const holidays = paidHolidaysIn(monthOf(date), job, rates);
		const toDayOfMonth = Number(date.slice(8)) - day;
		const work = mapValues(week, () => 0);
		for (const end = Math.min(days, daysBetween(startDate, nextDate)); day < end; day++) {
			if (day % 7 === 0) ordinaryThisWeek = 0;
			if (day % 7 === 6) work.weeklyHoliday += week.weeklyHoliday;
			if (!weekdays.includes((firstWeekday + day) % 7)) continue;
			work.shifts++;
			work.paid += shift.paid;
			work.unpaid += shift.unpaid;
			work.night += shift.night;
			if (holidays.days.includes(day + toDayOfMonth)) {
				work.holidayShifts++;
				// Holiday hours earn no overtime premium on top.
				work.holiday += holidayMinutes(shift);
				work.paidHoliday += contractedMinutes(shift, 1);
			} else {
				work.overtime +=
					overtimeIn(shift, ordinaryThisWeek + 1) - overtimeIn(shift, ordinaryThisWeek);
				ordinaryThisWeek++;
				if (holidays.unsettled.includes(day + toDayOfMonth)) work.unsettledHoliday += shift.paid;
			}
		}
		if (isWanted) months.push({ date, work, isCalendarConfirmed: holidays.confirmed });
		date = nextDate;
	}
	return months;
}
