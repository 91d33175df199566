// This file describes real work day by day, in minutes, before any wage is applied.
import { addDays, weekdayOf } from "../../time.js";
import { sum } from "../arithmetic.js";
import { paidHolidaysIn } from "../holidays.js";
import { datesFrom, latest, monthOf } from "../months.js";
import { splitShift, STANDARD_DAY_MINUTES } from "../shift.js";
import { weeklyHolidayMinutes } from "../weeklyHoliday.js";
import { contractedMinutes, STANDARD_WEEK_MINUTES } from "../workload.js";

function byDate(shifts) {
	const dates = new Map();
	for (const shift of shifts) dates.set(shift.date, [...(dates.get(shift.date) ?? []), shift]);
	return (date) => dates.get(date) ?? [];
}

const minutesIn = (shifts, part) => sum(shifts.map((shift) => splitShift(shift)[part]));

/** Builds a function that says, for any date, what was agreed and what happened. */
function diaryOf(work, rates, holidaysIn) {
	const [workedOn, cancelledOn] = [byDate(work.shifts), byDate(work.cancelledShifts)];
	const excused = new Set(work.excusedDays);
	return (date) => {
		const terms = work.termsOn(date);
		const { job } = terms;
		const [weekday, dayOfMonth] = [weekdayOf(date), Number(date.slice(8))];
		const holidays = holidaysIn(monthOf(date), job, rates);
		const isContracted =
			date >= job.startDate && date <= job.lastDay && job.weekdays.includes(weekday);
		const isPaidHoliday = holidays.days.includes(dayOfMonth);
		const isRestDay = weekday === terms.contract.weeklyHoliday;
		const isHoliday = isPaidHoliday || (isRestDay && !job.exempt.weeklyHoliday);
		const [shifts, cancelled] = [workedOn(date), minutesIn(cancelledOn(date), "paid")];
		const isExcused = excused.has(date) && !isHoliday;
		return {
			date,
			terms,
			isPaidHoliday,
			isHoliday,
			isUnsettled: holidays.unsettled.includes(dayOfMonth),
			isRestDay,
			isExcused,
			isAbsent: isContracted && !(shifts.length > 0 || isHoliday || isExcused || cancelled > 0),
			contracted: isContracted ? contractedMinutes(job.shift, 1) : 0,
			worked: minutesIn(shifts, "paid"),
			night: minutesIn(shifts, "night"),
			deliveries: sum(shifts.map((shift) => shift.deliveries)),
			cancelled,
			weekEnd: addDays(date, (terms.contract.weeklyHoliday - weekday + 7) % 7),
		};
	};
}

/**
 * Starts the running totals of the week that ends on `end`. `moved` is the minutes of days that
 * were moved or agreed off, which may be worked on another day of that week without being overtime.
 */
function newWeek(end, dayOn) {
	const excused = datesFrom(addDays(end, -6), end)
		.map(dayOn)
		.filter((day) => day.isExcused);
	return {
		end,
		ordinary: 0,
		moved: sum(excused.map((day) => Math.max(0, day.contracted - day.worked))),
	};
}

/**
 * Gives a day's minutes `withinContract` and its `overtime`, and adds the day to the totals of its
 * `week`. Overtime is work past 8 hours a day or 40 a week (LSA 56) and, for a part-timer, work
 * past the contracted hours (기간제법 6).
 */
function splitDay(day, week) {
	const standard = Math.min(day.worked, STANDARD_DAY_MINUTES);
	const own = Math.min(standard, day.contracted);
	if (day.isHoliday) return { withinContract: own, overtime: 0 };
	const moved = Math.min(standard - own, week.moved);
	const isPartTime = day.terms.job.weeklyMinutes < STANDARD_WEEK_MINUTES;
	const ordinary = Math.min(
		isPartTime ? own + moved : standard,
		STANDARD_WEEK_MINUTES - week.ordinary,
	);
	week.moved -= moved;
	week.ordinary += ordinary;
	return { withinContract: own + moved, overtime: day.worked - ordinary };
}

/**
 * Gives the dates on which the worker must have attended to earn a weekly holiday on this day, or
 * none if no holiday can fall on it. They are normally the 7 days up to the rest day, all within
 * the job. A worker who starts and leaves in mid-week is still owed a holiday for every 7 days, so
 * on the last day the two part weeks count as one if together they have 7 days.
 */
function weekEndingOn(day, dayOn) {
	const { startDate, lastDay } = day.terms.job;
	const weekStart = addDays(day.weekEnd, -6);
	if (day.date > lastDay || weekStart < startDate) return [];
	if (day.isRestDay) return datesFrom(weekStart, day.date);
	const opening = datesFrom(startDate, dayOn(startDate).weekEnd);
	const both = [...opening, ...datesFrom(weekStart, lastDay)];
	return opening.length < 7 && both.length >= 7 ? both : [];
}

/** The 15-hour test takes the contract's average over the four weeks up to the holiday (LSA 18). */
function averageWeek({ date, terms }, work) {
	const from = latest(addDays(date, -27), terms.job.startDate);
	if (work.termsOn(from) === terms) return terms.job.weeklyMinutes;
	const weeks = datesFrom(from, date).map((day) => work.termsOn(day).job.weeklyMinutes);
	return sum(weeks) / weeks.length;
}

function weeklyHolidayOn(day, dayOn, work) {
	const { job } = day.terms;
	const mayBeDue = !job.isRider && (day.isRestDay || day.date === job.lastDay);
	const week = mayBeDue ? weekEndingOn(day, dayOn) : [];
	if (week.length === 0 || week.some((date) => dayOn(date).isAbsent)) return 0;
	return weeklyHolidayMinutes(averageWeek(day, work), job.weekdays.length);
}

/**
 * Lists each day of some work (from `readWork`) with its `terms`, its minutes and whether the
 * worker `isAbsent`. `holidaysIn` can replace the calendar of paid holidays.
 */
export function daysOfWork(work, rates, holidaysIn = paidHolidaysIn) {
	const [readDay, known] = [diaryOf(work, rates, holidaysIn), new Map()];
	const dayOn = (date) => known.get(date) ?? known.set(date, readDay(date)).get(date);
	const days = [];
	let week;
	for (const day of datesFrom(addDays(work.from, -6), work.to).map(dayOn)) {
		if (week?.end !== day.weekEnd) week = newWeek(day.weekEnd, dayOn);
		const split = splitDay(day, week);
		if (day.date >= work.from)
			days.push({ ...day, ...split, weeklyHoliday: weeklyHolidayOn(day, dayOn, work) });
	}
	return days;
}
