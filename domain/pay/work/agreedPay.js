// This file handles daily and monthly pay. The hours are first paid at the hourly wage, like any
// others. The difference from the agreed amount is then shared equally among the agreed shifts.
import { addDays, weekdayOf } from "../../time.js";
import { sum } from "../arithmetic.js";
import { noHolidays } from "../holidays.js";
import { datesFrom, endOfMonth, monthOf } from "../months.js";
import { contractedMinutes } from "../workload.js";
import { daysOfWork } from "./days.js";
import { isQuoted, withDatedTerms } from "./input.js";
import { amountOfDay } from "./parts.js";

/**
 * Gives the days `from` to `to` as they would be if the job had no start or end, and the agreed
 * shift were worked on each of `dates`.
 */
function plannedDays(terms, { from, to }, dates) {
	const contract = { ...terms.contract, firstDay: addDays(from, -7), lastDay: null };
	const shifts = dates.map((date) => ({ ...contract.shift, date, deliveries: 0 }));
	const work = { ...terms, contract, from, to, shifts };
	const asPlanned = withDatedTerms({ ...work, changes: [], excusedDays: [], cancelledShifts: [] });
	return daysOfWork(asPlanned, undefined, noHolidays);
}

function dailyShare(terms, date) {
	// The day is priced as an ordinary one: an agreed working day, with the weekly holiday after it.
	const week = { weekdays: [weekdayOf(date)], weeklyHoliday: (weekdayOf(date) + 1) % 7 };
	const oneDay = { ...terms, contract: { ...terms.contract, ...week } };
	return terms.payAmount - amountOfDay(plannedDays(oneDay, { from: date, to: date }, [date])[0]);
}

/**
 * Gives one shift's share of the difference between the monthly amount and the month's pay by the
 * hour. In a month with many shifts the share is negative, and then it is not taken from a worker
 * who was employed for only part of that month.
 */
function monthlyShare(terms, date) {
	const month = { from: `${monthOf(date)}-01`, to: endOfMonth(monthOf(date)) };
	const dates = datesFrom(addDays(month.from, -6), month.to).filter((day) =>
		terms.contract.weekdays.includes(weekdayOf(day)),
	);
	const days = plannedDays(terms, month, dates);
	const shifts = days.filter((day) => day.worked > 0).length;
	const share = (terms.payAmount - sum(days.map(amountOfDay))) / shifts;
	const isWholeMonth = terms.job.startDate <= month.from && terms.job.lastDay >= month.to;
	return isWholeMonth ? share : Math.max(0, share);
}

/** What each of `days` earns toward a daily or monthly amount, in won, unrounded. */
export function agreedShares(days) {
	let last;
	return days.map((day) => {
		const { terms, date } = day;
		const agreed = day.isPaidHoliday ? day.contracted : day.withinContract;
		if (!isQuoted(terms) || agreed === 0) return 0;
		if (last?.terms !== terms || last.month !== monthOf(date)) {
			const share = (terms.payType === "daily" ? dailyShare : monthlyShare)(terms, date);
			last = { terms, month: monthOf(date), share };
		}
		return (last.share * agreed) / contractedMinutes(terms.job.shift, 1);
	});
}
