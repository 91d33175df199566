import { RATES } from "./rateTable.js";

/** 노동절 is paid in every shop, by its own Act. */
const LABOUR_DAY = "05-01";

/** For a year that the table lacks: those that keep their date. Lunar and substitute days are missed. */
const FIXED_DATES = "01-01 03-01 05-01 05-05 06-06 07-17 08-15 10-03 10-09 12-25".split(" ");

/**
 * The days of a month ("YYYY-MM") that are paid holidays for a job, and whether that list is
 * `confirmed`.
 */
export function paidHolidaysIn(month, job, rates = RATES) {
	const [yearName, monthName] = month.split("-");
	const daysOf = (dates) =>
		dates.filter((date) => date.startsWith(monthName)).map((date) => Number(date.slice(3)));
	if (job.exempt.paidHoliday)
		return { days: job.isRider || job.isOneDay ? [] : daysOf([LABOUR_DAY]), confirmed: true };
	const year = rates.publicHolidays.find(({ from }) => from.startsWith(yearName));
	return { days: daysOf(year?.value ?? FIXED_DATES), confirmed: Boolean(year?.confirmed) };
}
