import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	check,
	estimateCost,
	expectedPay,
	hourlyWageWithin,
	lawfulPayAt,
	planSchema,
	shiftPay,
	WEEKDAYS,
} from "../index.js";

const FULL_TIME = {
	period: "long",
	startDate: "2027-02-01",
	weekdays: [1, 2, 3, 4, 5],
	startTime: "09:00",
	endTime: "18:00",
};
const wageOf = (payType, payAmount, changes) =>
	hourlyWageWithin({ ...FULL_TIME, ...changes, payType, payAmount });

test("the official month of 209 hours gives the minimum wage, and a won less does not", () => {
	assert.deepEqual([wageOf("monthly", 2_236_300), wageOf("monthly", 2_236_299)], [10_700, 10_699]);
});

test("a day's amount covers its premiums, but no weekly holiday pay", () => {
	assert.equal(wageOf("daily", 100_000), 12_500);
	assert.equal(wageOf("daily", 110_000, { endTime: "20:00" }), 11_000);
	assert.equal(wageOf("daily", 110_000, { endTime: "20:00", fiveOrMoreStaff: true }), 10_000);
});

test("the wage is the highest whose pay, as the estimates count it, is within the amount", () => {
	const schedules = fc.record({
		weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
		startTime: fc.constantFrom("05:10", "09:00", "17:45"),
		endTime: fc.constantFrom("02:00", "13:07", "23:30"),
		fiveOrMoreStaff: fc.boolean(),
		payType: fc.constantFrom("daily", "monthly"),
		payAmount: fc.integer({ min: 5_000_000, max: 9_000_000 }),
	});
	const isHighest = (fields) => {
		const schedule = { ...FULL_TIME, ...fields, headcount: 1 };
		if (schedule.payType === "daily") schedule.payAmount = Math.floor(fields.payAmount / 30);
		const payAt = (hourlyWage) =>
			schedule.payType === "daily"
				? shiftPay({ ...schedule, hourlyWage }).total
				: estimateCost({ ...schedule, hourlyWage, payType: "hourly" }).spans.month.pay;
		const wage = hourlyWageWithin(schedule);
		fc.pre(wage >= 10_700);
		assert.equal(lawfulPayAt(schedule, wage), payAt(wage));
		assert.ok(payAt(wage) <= schedule.payAmount && payAt(wage + 1) > schedule.payAmount);
	};
	fc.assert(fc.property(schedules, isHighest), { seed: 15, numRuns: 150 });
});

test("an estimate adds up to the amount that was quoted, though the hourly wage is rounded down", () => {
	const hours = {
		startDate: "2027-01-11",
		startTime: "10:00",
		endTime: "19:00",
		weekdays: [1, 2, 3, 4, 5],
	};
	for (const [quoted, span] of [
		[{ period: "long", payType: "monthly", payAmount: 3_800_000 }, "month"],
		[{ period: "same_day", payType: "daily", payAmount: 123_456, endTime: "17:30" }, "shift"],
	]) {
		const post = { ...hours, ...quoted };
		const plan = check(planSchema, { ...post, hourlyWage: hourlyWageWithin(post) });
		assert.ok(lawfulPayAt(plan, plan.hourlyWage) < plan.payAmount);
		const pay = expectedPay(plan, plan.startDate);
		assert.deepEqual([pay.span, pay.gross], [span, plan.payAmount]);
	}
});
