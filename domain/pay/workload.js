// This file measures one person's planned work, before any wage or rate is applied. The result is
// `{ shifts, holidayShifts, restShifts, paid, unpaid, night, overtime, holiday, paidHoliday,
// unsettledHoliday, weeklyHoliday }`, in which all but the first three are minutes. `holidayShifts`
// fall on public holidays, and `restShifts` on any other weekly holiday.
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

/**
 * Gives the work in an ordinary full week of this many shifts. `shift` comes from `splitShift`. If
 * seven shifts earn a weekly holiday, one of them falls on it, and is holiday work (LSA 55 and 56).
 */
export function weekOfWork(shift, shifts) {
	const weeklyHoliday = weeklyHolidayMinutes(contractedMinutes(shift, shifts), shifts);
	const restShifts = shifts === 7 && weeklyHoliday > 0 ? 1 : 0;
	return {
		shifts,
		holidayShifts: 0,
		restShifts,
		paid: shift.paid * shifts,
		unpaid: shift.unpaid * shifts,
		night: shift.night * shifts,
		overtime: overtimeIn(shift, shifts - restShifts),
		holiday: holidayMinutes(shift) * restShifts,
		paidHoliday: 0,
		unsettledHoliday: 0,
		weeklyHoliday,
	};
}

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

/** Gives the place of a job's first day in a week that ends with its weekly holiday, from 0 to 6. */
const placeInWeek = ({ startDate, restDay }) => (weekdayOf(startDate) - restDay + 6) % 7;

/**
 * Gives the function that says whether a weekly holiday is paid on a day, counted from 0. There is
 * one for every 7 days of the job. A monthly amount must hold those of its own month, so for monthly
 * pay they are dated as on a payslip: on the weekly holiday, and for two part weeks on the last day.
 */
function weeklyHolidayDays(job) {
	if (!job.monthlyAmount) return (day) => day % 7 === 6;
	const [place, last] = [placeInWeek(job), daysBetween(job.startDate, job.lastDay)];
	const partWeeks = ((7 - place) % 7) + ((last + place + 1) % 7);
	return (day) => (day >= 6 && (day + place) % 7 === 6) || (day === last && partWeeks >= 7);
}

/**
 * Gives the work in each calendar month of a job, or of its days `from` to `to`, as
 * `{ date, work, isCalendarConfirmed }`. `date` is the first of those days in the month. A shift
 * belongs to the day on which it starts, and is assumed to be worked even on a holiday. As in real
 * pay, the 40 hours are counted over weeks that end with the weekly holiday. `holidaysIn` stands in
 * for the calendar of paid holidays.
 */
export function workByMonth(job, rates, options = {}) {
	const { from = job.startDate, to = job.lastDay, holidaysIn = paidHolidaysIn } = options;
	const { startDate, lastDay, weekdays, shift } = job;
	const week = weekOfWork(shift, weekdays.length);
	const [firstWeekday, place] = [weekdayOf(startDate), placeInWeek(job)];
	const paysWeeklyHoliday = weeklyHolidayDays(job);
	const firstWanted = Math.max(0, daysBetween(startDate, from));
	const days = daysBetween(startDate, to < lastDay ? to : lastDay) + 1;
	const months = [];
	// The loop starts at the beginning of the week that holds `from`, since that week's earlier days
	// count toward its 40 hours.
	let [day, ordinaryThisWeek] = [Math.max(0, firstWanted - ((firstWanted + place) % 7)), 0];

	for (let date = day > 0 ? addDays(startDate, day) : startDate; day < days;) {
		const nextDate = day < firstWanted ? earliest(from, nextMonthOf(date)) : nextMonthOf(date);
		const isWanted = day >= firstWanted;
		const holidays = holidaysIn(monthOf(date), job, rates);
		const toDayOfMonth = Number(date.slice(8)) - day;
		const work = mapValues(week, () => 0);
		for (const end = Math.min(days, daysBetween(startDate, nextDate)); day < end; day++) {
			const dayOfWeek = (day + place) % 7;
			if (dayOfWeek === 0) ordinaryThisWeek = 0;
			if (paysWeeklyHoliday(day)) work.weeklyHoliday += week.weeklyHoliday;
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
			} else if (dayOfWeek === 6 && week.restShifts > 0) {
				work.restShifts++;
				work.holiday += holidayMinutes(shift);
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
