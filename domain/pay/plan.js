import { z } from "zod";
import { problem } from "../input/check.js";
import { calendarDate, optional, weekdaySet, wholeNumber } from "../input/fields.js";
import { coveredWeekdays, PERIODS } from "../posts/schedule.js";
import { CATEGORIES, SPECIALTIES } from "../trade/catalogue.js";
import { addDays } from "../time.js";
import { endOfMonths } from "./months.js";
import { shiftFields, shiftProblem } from "./shift.js";

const MOST_MONTHS_COSTED = 60;

/**
 * Gives the last day that an estimate covers. With no end date, it covers a long job's first year
 * or a short job's first 30 days. It never covers more than five years.
 */
export function lastDayOf({ period, startDate, endDate }) {
	if (period === "same_day") return startDate;
	if (!endDate) return period === "long" ? endOfMonths(startDate, 12) : addDays(startDate, 29);
	const horizon = endOfMonths(startDate, MOST_MONTHS_COSTED);
	return endDate < horizon ? endDate : horizon;
}

/**
 * Gives the chosen weekdays that occur between a plan's dates, or all that occur if none were
 * chosen.
 */
export function workingWeekdays(plan) {
	const covered = coveredWeekdays(plan);
	const isChosen = plan.weekdays && plan.period !== "same_day";
	return isChosen ? covered.filter((day) => plan.weekdays.includes(day)) : covered;
}

/**
 * The plan for someone who is hired on `date`. The worker starts on that date if the work is
 * already under way, and otherwise on the plan's first day.
 */
export function joinedOn(plan, date) {
	const isUnderWay =
		plan.period !== "same_day" && date > plan.startDate && date <= (plan.endDate ?? date);
	return isUnderWay ? { ...plan, startDate: date } : plan;
}

function datesProblem(plan) {
	if (plan.period !== "same_day" && plan.endDate && plan.endDate < plan.startDate)
		return problem(
			"종료일이 시작일보다 빨라요.",
			"The end date is before the start date.",
			"endDate",
		);
	if (workingWeekdays(plan).length > 0) return undefined;
	return plan.weekdays.length === 0
		? problem(
				"일하는 요일을 하나 이상 골라 주세요.",
				"Choose at least one working day.",
				"weekdays",
			)
		: problem(
				"고른 요일이 근무 기간 안에 하루도 없어요.",
				"None of these days falls between the dates.",
				"weekdays",
			);
}

/**
 * A plan holds everything that a hire's cost depends on. A post is also a valid plan, once its
 * shop's `fiveOrMoreStaff` is added.
 */
export const planSchema = z
	.object({
		category: optional(z.enum(CATEGORIES)),
		specialty: optional(z.enum(SPECIALTIES)),
		period: z.enum(PERIODS),
		startDate: calendarDate,
		endDate: optional(calendarDate),
		weekdays: optional(weekdaySet()),
		...shiftFields,
		payType: z.string().optional(),
		payAmount: z
			.number()
			.nullish()
			.describe("The daily or monthly amount that `hourlyWage` came from"),
		headcount: wholeNumber(1, 100).default(1),
	})
	.superRefine(
		(plan, context) => {
			for (const issue of [shiftProblem(plan), datesProblem(plan)])
				if (issue) context.addIssue(issue);
		},
		{ when: ({ issues }) => issues.length === 0 },
	);

/**
 * Moves a plan whose first day has passed so that it starts today. Its end date is dropped if that
 * would leave it no shift.
 */
export function planFromToday(plan, today) {
	if (plan.startDate >= today) return plan;
	const moved = { ...plan, startDate: today };
	const isOver = plan.endDate && (plan.endDate < today || workingWeekdays(moved).length === 0);
	return isOver ? { ...moved, endDate: null } : moved;
}

/**
 * Gives the fields of a post that a plan fills in. A same-day post must be for today, so a one-day
 * plan for a later date becomes a short post.
 */
export function postFieldsOf(plan, today) {
	const { breakStart, fiveOrMoreStaff, ...fields } = planFromToday(plan, today);
	if (fields.period !== "same_day") return fields;
	if (fields.startDate === today) return { ...fields, endDate: null, weekdays: null };
	return { ...fields, period: "short", endDate: fields.startDate, weekdays: null };
}
