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
