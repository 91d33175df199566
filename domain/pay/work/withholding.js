// The income tax on one payslip.
import { sum } from "../arithmetic.js";
import { datesFrom, endOfMonths, monthOf } from "../months.js";
import { restOfMonthlyTax, riderTax, taxOnDays } from "../tax.js";

export const sumOf = (rows, field) => sum(rows.map((row) => row[field]));

/** The part of a payslip's `amount` that falls in a month, by its days' pay. The parts add up to it. */
export function shareInMonth({ to, figures: { days } }, month, amount) {
	const total = sumOf(days, "pay");
	if (total === 0) return monthOf(to) === month ? amount : 0;
	const upTo = (test) => Math.round((amount * sumOf(days.filter(test), "pay")) / total);
	return upTo(({ date }) => monthOf(date) <= month) - upTo(({ date }) => monthOf(date) < month);
}

/** A day labourer's days are taxed one by one, each with an equal share of any pay for no day's work. */
function dayLabourTaxOn(days, pay, date, rates) {
	const worked = days.filter((day) => day.minutes > 0);
	const rest = Math.max(0, pay - sumOf(worked, "pay"));
	const dailyPays = worked.map((day) => ({ dailyPay: day.pay + rest / worked.length, days: 1 }));
	return taxOnDays(dailyPays, date, rates);
}

/** A pay month such as the 25th to the 24th is one month. Any other period follows the calendar. */
function payByMonth({ from, to }, days, pay) {
	if (to === endOfMonths(from, 1)) return [{ month: monthOf(to), pay }];
	return [...new Set(datesFrom(from, to).map(monthOf))]
		.map((month) => ({ month, pay: shareInMonth({ to, figures: { days } }, month, pay) }))
		.filter((share) => share.pay > 0);
}

/** The table is for a whole month's pay, so each payslip withholds what the month's others have not. */
function tableTaxOn(work, days, pay, household) {
	const months = payByMonth(work, days, pay).map((share) => {
		const others = work.taxedBefore.filter(({ month }) => month === share.month);
		const before = { pay: sumOf(others, "pay"), incomeTax: sumOf(others, "incomeTax") };
		return { ...share, before, ...restOfMonthlyTax({ pay: share.pay, ...household }, before) };
	});
	return { months, incomeTax: sumOf(months, "incomeTax"), localTax: sumOf(months, "localTax") };
}

/** `{ kind, incomeTax, localTax, months }`, where `months` holds the working of the table's tax. */
export function withholdingOf(work, { job, pay, days, date }, household, rates) {
	if (job.isRider) return { kind: "rider", months: [], ...riderTax(pay, date, rates) };
	if (job.lastsThreeMonths) return { kind: "table", ...tableTaxOn(work, days, pay, household) };
	return { kind: "dayLabour", months: [], ...dayLabourTaxOn(days, pay, date, rates) };
}
