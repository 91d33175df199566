import { wageFor } from "./arithmetic.js";
import { STANDARD_DAY_MINUTES } from "./shift.js";

/** Weekly holiday pay and severance are owed from this many contracted minutes a week. */
export const FIFTEEN_HOURS = 15 * 60;

/**
 * Gives the minutes of paid holiday that a week earns. A week of fewer than 5 working days is still
 * divided by 5 (대법원 2022다291153).
 */
export const weeklyHolidayMinutes = (weeklyMinutes, daysPerWeek) =>
	weeklyMinutes < FIFTEEN_HOURS
		? 0
		: Math.min(STANDARD_DAY_MINUTES, weeklyMinutes / Math.max(5, daysPerWeek));

/** Gives the weekly holiday pay (주휴수당) for one week, in won. A missed day forfeits it. */
export const weeklyHolidayPay = ({
	weeklyHours,
	daysPerWeek,
	hourlyWage,
	fullAttendance = true,
}) =>
	fullAttendance ? wageFor(weeklyHolidayMinutes(weeklyHours * 60, daysPerWeek), hourlyWage) : 0;

/**
 * Picks the weekly holiday for a worker with these weekdays. It is Sunday or, if the worker works
 * on Sundays, the last free day before it.
 */
export const usualWeeklyHoliday = (weekdays) =>
	[0, 6, 5, 4, 3, 2, 1].find((day) => !weekdays.includes(day)) ?? 0;

/** The weekly holiday must be a free day, unless the schedule has none. */
export const mayRestOn = (day, weekdays) => weekdays.length === 7 || !weekdays.includes(day);
