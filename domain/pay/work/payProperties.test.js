import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	addDays,
	check,
	datesFrom,
	estimateCost,
	hourlyWageWithin,
	lawfulPayAt,
	payForWork,
	planSchema,
	usualWeeklyHoliday,
	WEEKDAYS,
	weekdayOf,
} from "../../index.js";
import { sum } from "../arithmetic.js";
import { timeAfter } from "../../../tests/support/workFixtures.js";

const forAll = (...property) => fc.assert(fc.property(...property), { seed: 17, numRuns: 120 });

/** Five weeks of real work: each day is as agreed, missed, excused, cancelled or of another length. */
const realWork = fc
	.record({
		startsIn: fc.nat(400),
		weekdays: fc.subarray(WEEKDAYS, { minLength: 1 }),
		minutes: fc.integer({ min: 120, max: 660 }),
		startTime: fc.constantFrom("05:00", "11:00", "17:30", "22:10"),
		hourlyWage: fc.integer({ min: 10_700, max: 30_000 }),
		fiveOrMoreStaff: fc.boolean(),
		payType: fc.constantFrom("hourly", "hourly", "daily", "monthly"),
		days: fc.array(fc.tuple(fc.nat(11), fc.integer({ min: 40, max: 780 })), {
			minLength: 35,
			maxLength: 35,
		}),
	})
	.map(({ startsIn, weekdays, minutes, startTime, days, ...pay }) => {
		const from = addDays("2026-09-01", startsIn);
		const lasting = (length) => ({
			startTime,
			endTime: timeAfter(startTime, length),
			breakMinutes: 30,
		});
		const shift = lasting(minutes + 30);
		const dated = days.map(([kind, length], index) => ({
			date: addDays(from, index),
			kind,
			length,
		}));
		const agreed = dated.filter(({ date }) => weekdays.includes(weekdayOf(date)));
		const schedule = { period: "long", startDate: from, weekdays, ...shift, ...pay };
		const payAmount = pay.hourlyWage * (pay.payType === "daily" ? 9 : 200);
		const week = {
			weekdays,
			minutesPerDay: minutes,
			weeklyHoliday: usualWeeklyHoliday(weekdays),
			shift,
		};
		return {
			...pay,
			...(pay.payType !== "hourly" && {
				payAmount,
				hourlyWage: hourlyWageWithin({ ...schedule, payAmount }),
			}),
			contract: { ...week, firstDay: from, lastDay: addDays(from, 34) },
			from,
			to: addDays(from, 34),
			shifts: [
				...agreed.filter(({ kind }) => kind > 4).map(({ date }) => ({ date, ...shift })),
				...dated
					.filter(({ kind }) => kind < 2)
					.map(({ date, length }) => ({ date, ...lasting(length) })),
			],
			excusedDays: agreed.filter(({ kind }) => kind === 2).map(({ date }) => date),
			cancelledShifts: agreed
				.filter(({ kind }) => kind === 3)
				.map(({ date }) => ({ date, ...shift })),
		};
	});

test("the lines are whole won and add up", () =>
	forAll(realWork, (work) => {
		const { gross, ...lines } = payForWork(work);
		assert.ok(Object.values(lines).every(Number.isInteger));
		assert.equal(sum(Object.values(lines)), gross);
	}));

test("splitting a period in two changes no line by more than its rounding", () =>
	forAll(realWork, fc.nat(33), (work, length) => {
		const to = addDays(work.from, length);
		const halves = [payForWork({ ...work, to }), payForWork({ ...work, from: addDays(to, 1) })];
		const { gross, agreedPay, ...lines } = payForWork(work);
		const gain = (item, whole) => halves[0][item] + halves[1][item] - whole;
		for (const [item, amount] of Object.entries(lines))
			assert.ok([0, 1].includes(gain(item, amount)), item);
		assert.ok(Math.abs(gain("gross", gross)) <= 7);
	}));

test("working a minute more never pays less", () =>
	forAll(realWork, fc.nat(), (work, pick) => {
		fc.pre(work.shifts.length > 0);
		const index = pick % work.shifts.length;
		const longer = { ...work.shifts[index], endTime: timeAfter(work.shifts[index].endTime, 1) };
		assert.ok(
			payForWork({ ...work, shifts: work.shifts.with(index, longer) }).gross >
				payForWork(work).gross,
		);
	}));

/** A plan, often of six or seven days, and the same plan as worked. It starts on any weekday. */
const plannedWork = (payTypes) =>
	fc
		.record({
			startsIn: fc.nat(500),
			lasts: fc.oneof(fc.nat(16), fc.nat(100)),
			weekdays: fc.oneof(
				fc.subarray(WEEKDAYS, { minLength: 1 }),
				fc.subarray(WEEKDAYS, { minLength: 6 }),
			),
			startTime: fc.constantFrom("05:00", "11:00", "17:30", "22:10"),
			minutes: fc.integer({ min: 120, max: 660 }),
			hourlyWage: fc.integer({ min: 10_700, max: 30_000 }),
			fiveOrMoreStaff: fc.constantFrom(true, true, false),
			specialty: fc.constantFrom(null, null, null, "agency_rider"),
			payType: fc.constantFrom(...payTypes),
		})
		.map(({ startsIn, lasts, minutes, ...fields }) => {
			const { weekdays, startTime, specialty, payType, hourlyWage } = fields;
			const from = addDays("2026-09-01", startsIn);
			const to = addDays(from, payType === "monthly" ? lasts + 6 : lasts);
			const shift = { startTime, endTime: timeAfter(startTime, minutes + 45), breakMinutes: 45 };
			const dates = datesFrom(from, to).filter((date) => weekdays.includes(weekdayOf(date)));
			if (dates.length === 0) return null;

			const plan = { ...fields, ...shift, period: "short", startDate: from, endDate: to };
			const payAmount = payType === "hourly" ? null : lawfulPayAt(plan, hourlyWage) + 1;
			const week = {
				weekdays,
				minutesPerDay: minutes,
				weeklyHoliday: usualWeeklyHoliday(weekdays),
			};
			const work = {
				...fields,
				payAmount,
				isRider: specialty !== null,
				contract: { ...week, shift, firstDay: from, lastDay: to },
				from,
				to,
				shifts: dates.map((date) => ({ date, ...shift })),
			};
			return { plan: check(planSchema, { ...plan, payAmount }), work };
		})
		.filter(Boolean);

const forPlans = (payTypes, property) =>
	fc.assert(fc.property(plannedWork(payTypes), property), { seed: 17, numRuns: 400 });

test("a plan worked as planned gives each line of the estimate, apart from rounding", () =>
	forPlans(["hourly"], ({ plan, work }) => {
		const { spans, byMonth } = estimateCost(plan);
		const { gross, shutdown, publicHoliday, ...lines } = payForWork(work);
		for (const [item, amount] of Object.entries({ ...lines, paidHoliday: publicHoliday }))
			assert.ok(Math.abs(amount - spans.whole.items[item]) <= Object.keys(byMonth).length, item);
	}));

test("daily and monthly pay worked as planned give the estimate too", () =>
	forPlans(["daily", "monthly"], ({ plan, work }) => {
		// A daily amount is divided among its lines to the won, so each shift may round by one or two.
		const rounding = 2 * work.shifts.length + 4;
		const difference = payForWork(work).gross - estimateCost(plan).spans.whole.pay;
		assert.ok(Math.abs(difference) <= rounding, `${difference}`);
	}));

test("an ordinary week of the estimate is a real week with no public holiday", () =>
	forPlans(["hourly"], ({ plan, work }) => {
		const [from, to] = ["2027-04-05", "2027-04-11"];
		const { week } = estimateCost({ ...plan, startDate: from, endDate: "2027-04-30" }).spans;
		const shifts = datesFrom("2027-03-22", to)
			.filter((date) => plan.weekdays.includes(weekdayOf(date)))
			.map((date) => ({ date, ...work.contract.shift }));
		const contract = { ...work.contract, firstDay: "2027-03-22", lastDay: null };
		assert.ok(Math.abs(payForWork({ ...work, contract, from, to, shifts }).gross - week.pay) <= 5);
	}));
