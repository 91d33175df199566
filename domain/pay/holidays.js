import { weekdayOf } from "../time.js";
import { expectedHolidays } from "./holidayCalendar.js";
import { datesFrom, monthOf } from "./months.js";
import { RATES } from "./rateTable.js";

/** 노동절 is paid in every shop, by its own Act. */
const LABOUR_DAY = "05-01";

/**
 * Gives the days of a month that would be paid holidays in this job, ignoring how long it lasts.
 */
function holidaysIn(month, job, rates) {
	const [yearName, monthName] = month.split("-");
	const daysOf = (dates) =>
		dates.filter((date) => date.startsWith(monthName)).map((date) => Number(date.slice(3)));
	if (job.exempt.paidHoliday)
		return { days: job.isRider ? [] : daysOf([LABOUR_DAY]), confirmed: true };
	const year = rates.publicHolidays.find(({ from }) => from.startsWith(yearName));
	const dates = year?.value ?? expectedHolidays(Number(yearName));
	return { days: daysOf(dates), confirmed: Boolean(year?.confirmed) };
}

function ordinaryWorkingDays(job, rates) {
	const isHoliday = (date) =>
		holidaysIn(monthOf(date), job, rates).days.includes(Number(date.slice(8)));
	return datesFrom(job.startDate, job.lastDay).filter(
		(date) => job.weekdays.includes(weekdayOf(date)) && !isHoliday(date),
	);
}

/**
 * Gives the `days` of a month ("YYYY-MM") that are paid holidays for a job, and whether that list
 * is `confirmed`. A paid holiday presumes continuing work (대법원 2007다73277), so in a job of
 * under 7 days it must fall between two ordinary working days. The month's other holidays are
 * `unsettled`, which means that the law does not say whether work on them earns the premium.
 */
export function paidHolidaysIn(month, job, rates = RATES) {
	const { days, confirmed } = holidaysIn(month, job, rates);
	if (job.lastsAWeek || days.length === 0) return { days, unsettled: [], confirmed };
	const ordinary = ordinaryWorkingDays(job, rates);
	function isPaid(day) {
		const date = `${month}-${String(day).padStart(2, "0")}`;
		return ordinary[0] < date && date < ordinary.at(-1);
	}
	return { days: days.filter(isPaid), unsettled: days.filter((day) => !isPaid(day)), confirmed };
}

/** Takes the place of `paidHolidaysIn`, to find what a month would pay with no public holiday. */
export const noHolidays = () => ({ days: [], unsettled: [] });
