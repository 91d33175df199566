import assert from "node:assert/strict";
import { test } from "node:test";
import { check, estimateCost, expectedPay, planSchema, RATES } from "../index.js";
import { expectedHolidays } from "./holidayCalendar.js";

const planOf = (startDate, endDate, changes) =>
	check(planSchema, {
		period: "short",
		startDate,
		endDate,
		startTime: "09:00",
		endTime: "18:00",
		breakMinutes: 60,
		hourlyWage: 12_000,
		fiveOrMoreStaff: true,
		...changes,
	});

test("a job only on two holidays has no paid holiday, and its premium is shown as unsettled", () => {
	const plan = planOf("2027-02-08", "2027-02-09");
	const { spans, cautions } = estimateCost(plan);
	assert.deepEqual([spans.whole.pay, spans.whole.items.paidHoliday], [192_000, 0]);
	assert.deepEqual(cautions, [{ kind: "holidayUnsettled", amount: 96_000 }]);
	const { gross, unsettledPremium } = expectedPay(plan, "2027-02-01");
	assert.deepEqual([gross, unsettledPremium], [192_000, 96_000]);
	assert.deepEqual(estimateCost({ ...plan, fiveOrMoreStaff: false }).cautions, []);
});

test("in a job of under 7 days, a holiday is paid only between two ordinary working days", () => {
	const paidDays = (...plan) =>
		estimateCost(planOf(...plan)).spans.whole.items.paidHoliday / 96_000;
	// Children's Day is Wednesday 5 May, and 1 March is a Monday.
	assert.equal(paidDays("2027-05-04", "2027-05-06"), 1);
	assert.equal(paidDays("2027-05-04", "2027-05-05"), 0);
	assert.equal(paidDays("2027-02-26", "2027-03-02", { weekdays: [1, 2, 5] }), 1);
	assert.equal(paidDays("2027-02-27", "2027-03-02", { weekdays: [1, 2, 5] }), 0);
	assert.equal(paidDays("2027-03-01", "2027-03-07"), 1);
});

test("Seollal 2028 is paid, though no table lists it", () => {
	const week = {
		weekdays: [1, 2, 3, 4, 5],
		startTime: "10:00",
		endTime: "15:30",
		breakMinutes: 30,
	};
	const { pay, estimated } = estimateCost(planOf("2028-01-24", "2028-01-30", week)).spans.whole;
	assert.deepEqual([pay, estimated.includes("paidHoliday")], [630_000, true]);
});

test("the worked-out calendar equals the gazette's, apart from an election day", () => {
	const [of2026, of2027] = RATES.publicHolidays.map(({ value }) => value);
	assert.deepEqual(
		expectedHolidays(2026),
		of2026.filter((day) => day !== "06-03"),
	);
	assert.deepEqual(expectedHolidays(2027), of2027);
	// Chuseok falls on National Foundation Day, which is made up after it.
	const october = expectedHolidays(2028).filter((day) => day.startsWith("10"));
	assert.deepEqual(october, ["10-02", "10-03", "10-04", "10-05", "10-09"]);
	assert.ok(expectedHolidays(2060).includes("12-25"));
});
