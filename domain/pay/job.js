// These functions say what one person's job pays, and which legal duties it brings. In the pay
// rules a "job" is a spell of employment, and never the post that advertises it.
import { addDays, daysBetween } from "../time.js";
import { sum, wageFor, weeksToMonth } from "./arithmetic.js";
import { noHolidays } from "./holidays.js";
import { insurancePremiums } from "./insurance.js";
import { endOfMonth, endOfMonths, monthOf } from "./months.js";
import { lastDayOf, workingWeekdays } from "./plan.js";
import { rateOn } from "./rates.js";
import { premiumFor, splitShift } from "./shift.js";
import { FIFTEEN_HOURS, usualWeeklyHoliday } from "./weeklyHoliday.js";
import { contractedMinutes, monthOfWork, weekOfWork, workByMonth } from "./workload.js";

export const SIXTY_HOURS = 60 * 60;

export const HOLIDAY_ITEMS = ["holiday", "paidHoliday"];

export const PAY_ITEMS = ["base", "weeklyHoliday", "night", "overtime", ...HOLIDAY_ITEMS];

/** Why each part of pay does not apply to a job, or false if it does. */
function payExemptions({ isRider, fiveOrMoreStaff, lastsAWeek, weeklyMinutes }) {
	const rider = isRider && "rider";
	const premium = rider || (!fiveOrMoreStaff && "underFiveStaff");
	const fewHours = weeklyMinutes < FIFTEEN_HOURS && "under15Hours";
	return {
		weeklyHoliday: rider || (!lastsAWeek && "underAWeek") || fewHours,
		night: premium,
		overtime: premium,
		holiday: premium,
		paidHoliday: rider || ((premium || fewHours) && "noPublicHolidays"),
	};
}

export const isAgencyRider = ({ specialty }) => specialty === "agency_rider";

/**
 * Derives the facts of a job that every calculation starts from. Its `shift` is in minutes, as
 * `splitShift` gives it.
 */
export function describeJob(facts) {
	const { startDate, lastDay, shift, weekdays } = facts;
	const lasts = (months) => lastDay >= endOfMonths(startDate, months);
	const job = {
		startDate,
		hourlyWage: facts.hourlyWage,
		headcount: facts.headcount,
		fiveOrMoreStaff: facts.fiveOrMoreStaff,
		isRider: facts.isRider,
		shift,
		weekdays,
		lastDay,
		month: monthOfWork(shift, weekdays.length),
		weeklyMinutes: contractedMinutes(shift, weekdays.length),
		lastsAWeek: daysBetween(startDate, lastDay) >= 6,
		lastsAMonth: lasts(1),
		lastsThreeMonths: lasts(3),
		lastsAYear: lasts(12),
	};
	return Object.assign(job, { exempt: payExemptions(job) });
}

/**
 * Gives the work that a daily or a monthly amount pays for. A daily amount covers one shift with
 * its night and overtime premiums, and weekly holiday pay comes on top. A monthly amount covers an
 * average month, including weekly holiday pay (최저임금법 시행령 제5조).
 */
export const WORK_PAID_BY = {
	daily: (job) => weekOfWork(job.shift, 1),
	monthly: (job) => job.month,
};

/**
 * A whole hourly wage falls a few won short of the daily or monthly amount that it came from. This
 * gives the shortfall for each paid minute, so that an estimate adds up to the amount that was
 * quoted.
 */
function leftOverOf(job, { payType, payAmount }) {
	const work = payAmount && WORK_PAID_BY[payType]?.(job);
	if (!work) return 0;
	return Math.max(0, payAmount - totalOf(payFor(job, work, job.hourlyWage))) / work.paid;
}

export function describePost(plan) {
	const job = describeJob({
		...plan,
		shift: splitShift(plan),
		weekdays: workingWeekdays(plan),
		lastDay: lastDayOf(plan),
		isRider: isAgencyRider(plan),
	});
	return Object.assign(job, {
		leftOver: leftOverOf(job, plan),
		restDay: usualWeeklyHoliday(plan.weekdays ?? job.weekdays),
		monthlyAmount: plan.payType === "monthly" && job.lastsAWeek ? plan.payAmount : null,
	});
}

/**
 * Gives a job as it is paid in the calendar month of `date`. A monthly amount is the same in long
 * and short months, so what is left over differs. In a long month that is negative, and a worker who
 * is employed for only part of the month does not bear it.
 */
export function paidInMonthOf(job, date) {
	if (!job.monthlyAmount) return job;
	const [from, to] = [`${monthOf(date)}-01`, endOfMonth(monthOf(date))];
	const endless = { ...job, startDate: addDays(from, -7), lastDay: addDays(to, 1), leftOver: 0 };
	const [{ work }] = workByMonth(endless, undefined, { from, to, holidaysIn: noHolidays });
	const leftOver = (job.monthlyAmount - totalOf(payFor(endless, work, job.hourlyWage))) / work.paid;
	const isWholeMonth = job.startDate <= from && job.lastDay >= to;
	return { ...job, leftOver: isWholeMonth ? leftOver : Math.max(0, leftOver) };
}

/** Gives the part of some work's pay `items` that is due to public holidays. */
export function publicHolidayPayIn({ holidayShifts, restShifts }, { holiday, paidHoliday }) {
	if (holidayShifts === 0) return 0;
	return paidHoliday + Math.round((holiday * holidayShifts) / (holidayShifts + restShifts));
}

/** Gives the hourly wage on a date. It rises with the minimum wage, except for an agency rider. */
export const wageOn = (job, date, rates) =>
	job.isRider
		? job.hourlyWage
		: Math.max(job.hourlyWage, rateOn("minimumHourlyWage", date, rates).value);

/** Gives the amount of each of the PAY_ITEMS for some work, in won. */
export function payFor({ exempt, hourlyWage, leftOver = 0 }, work, wage) {
	const topUp = wage === hourlyWage ? Math.round(leftOver * work.paid) : 0;
	const premium = (item) => (exempt[item] ? 0 : premiumFor(work[item], wage));
	return {
		base: wageFor(work.paid, wage) + topUp,
		weeklyHoliday: exempt.weeklyHoliday ? 0 : wageFor(work.weeklyHoliday, wage),
		night: premium("night"),
		overtime: premium("overtime"),
		holiday: premium("holiday"),
		paidHoliday: wageFor(work.paidHoliday, wage),
	};
}

/** Gives the premium for work on holidays where the law is unsettled: see `paidHolidaysIn`. */
export const unsettledPremiumFor = ({ exempt }, work, wage) =>
	exempt.holiday ? 0 : premiumFor(work.unsettledHoliday, wage);

/** Names the items of `pay` that would rise with a minimum wage that has not been announced yet. */
export function unconfirmedPay(job, pay, date, rates) {
	const { value, confirmed } = rateOn("minimumHourlyWage", date, rates);
	if (confirmed || job.isRider || job.hourlyWage > value) return [];
	return PAY_ITEMS.filter((item) => pay[item] > 0);
}

export const totalOf = (items) => sum(Object.values(items));

function employmentExemption(job, monthlyPay, rate) {
	if (job.isRider)
		return job.lastsAMonth && monthlyPay < rate("riderPayThreshold") && "riderUnderPay";
	// Day labourers, and anyone who stays three months, are always insured.
	if (!job.lastsAMonth || job.lastsThreeMonths) return false;
	const threshold = rate("employmentPayThreshold");
	if (threshold > 0) return monthlyPay < threshold && "underPay";
	return job.weeklyMinutes < FIFTEEN_HOURS && "under15Hours";
}

/**
 * Describes a job on one date: its `wage`, its usual `monthlyPay`, the `monthlyPremiums` if it were
 * in every insurance, and the reason why any cost is `exempt`. A month's `realPay`, if given,
 * replaces the usual pay. Higher real pay can bring a worker into an insurance, but lower real pay
 * never takes a worker out of one.
 */
export function standingOn(job, date, rates, realPay) {
	const rate = (name) => rateOn(name, date, rates).value;
	const wage = wageOn(job, date, rates);
	const usualPay = totalOf(payFor(job, job.month, wage));
	const monthlyPay = realPay ?? usualPay;
	const higherPay = Math.max(usualPay, monthlyPay);
	const rider = job.isRider && "rider";
	const brief = rider || (!job.lastsAMonth && "underAMonth");
	const fewHours = weeksToMonth(job.weeklyMinutes) < SIXTY_HOURS && "under60Hours";
	const exempt = {
		pension: brief || (higherPay < rate("pensionPayThreshold") && fewHours),
		health: brief || fewHours,
		longTermCare: brief || fewHours,
		employment: employmentExemption(job, higherPay, rate),
		accident: job.isRider && "riderAccident",
		severance:
			rider ||
			(!job.lastsAYear && "underAYear") ||
			(job.weeklyMinutes < FIFTEEN_HOURS && "under15Hours"),
	};
	const monthlyPremiums = insurancePremiums({ monthlyPay, date }, rates);
	// The fields are written out, because an object spread here took much of an estimate's time.
	return { date, wage, monthlyPay, monthlyPremiums, exempt: Object.assign(exempt, job.exempt) };
}
