import assert from "node:assert/strict";
import { test } from "node:test";
import {
	addDays,
	changeRates,
	check,
	costOfHire,
	estimateCost,
	expectedPay,
	firstDayLeft,
	firstMonthOverBudget,
	insurancePremiums,
	leastBreakMinutes,
	planSchema,
	rateOn,
	shiftPay,
	tryCheck,
	WEEKDAYS,
} from "../index.js";

/** The usual plan is 5 paid hours on each weekday, from Monday 1 February 2027. */
const USUAL = {
	period: "long",
	startDate: "2027-02-01",
	weekdays: [1, 2, 3, 4, 5],
	startTime: "10:00",
	endTime: "15:30",
	hourlyWage: 12_000,
};
const planOf = (changes) => check(planSchema, { ...USUAL, ...changes });
const estimate = (changes) => estimateCost(planOf(changes));
const problemsOf = (changes) => tryCheck(planSchema, { ...USUAL, ...changes }).error?.fields("en");

test("a month is itemised, and multiplied by the headcount", () => {
	const { month, week, shift } = estimate({ headcount: 2 }).spans;
	// 25 and 5 hours × 365/84 × 12,000 make 1,564,285 a month each.
	assert.deepEqual(month.items, {
		base: 2 * 1_303_571,
		weeklyHoliday: 2 * 260_714,
		night: 0,
		overtime: 0,
		holiday: 0,
		paidHoliday: 0,
		pension: 2 * 78_200,
		health: 2 * 56_230,
		longTermCare: 2 * 7810,
		employment: 2 * 19_550,
		accident: 2 * 13_450,
		severance: 2 * 130_357,
	});
	assert.equal(month.perHour, 17_213);
	assert.deepEqual(month.estimated, ["accident"]);
	assert.deepEqual([week.pay, shift.pay], [2 * 360_000, 2 * 72_000]);
});

test("each threshold switches its cost on exactly at its edge", () => {
	const why = (item, changes) => estimate(changes).spans.whole.exempt[item];
	const threeHours = { startTime: "10:00", endTime: "13:00" };
	const cases = [
		["weeklyHoliday", "under15Hours", { ...threeHours, endTime: "12:59" }, threeHours],
		["weeklyHoliday", "underAWeek", { endDate: "2027-02-06" }, { endDate: "2027-02-07" }],
		["health", "underAMonth", { endDate: "2027-02-27" }, { endDate: "2027-02-28" }],
		["pension", "under60Hours", { endTime: "12:45" }, { endTime: "12:46" }],
		["pension", "under60Hours", { endTime: "12:00" }, { endTime: "12:00", hourlyWage: 51_000 }],
		["severance", "underAYear", { endDate: "2028-01-30" }, { endDate: "2028-01-31" }],
		[
			"employment",
			"underPay",
			{ weekdays: [6], endDate: "2027-04-29" },
			{ weekdays: [6], endDate: "2027-04-30" },
		],
	];
	for (const [item, reason, below, at] of cases) {
		assert.equal(why(item, below), reason);
		assert.equal(why(item, at), false, `${item} past ${reason}`);
	}
});

test("a post across New Year takes each month's minimum wage and rates", () => {
	const { spans, byMonth, cautions } = estimate({
		period: "short",
		startDate: "2026-12-30",
		endDate: "2027-01-01",
		hourlyWage: 10_320,
	});
	// Two shifts with 1.15% and 0.86%, then one with 1.25% and 0.86%.
	assert.deepEqual(byMonth, { "2026-12": 103_200 + 1180 + 880, "2027-01": 53_500 + 660 + 460 });
	assert.deepEqual(cautions, [{ kind: "minimumRises", date: "2027-01-01", wage: 10_700 }]);
	assert.deepEqual(Object.keys(spans), ["shift", "whole"]);
});

test("pension and health start with the first month that the job runs from its first day", () => {
	const { whole, month } = estimate({ startDate: "2027-02-02", endDate: "2027-04-15" }).spans;
	assert.equal(whole.items.health, 2 * month.items.health);
});

test("hours past 40 a week are overtime, unless they fall on a holiday", () => {
	const sixDays = { weekdays: [1, 2, 3, 4, 5, 6], endTime: "19:00", fiveOrMoreStaff: true };
	function premiumsOfWeek(startDate) {
		const { items } = estimate({ ...sixDays, startDate, endDate: addDays(startDate, 6) }).spans
			.whole;
		return [items.overtime, items.holiday];
	}
	assert.deepEqual(premiumsOfWeek("2027-03-08"), [48_000, 0]);
	assert.deepEqual(premiumsOfWeek("2027-03-01"), [0, 48_000]);
});

test("public holidays are paid from five staff and 15 hours a week, and 1 May in every shop", () => {
	const dayOff = 5 * 12_000;
	function holidayPay(startDate, changes, rates) {
		const week = { startDate, endDate: addDays(startDate, 6), fiveOrMoreStaff: true, ...changes };
		const { items, estimated } = estimateCost(planOf(week), rates).spans.whole;
		return [items.paidHoliday / dayOff, items.holiday / dayOff, estimated.includes("holiday")];
	}
	// 설날 is Saturday to Monday, and Tuesday stands in for its Sunday.
	assert.deepEqual(holidayPay("2027-02-06"), [2, 1, false]);
	assert.deepEqual(holidayPay("2027-02-06", { fiveOrMoreStaff: false }), [0, 0, false]);
	assert.deepEqual(holidayPay("2027-02-06", { weekdays: [0, 1] }), [0, 0, false]);

	assert.deepEqual(holidayPay("2027-05-01", { weekdays: [6, 1] }), [1, 0.5, false]);
	const small = { weekdays: [6, 1, 3], fiveOrMoreStaff: false };
	assert.deepEqual(holidayPay("2027-05-01", small), [1, 0, false]);
	assert.deepEqual(holidayPay("2027-05-01", { period: "same_day" }), [0, 0, false]);
	assert.deepEqual(holidayPay("2027-05-01", { ...small, specialty: "agency_rider" }), [
		0,
		0,
		false,
	]);

	// A year with no list is worked out, as an estimate, until the operator gives one.
	assert.deepEqual(holidayPay("2035-03-01"), [1, 0.5, true]);
	const year = { from: "2035-01-01", value: ["03-01", "03-02"], confirmed: true, source: "test" };
	const rates = changeRates({ publicHolidays: [year] });
	assert.deepEqual(holidayPay("2035-03-01", {}, rates), [2, 1, false]);
});

test("a week with no day off, or past 52 hours, is pointed out", () => {
	const { cautions } = estimate({ weekdays: WEEKDAYS, endTime: "19:00", fiveOrMoreStaff: true });
	assert.deepEqual(cautions, [{ kind: "over52Hours" }, { kind: "noDayOff" }]);
});

test("an agency rider costs only the fee and employment insurance", () => {
	const { items, exempt } = estimate({ specialty: "agency_rider" }).spans.month;
	assert.deepEqual(
		Object.entries(items).filter(([, amount]) => amount > 0),
		[
			["base", 1_303_571],
			["employment", 10_420],
		],
	);
	assert.equal(exempt.weeklyHoliday, "rider");
});

test("the least break follows the hours worked, not the length of the shift", () => {
	const until = (endTime) => leastBreakMinutes({ startTime: "09:00", endTime });
	assert.deepEqual(["12:59", "13:00", "17:29", "17:30"].map(until), [0, 30, 30, 60]);
	assert.deepEqual(estimate({ breakMinutes: 0 }).cautions, [
		{ kind: "breakTooShort", minutes: 30 },
	]);
});

test("impossible input names its field and cause", () => {
	assert.match(problemsOf({ breakMinutes: 330 }).breakMinutes, /shorter than the shift \(330/);
	assert.match(problemsOf({ breakStart: "15:15" }).breakStart, /does not fit/);
	assert.match(problemsOf({ endTime: "10:00" }).endTime, /same time/);
	assert.match(problemsOf({ weekdays: [] }).weekdays, /at least one/);
	assert.match(problemsOf({ weekdays: [0], endDate: "2027-02-03" }).weekdays, /between the dates/);
	assert.deepEqual(Object.keys(problemsOf({ startDate: "2027-02-30" })), ["startDate"]);
	assert.throws(() => shiftPay({ ...USUAL, breakMinutes: 400 }), /breakMinutes/);
});

test("a seeker's pay is the owner's, less the seeker's premiums and any day labourer's tax", () => {
	const monthly = expectedPay(planOf(), "2027-02-01");
	assert.equal(monthly.gross, estimate().spans.month.pay);
	assert.deepEqual(monthly.deductions, {
		pension: 78_200,
		health: 56_230,
		longTermCare: 7810,
		employment: 15_640,
		tax: null,
	});
	const oneDay = expectedPay(planOf({ period: "same_day", hourlyWage: 40_000 }), "2027-02-01");
	assert.deepEqual([oneDay.span, oneDay.net], ["shift", 200_000 - 2000 - 1350 - 130]);
});

test("a seeker who joins a job under way is shown only the days that are left", () => {
	const pay = expectedPay(planOf({ endDate: "2027-03-12" }), "2027-03-11");
	assert.deepEqual([pay.span, pay.gross], ["whole", 2 * 60_000]);
});

test("after midnight on an overnight job's last night, one shift is left", () => {
	const nights = planOf({ endDate: "2027-04-30", startTime: "22:00", endTime: "03:30" });
	const pay = expectedPay(nights, firstDayLeft(nights, new Date("2027-05-01T03:29+09:00")));
	assert.deepEqual([pay.span, pay.gross], ["shift", 60_000]);
	assert.equal(firstDayLeft(nights, new Date("2027-05-01T03:30+09:00")), null);
});

test("a shift that has ended is not left, though the post runs on through the weekend", () => {
	const leftAt = (moment) =>
		firstDayLeft(planOf({ endDate: "2027-02-07" }), new Date(`${moment}+09:00`));
	assert.deepEqual(
		["2027-01-20T12:00", "2027-02-04T15:30", "2027-02-05T15:29", "2027-02-05T15:30"].map(leftAt),
		["2027-02-01", "2027-02-05", "2027-02-05", null],
	);
});

test("an agency rider's withholding falls from 3.3% to 2.2% in 2027", () => {
	function taxOn(startDate) {
		const oneDay = { period: "same_day", startDate, hourlyWage: 20_000, specialty: "agency_rider" };
		const { deductions, estimated } = expectedPay(planOf(oneDay), startDate);
		return [deductions.tax, estimated.includes("tax")];
	}
	assert.deepEqual(
		[taxOn("2026-12-31"), taxOn("2027-01-01")],
		[
			[3300, false],
			[2200, false],
		],
	);
});

test("a public holiday's pay is taxed as its own day, though the average day is too low", () => {
	const march = { period: "short", startDate: "2027-03-01", endDate: "2027-03-07" };
	const hours = { startTime: "09:00", endTime: "18:00", hourlyWage: 10_700, fiveOrMoreStaff: true };
	const { gross, deductions } = expectedPay(planOf({ ...march, ...hours }), "2027-02-01");
	// 1 March pays 214,000 and a fifth of the weekly holiday: 2.7% of 81,120, and a tenth of that again.
	assert.deepEqual([gross, deductions.tax], [214_000 + 5 * 85_600, 2190 + 210]);
});

test("pay at the minimum wage is an estimate in a year whose minimum is not yet known", () => {
	const isUnsure = (startDate, hourlyWage) => [
		estimate({ startDate, hourlyWage }).spans.month.estimated.includes("base"),
		expectedPay(planOf({ startDate, hourlyWage }), startDate).estimated.includes("base"),
	];
	assert.deepEqual(isUnsure("2028-03-01", 10_700), [true, true]);
	assert.deepEqual(isUnsure("2027-03-01", 10_700), [false, false]);
	assert.deepEqual(isUnsure("2028-03-01", 15_000), [false, false]);
});

test("long-term care takes the unrounded ratio until October 2026", () => {
	const careOn = (date) => insurancePremiums({ monthlyPay: 2_390_000, date }).worker.longTermCare;
	assert.deepEqual([careOn("2026-10-01"), careOn("2026-11-01")], [11_290, 11_280]);
});

test("a budget counts as exceeded only when the cost is above it", () => {
	const budget = { monthlyBudget: 100, planned: { "2027-02": 60, "2027-03": 61 } };
	assert.deepEqual(firstMonthOverBudget({ "2027-02": 40, "2027-03": 40 }, budget), {
		month: "2027-03",
		total: 101,
		excess: 1,
	});
});

test("a changed rate replaces the guessed rates for later dates, and leaves earlier ones alone", () => {
	const entry = { from: "2027-01-01", value: 3.7, confirmed: true, source: "test" };
	const rates = changeRates({ healthPercent: [entry] });
	assert.deepEqual(rateOn("healthPercent", "2028-05-01", rates), entry);
	assert.equal(rateOn("healthPercent", "2026-05-01", rates).value, 3.595);
});

test("working the weekly holiday earns its premium, which is not put down to public holidays", () => {
	const april = { startDate: "2027-04-05", endDate: "2027-04-18" };
	const { spans, holidayPay } = estimate({ ...april, weekdays: WEEKDAYS, fiveOrMoreStaff: true });
	assert.deepEqual([spans.whole.items.holiday, holidayPay], [2 * 30_000, 0]);
});

test("a monthly amount is the planned pay of each whole month, however long the hire has lasted", () => {
	const terms = { ...planOf(), shopId: "shop", payType: "monthly", payAmount: 1_564_300 };
	const stretches = [{ firstDay: "2027-02-01", lastDay: null, lastDayChanges: [] }];
	const hire = { stretches, termsHistory: [{ from: "2027-02-01", terms }] };
	const months = ["2028-01", "2028-02", "2028-03", "2028-08", "2028-11"];
	const totals = costOfHire(hire, { shopId: "shop", sizes: [] }, months).map(({ total }) => total);
	assert.equal(new Set(totals).size, 1, String(totals));
});
