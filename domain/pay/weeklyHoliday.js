import { wageFor } from "./arithmetic.js";
import { STANDARD_DAY_MINUTES } from "./shift.js";

/** From this many contracted minutes a week come weekly holiday pay and severance. */
export const FIFTEEN_HOURS = 15 * 60;

/** The paid holiday that a week earns. Fewer than 5 working days count as 5 (대법원 2022다291153). */
export const weeklyHolidayMinutes = (weeklyMinutes, daysPerWeek) =>
	weeklyMinutes < FIFTEEN_HOURS
		? 0
		: Math.min(STANDARD_DAY_MINUTES, weeklyMinutes / Math.max(5, daysPerWeek));

/** 주휴수당, in won a week. A missed day forfeits it. */
export const weeklyHolidayPay = ({
	weeklyHours,
	daysPerWeek,
	hourlyWage,
	fullAttendance = true,
}) =>
	fullAttendance ? wageFor(weeklyHolidayMinutes(weeklyHours * 60, daysPerWeek), hourlyWage) : 0;
