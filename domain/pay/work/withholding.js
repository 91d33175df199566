// This file works out the income tax on one payslip.
import { sum } from "../arithmetic.js";
import { datesFrom, endOfMonths, monthOf } from "../months.js";
import { restOfMonthlyTax, riderTax, taxOnDays } from "../tax.js";

export const sumOf = (rows, field) => sum(rows.map((row) => row[field]));

/**
 * Gives the share of a payslip's `amount` that falls in one month, in proportion to the pay for its
 * days. The shares of all its months add up to `amount` exactly.
 */
export function shareInMonth({ to, figures: { days } }, month, amount) {
	const total = sumOf(days, "pay");
	if (total === 0) return monthOf(to) === month ? amount : 0;
	const upTo = (test) => Math.round((amount * sumOf(days.filter(test), "pay")) / total);
	return upTo(({ date }) => monthOf(date) <= month) - upTo(({ date }) => monthOf(date) < month);
}

/**
 * A day labourer's days are taxed one by one. Pay that belongs to no worked day, such as an
 * allowance, is spread equally over the days that were worked.
 */
function dayLabourTaxOn(days, pay, date, rates) {
	const worked = days.filter((day) => day.minutes > 0);
	const rest = Math.max(0, pay - sumOf(worked, "pay"));
	const dailyPays = worked.map((day) => ({ dailyPay: day.pay + rest / worked.length, days: 1 }));
	return taxOnDays(dailyPays, date, rates);
}

/**
 * Divides a payslip's pay among tax months. A period of exactly one month, such as the 25th to the
 * 24th, counts as the month in which it ends. Any other period is split by calendar month.
 */
function payByMonth({ from, to }, days, pay) {
	if (to === endOfMonths(from, 1)) return [{ month: monthOf(to), pay }];
	return [...new Set(datesFrom(from, to).map(monthOf))]
		.map((month) => ({ month, pay: shareInMonth({ to, figures: { days } }, month, pay) }))
		.filter((share) => share.pay > 0);
}

/**
 * The table applies to a whole month's pay, so each payslip withholds the month's tax less what the
 * month's other payslips have already withheld.
 */
function tableTaxOn(work, days, pay, household) {
	const months = payByMonth(work, days, pay).map((share) => {
		const others = work.taxedBefore.filter(({ month }) => month === share.month);
		const before = { pay: sumOf(others, "pay"), incomeTax: sumOf(others, "incomeTax") };
		return { ...share, before, ...restOfMonthlyTax({ pay: share.pay, ...household }, before) };
	});
	return { months, incomeTax: sumOf(months, "incomeTax"), localTax: sumOf(months, "localTax") };
}

/**
 * Gives a payslip's tax as `{ kind, incomeTax, localTax, months }`. If the tax comes from the
 * table, `months` shows how it was worked out.
 */
export function withholdingOf(work, { job, pay, days, date }, household, rates) {
	if (job.isRider) return { kind: "rider", months: [], ...riderTax(pay, date, rates) };
	if (job.lastsThreeMonths) return { kind: "table", ...tableTaxOn(work, days, pay, household) };
	return { kind: "dayLabour", months: [], ...dayLabourTaxOn(days, pay, date, rates) };
}
