import { z } from "zod";
import { check, problem } from "../input/check.js";
import { clockTime, optional, wholeNumber, won } from "../input/fields.js";
import { shiftMinutes } from "../posts/schedule.js";
import { minutesOf } from "../time.js";
import { wageFor } from "./arithmetic.js";

/** Past this much work in a day, overtime begins. */
export const STANDARD_DAY_MINUTES = 8 * 60;

/**
 * Night runs from 22:00 to 06:00. These are the three nights that a shift can touch, in minutes
 * from the midnight before it starts.
 */
const NIGHTS = [0, 24, 48].map((midnight) => [(midnight - 2) * 60, (midnight + 6) * 60]);

/** The break that the law asks for so many minutes of work. */
export function breakDueFor(workedMinutes) {
	if (workedMinutes >= STANDARD_DAY_MINUTES) return 60;
	return workedMinutes >= 4 * 60 ? 30 : 0;
}

/** The shortest break, in half hours, that makes a shift of `{ startTime, endTime }` lawful. */
export const leastBreakMinutes = (shift) =>
	[0, 30, 60].find((minutes) => minutes >= breakDueFor(shiftMinutes(shift) - minutes));

const breakOf = (shift) => shift.breakMinutes ?? leastBreakMinutes(shift);

/**
 * Gives the minutes from the start of a shift to its break. A break with no time is placed in the
 * middle.
 */
const breakOffset = (shift) =>
	shift.breakStart
		? shiftMinutes({ startTime: shift.startTime, endTime: shift.breakStart })
		: Math.floor((shiftMinutes(shift) - breakOf(shift)) / 2);

const nightWithin = (from, length) =>
	NIGHTS.reduce(
		(total, [dusk, dawn]) =>
			total + Math.max(0, Math.min(from + length, dawn) - Math.max(from, dusk)),
		0,
	);

/** Splits a shift into `paid` and `unpaid` minutes. `night` and `overtime` count within `paid`. */
export function splitShift(shift) {
	const [start, length] = [minutesOf(shift.startTime), shiftMinutes(shift)];
	const unpaid = breakOf(shift);
	const paid = length - unpaid;
	return {
		paid,
		unpaid,
		night: nightWithin(start, length) - nightWithin(start + breakOffset(shift), unpaid),
		overtime: Math.max(0, paid - STANDARD_DAY_MINUTES),
	};
}

/**
 * Gives the minutes on which the 50% holiday premium is paid. The premium doubles after 8 hours, so
 * those minutes count twice.
 */
export const holidayMinutes = ({ paid, overtime }) => paid + overtime;

export const PREMIUM_PERCENT = 50;

export const premiumFor = (minutes, hourlyWage) =>
	wageFor((minutes * PREMIUM_PERCENT) / 100, hourlyWage);

export const shiftFields = {
	startTime: clockTime,
	endTime: clockTime,
	breakMinutes: optional(wholeNumber(0, 1440)),
	breakStart: optional(clockTime),
	hourlyWage: won(1, 1_000_000),
	fiveOrMoreStaff: z.boolean().default(false),
};

/** Gives a zod issue if a shift's hours are impossible, and otherwise undefined. */
export function shiftProblem(shift) {
	const length = shiftMinutes(shift);
	if (length === 0) {
		return problem(
			"시작 시간과 종료 시간이 같아요.",
			"The shift starts and ends at the same time.",
			"endTime",
		);
	}
	if (breakOf(shift) >= length) {
		return problem(
			`휴게 시간은 근무 시간(${length}분)보다 짧아야 해요.`,
			`The break must be shorter than the shift (${length} minutes).`,
			"breakMinutes",
		);
	}
	if (breakOf(shift) > 0 && breakOffset(shift) + breakOf(shift) > length) {
		return problem(
			"휴게 시간이 근무 시간 안에 들어가지 않아요.",
			"The break does not fit inside the shift.",
			"breakStart",
		);
	}
}

const shiftSchema = z
	.object({ ...shiftFields, holiday: z.boolean().default(false) })
	.superRefine((shift, context) => {
		const issue = shiftProblem(shift);
		if (issue) context.addIssue(issue);
	});

/**
 * Works out one shift's pay. `overtime`, `night` and `holiday` hold only the premiums, on top of
 * `base`. An impossible shift throws InvalidInput.
 */
export function shiftPay(input) {
	const shift = check(shiftSchema, input);
	const minutes = splitShift(shift);
	const premium = (count) => (shift.fiveOrMoreStaff ? premiumFor(count, shift.hourlyWage) : 0);
	const base = wageFor(minutes.paid, shift.hourlyWage);
	const overtime = shift.holiday ? 0 : premium(minutes.overtime);
	const night = premium(minutes.night);
	const holiday = shift.holiday ? premium(holidayMinutes(minutes)) : 0;
	return { base, overtime, night, holiday, total: base + overtime + night + holiday };
}
