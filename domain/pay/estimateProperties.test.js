import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	addDays,
	estimateCost,
	leastBreakMinutes,
	minutesOf,
	PERIODS,
	planSchema,
	shiftPay,
	tryCheck,
	WEEKDAYS,
} from "../index.js";
import { sum } from "./arithmetic.js";

const time = fc
	.integer({ min: 0, max: 24 * 12 - 1 })
	.map((step) => new Date(step * 300_000).toISOString().slice(11, 16));

const plans = fc
	.record({
		period: fc.constantFrom(...PERIODS),
		specialty: fc.constantFrom(null, null, null, "agency_rider"),
		startsIn: fc.nat(500),
		lasts: fc.option(fc.oneof(fc.nat(40), fc.nat(500))),
		weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
		startTime: time,
		endTime: time,
		breakMinutes: fc.option(fc.nat(120)),
		hourlyWage: fc.integer({ min: 9000, max: 60_000 }),
		headcount: fc.integer({ min: 1, max: 5 }),
		fiveOrMoreStaff: fc.boolean(),
	})
	.map(({ startsIn, lasts, ...plan }) => {
		const startDate = addDays("2026-06-01", startsIn);
		const endDate = lasts === null ? null : addDays(startDate, lasts);
		return tryCheck(planSchema, { ...plan, startDate, endDate }).value;
	})
	.filter(Boolean);

const forAll = (...property) => fc.assert(fc.property(...property), { seed: 5, numRuns: 300 });

test("items are whole won and add up to the total, as do the months", () =>
	forAll(plans, (plan) => {
		const { spans, byMonth } = estimateCost(plan);
		for (const { items, total } of Object.values(spans)) {
			assert.ok(Object.values(items).every((amount) => Number.isInteger(amount) && amount >= 0));
			assert.equal(sum(Object.values(items)), total);
		}
		assert.equal(sum(Object.values(byMonth)), spans.whole.total);
	}));

test("a higher wage never lowers pay or cost", () =>
	forAll(plans, fc.integer({ min: 1, max: 5000 }), (plan, rise) => {
		const raised = estimateCost({ ...plan, hourlyWage: plan.hourlyWage + rise }).spans;
		for (const [span, { pay, total }] of Object.entries(estimateCost(plan).spans))
			assert.ok(raised[span].pay >= pay && raised[span].total >= total);
	}));

test("there are no premiums under five staff", () =>
	forAll(plans, (plan) => {
		const small = { ...plan, fiveOrMoreStaff: false };
		const lines = Object.values(estimateCost(small).spans).map((span) => span.items);
		for (const { night, overtime, holiday } of [...lines, shiftPay({ ...small, holiday: true })])
			assert.deepEqual([night, overtime, holiday], [0, 0, 0]);
	}));

test("the night premium equals a count of the shift's minutes, one by one", () =>
	forAll(plans, ({ startTime, endTime, breakMinutes }) => {
		const length = (minutesOf(endTime) - minutesOf(startTime) + 1440) % 1440;
		const pause = breakMinutes ?? leastBreakMinutes({ startTime, endTime });
		const pauseAt = Math.floor((length - pause) / 2);
		const atNight = Array.from({ length }, (_, minute) => minute)
			.filter((minute) => minute < pauseAt || minute >= pauseAt + pause)
			.map((minute) => (minutesOf(startTime) + minute) % 1440)
			.filter((clock) => clock >= 22 * 60 || clock < 6 * 60);
		const shift = { startTime, endTime, breakMinutes, hourlyWage: 12_000, fiveOrMoreStaff: true };
		assert.equal(shiftPay(shift).night, atNight.length * 100);
	}));
