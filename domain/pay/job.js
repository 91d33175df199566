// One person's job under a plan: what it pays, and which of the law's duties it triggers.
import { daysBetween } from "../time.js";
import { sum, wageFor, weeksToMonth } from "./arithmetic.js";
import { insurancePremiums } from "./insurance.js";
import { endOfMonths } from "./months.js";
import { lastDayOf, workingWeekdays } from "./plan.js";
import { rateOn } from "./rates.js";
import { premiumFor, splitShift } from "./shift.js";
import { FIFTEEN_HOURS } from "./weeklyHoliday.js";
import { contractedMinutes, monthOfWork } from "./workload.js";

const SIXTY_HOURS = 60 * 60;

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

/** The facts of a plan that every sum starts from. */
export function describePost(plan) {
	const [shift, weekdays, lastDay] = [splitShift(plan), workingWeekdays(plan), lastDayOf(plan)];
	const lasts = (months) => lastDay >= endOfMonths(plan.startDate, months);
	const job = {
		startDate: plan.startDate,
		hourlyWage: plan.hourlyWage,
		headcount: plan.headcount,
		fiveOrMoreStaff: plan.fiveOrMoreStaff,
		shift,
		weekdays,
		lastDay,
		month: monthOfWork(shift, weekdays.length),
		weeklyMinutes: contractedMinutes(shift, weekdays.length),
		isRider: plan.specialty === "agency_rider",
		isOneDay: lastDay === plan.startDate,
		lastsAWeek: daysBetween(plan.startDate, lastDay) >= 6,
		lastsAMonth: lasts(1),
		lastsThreeMonths: lasts(3),
		lastsAYear: lasts(12),
	};
	return Object.assign(job, { exempt: payExemptions(job) });
}

/** An employee's wage rises with the minimum wage. */
export const wageOn = (job, date, rates) =>
	job.isRider
		? job.hourlyWage
		: Math.max(job.hourlyWage, rateOn("minimumHourlyWage", date, rates).value);

/** The PAY_ITEMS of some work, in won. */
export function payFor({ exempt }, work, wage) {
	const premium = (item) => (exempt[item] ? 0 : premiumFor(work[item], wage));
	return {
		base: wageFor(work.paid, wage),
		weeklyHoliday: exempt.weeklyHoliday ? 0 : wageFor(work.weeklyHoliday, wage),
		night: premium("night"),
		overtime: premium("overtime"),
		holiday: premium("holiday"),
		paidHoliday: wageFor(work.paidHoliday, wage),
	};
}

/** The items of `pay` that a minimum wage not yet announced would raise. */
export function unconfirmedPay(job, pay, date, rates) {
	const { value, confirmed } = rateOn("minimumHourlyWage", date, rates);
	if (confirmed || job.isRider || job.hourlyWage > value) return [];
	return PAY_ITEMS.filter((item) => pay[item] > 0);
}

export const totalOf = (items) => sum(Object.values(items));

function employmentExemption(job, monthlyPay, rate) {
	if (job.isRider)
		return job.lastsAMonth && monthlyPay < rate("riderPayThreshold") && "riderUnderPay";
	// Day labourers, and anyone who stays three months, are always in.
	if (!job.lastsAMonth || job.lastsThreeMonths) return false;
	const threshold = rate("employmentPayThreshold");
	if (threshold > 0) return monthlyPay < threshold && "underPay";
	return job.weeklyMinutes < FIFTEEN_HOURS && "under15Hours";
}

/**
 * A job on one date: its `wage`, its usual `monthlyPay`, the `monthlyPremiums` on that if it were in
 * every insurance, and why each cost is `exempt`, if it is.
 */
export function standingOn(job, date, rates) {
	const rate = (name) => rateOn(name, date, rates).value;
	const wage = wageOn(job, date, rates);
	const monthlyPay = totalOf(payFor(job, job.month, wage));
	const rider = job.isRider && "rider";
	const brief = rider || (!job.lastsAMonth && "underAMonth");
	const fewHours = weeksToMonth(job.weeklyMinutes) < SIXTY_HOURS && "under60Hours";
	const exempt = {
		pension: brief || (monthlyPay < rate("pensionPayThreshold") && fewHours),
		health: brief || fewHours,
		longTermCare: brief || fewHours,
		employment: employmentExemption(job, monthlyPay, rate),
		accident: job.isRider && "riderAccident",
		severance:
			rider ||
			(!job.lastsAYear && "underAYear") ||
			(job.weeklyMinutes < FIFTEEN_HOURS && "under15Hours"),
	};
	const monthlyPremiums = insurancePremiums({ monthlyPay, date }, rates);
	// A spread here took much of an estimate's time.
	return { date, wage, monthlyPay, monthlyPremiums, exempt: Object.assign(exempt, job.exempt) };
}
