import { shiftMinutes } from "../posts/schedule.js";
import { addDays, koreanDate, koreanInstant, MINUTE_MS } from "../time.js";
import { mapValues, sum } from "./arithmetic.js";
import {
	describePost,
	HOLIDAY_ITEMS,
	paidInMonthOf,
	payFor,
	publicHolidayPayIn,
	standingOn,
	totalOf,
	unconfirmedPay,
	unsettledPremiumFor,
} from "./job.js";
import { premiumsOf, unconfirmedPremiums } from "./jobInsurance.js";
import { latest } from "./months.js";
import { joinedOn, workingWeekdays } from "./plan.js";
import { rateOn } from "./rates.js";
import { riderTax, taxOnDays } from "./tax.js";
import { workByMonth } from "./workload.js";

/**
 * Splits the pay into ordinary days and public holidays. A day labourer's days are taxed one by
 * one, and a holiday pays far more than the rest.
 */
function daysOf(work, items) {
	const { shifts, holidayShifts, restShifts } = work;
	const share = (amount, days) => (days > 0 ? Math.round(amount / days) : 0);
	const holidayExtra = sum(HOLIDAY_ITEMS.map((item) => items[item]));
	const publicExtra = publicHolidayPayIn(work, items);
	const usual = share(totalOf(items) - holidayExtra, shifts);
	return [
		{ dailyPay: usual, days: shifts - holidayShifts - restShifts },
		{ dailyPay: usual + share(publicExtra, holidayShifts), days: holidayShifts },
		{ dailyPay: usual + share(holidayExtra - publicExtra, restShifts), days: restShifts },
	];
}

/** What is withheld as tax, or null where that depends on the worker's household. */
function taxOn(job, { date, work, items }, rates) {
	if (job.isRider) return totalOf(riderTax(totalOf(items), date, rates));
	return job.lastsThreeMonths ? null : totalOf(taxOnDays(daysOf(work, items), date, rates));
}

/**
 * The first day on which someone taken on at the instant `now` could work a post: a shift that has
 * ended does not count, and one that runs past midnight still does. It is null if no shift is left.
 */
export function firstDayLeft(post, now) {
	const today = koreanDate(now);
	const isToCome = (date) =>
		koreanInstant(date, post.startTime).getTime() + shiftMinutes(post) * MINUTE_MS > now;
	const soonest = [addDays(today, -1), today, addDays(today, 1)].find(isToCome);
	const startDate = latest(post.startDate, soonest);
	const endDate = post.period === "same_day" ? post.startDate : post.endDate;
	if (endDate && startDate > endDate) return null;
	return workingWeekdays({ ...post, startDate }).length > 0 ? startDate : null;
}

/**
 * Gives the pay that a worker who starts on `firstDay` can expect from a plan, by the same rules as
 * its cost. The `span` is an ordinary "month" or, if less than a month is left, the "whole" job or
 * its one "shift". `deductions.tax` is null if the tax depends on the worker's household.
 */
export function expectedPay(plan, firstDay, rates) {
	const job = describePost(joinedOn(plan, firstDay));
	const periods = job.lastsAMonth
		? [{ date: job.startDate, work: job.month, isCalendarConfirmed: true }]
		: workByMonth(job, rates);

	const slips = periods.map(({ date, work, isCalendarConfirmed }) => {
		const standing = standingOn(job, date, rates);
		const items = payFor(job.lastsAMonth ? job : paidInMonthOf(job, date), work, standing.wage);
		const pay = totalOf(items);
		const premiums = premiumsOf("worker", job, standing, { pay, monthsBilled: 1 }, rates);
		const isTaxUnsure = job.isRider && !rateOn("riderTaxPercent", date, rates).confirmed;
		return {
			work,
			items,
			unsettledPremium: unsettledPremiumFor(job, work, standing.wage),
			deductions: { ...premiums, tax: taxOn(job, { date, work, items }, rates) },
			estimated: [
				...unconfirmedPay(job, items, date, rates),
				...unconfirmedPremiums("worker", job, standing, premiums, rates),
				...(isTaxUnsure ? ["tax"] : []),
				...(isCalendarConfirmed ? [] : HOLIDAY_ITEMS),
			],
		};
	});

	const add = (part) =>
		mapValues(slips[0][part], (first, key) =>
			first === null ? null : sum(slips.map((slip) => slip[part][key])),
		);
	const [items, deductions, work] = [add("items"), add("deductions"), add("work")];
	const shortSpan = work.shifts === 1 ? "shift" : "whole";
	return {
		span: job.lastsAMonth ? "month" : shortSpan,
		items,
		deductions,
		work,
		gross: totalOf(items),
		net: totalOf(items) - totalOf(deductions),
		estimated: [...new Set(slips.flatMap((slip) => slip.estimated))],
		unsettledPremium: sum(slips.map((slip) => slip.unsettledPremium)),
		isRider: job.isRider,
		hasPublicHolidays: !job.exempt.paidHoliday,
		lastDay: job.lastDay,
	};
}
