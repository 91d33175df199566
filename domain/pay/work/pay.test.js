import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
	addDays,
	check,
	datesFrom,
	estimateCost,
	hourlyWageWithin,
	payForWork,
	planSchema,
	usualWeeklyHoliday,
	WEEKDAYS,
	weekdayOf,
	workingOfPay,
	workOfHire,
} from "../../index.js";
import { sum } from "../arithmetic.js";
import {
	asAgreed,
	except,
	MON_TO_FRI,
	shiftOn,
	timeAfter,
} from "../../../tests/support/workFixtures.js";

const [MONDAY, TUESDAY, SATURDAY] = ["2027-01-04", "2027-01-05", "2027-01-09"];

/** A week's pay in hours at the wage, without the items that are 0. */
const hoursOf = (work) =>
	Object.fromEntries(
		Object.entries(payForWork(work))
			.filter(([item, amount]) => item !== "gross" && amount !== 0)
			.map(([item, amount]) => [item, amount / 12_000]),
	);

test("an ordinary week has exactly the documented lines", () =>
	assert.deepEqual(payForWork(asAgreed({})), {
		base: 240_000,
		weeklyHoliday: 48_000,
		overtime: 0,
		night: 0,
		holiday: 0,
		publicHoliday: 0,
		shutdown: 0,
		gross: 288_000,
	}));

test("lateness keeps the weekly holiday, and does not offset a longer day", () => {
	const work = except(asAgreed({}), { [MONDAY]: [1, "12:00"], [TUESDAY]: [5] });
	assert.deepEqual(hoursOf(work), { base: 18, weeklyHoliday: 4, overtime: 0.5 });
});

test("a moved day is no absence and no overtime, and an extra day is overtime", () => {
	const moved = except(asAgreed({}), { [MONDAY]: null, [SATURDAY]: [4] });
	assert.deepEqual(hoursOf({ ...moved, excusedDays: [MONDAY] }), { base: 20, weeklyHoliday: 4 });
	assert.deepEqual(hoursOf(moved), { base: 20, overtime: 2 });
	const fullTime = except(asAgreed({ hours: 8 }), { [MONDAY]: null, [SATURDAY]: [8] });
	assert.deepEqual(hoursOf(fullTime), { base: 40 });
});

test("a cancelled shift keeps the weekly holiday, and is paid from five staff", () => {
	const work = {
		...except(asAgreed({}), { [MONDAY]: null }),
		cancelledShifts: [shiftOn(MONDAY, 4)],
	};
	assert.deepEqual(hoursOf(work), { base: 16, weeklyHoliday: 4, shutdown: 2.8 });
	assert.deepEqual(hoursOf({ ...work, fiveOrMoreStaff: false }), { base: 16, weeklyHoliday: 4 });
});

test("a public holiday is paid whether it is worked or not, and 1 May in every shop", () => {
	const week = asAgreed({ from: "2027-03-01" });
	const dayOff = except(week, { "2027-03-01": null });
	assert.deepEqual(hoursOf(week), { base: 20, weeklyHoliday: 4, holiday: 2, publicHoliday: 4 });
	assert.deepEqual(hoursOf(dayOff), { base: 16, weeklyHoliday: 4, publicHoliday: 4 });
	assert.deepEqual(hoursOf({ ...dayOff, fiveOrMoreStaff: false }), { base: 16 });
	const saturdays = asAgreed({ from: "2027-04-26", weekdays: [6], fiveOrMoreStaff: false });
	assert.deepEqual(hoursOf(saturdays), { base: 4, publicHoliday: 4 });
});

test("a part week earns no holiday, until the last part week makes 7 days with it", () => {
	const holidayUntil = (lastDay) =>
		hoursOf(asAgreed({ to: "2027-01-31", contract: { firstDay: "2027-01-06", lastDay } }))
			.weeklyHoliday;
	assert.deepEqual(["2027-01-11", "2027-01-12", "2027-01-18", "2027-01-19"].map(holidayUntil), [
		undefined,
		4,
		4,
		8,
	]);
});

test("after a cut in hours, the 15-hour test takes the average of four weeks", () => {
	const work = asAgreed({ hours: 8, to: "2027-01-31", fiveOrMoreStaff: false });
	const cut = {
		hourlyWage: 12_000,
		from: "2027-01-11",
		contract: { ...work.contract, minutesPerDay: 60 },
	};
	const holidayOn = (day) => hoursOf({ ...work, changes: [cut], from: day, to: day }).weeklyHoliday;
	assert.deepEqual(["2027-01-10", "2027-01-24", "2027-01-31"].map(holidayOn), [8, 4.5, undefined]);
});

test("a rider gets hours and fees, with no premium or holiday", () => {
	const work = asAgreed({ isRider: true, perDeliveryFee: 3000, startTime: "20:00" });
	const shifts = work.shifts.map((shift) => ({ ...shift, deliveries: 8 }));
	assert.deepEqual(workingOfPay({ ...work, shifts }).lines, [
		{ item: "base", amount: 240_000, parts: [{ minutes: 1200, hourlyWage: 12_000, percent: 100 }] },
		{ item: "deliveries", amount: 120_000, parts: [{ count: 40, fee: 3000 }] },
	]);
});

function quoted(payType, payAmount, fields) {
	const shift = { startTime: "15:00", endTime: "22:30", breakMinutes: 0 };
	const pay = { payType, payAmount, fiveOrMoreStaff: true };
	const schedule = { period: "long", startDate: MONDAY, weekdays: MON_TO_FRI, ...shift, ...pay };
	const hours = { hours: 7.5, startTime: "15:00", contract: { shift } };
	return asAgreed({ ...pay, ...hours, hourlyWage: hourlyWageWithin(schedule), ...fields });
}

test("daily pay gives the agreed amount for each full day, with the weekly holiday on top", () => {
	const work = quoted("daily", 100_000, { to: "2027-01-08" });
	assert.equal(payForWork(work).gross, 500_000);
	const { gross, weeklyHoliday } = payForWork({ ...work, to: "2027-01-10" });
	assert.deepEqual([gross, weeklyHoliday > 0], [500_000 + weeklyHoliday, true]);
});

test("monthly pay is the same in long and short months, and falls with an absence", () => {
	const month = (from, to) => quoted("monthly", 2_600_000, { from, to });
	const [april, november] = [month("2027-04-01", "2027-04-30"), month("2027-11-01", "2027-11-30")];
	const february = except(month("2027-02-01", "2027-02-28"), {
		"2027-02-08": null,
		"2027-02-09": null,
	});
	assert.deepEqual(
		[april, november].map((work) => payForWork(work).gross),
		[2_600_000, 2_600_000],
	);
	// The two days of Seollal are paid, but their half hours of night premium are not earned.
	assert.equal(payForWork(february).gross, Math.ceil(2_600_000 - april.hourlyWage / 2));
	const absent = payForWork(except(april, { "2027-04-13": null })).gross;
	assert.ok(Math.abs(2_600_000 - absent - 15.25 * april.hourlyWage) < 5000);
	assert.equal(payForWork({ ...april, shifts: [] }).gross, 0);
});

test("a hire's new terms, its shop's size and the minimum wage each apply from their day", () => {
	const terms = { hourlyWage: 10_320, weekdays: [2, 3, 4], startTime: "21:00", endTime: "23:00" };
	const termsHistory = [
		{ from: "2026-12-01", terms },
		{ from: "2027-01-07", terms: { ...terms, hourlyWage: 12_000 } },
	];
	const sizes = [{ from: "2027-01-06", fiveOrMoreStaff: true }];
	const stretch = { firstDay: "2026-12-01", lastDay: null };
	const shifts = ["2026-12-31", TUESDAY, "2027-01-06", "2027-01-07"].map((date) =>
		shiftOn(date, 2, "21:00"),
	);
	const period = { from: "2026-12-31", to: "2027-01-07", shifts };
	const { lines } = workingOfPay({
		...workOfHire({ termsHistory }, { stretch, sizes }),
		...period,
	});
	assert.deepEqual(
		lines.map(({ parts }) => parts.map((part) => `${part.minutes} × ${part.hourlyWage}`)),
		[
			["120 × 10320", "240 × 10700", "120 × 12000"],
			["60 × 10700", "60 × 12000"],
		],
	);
});

test("impossible hours are refused with the cause", () => {
	const week = asAgreed({});
	const refuses = (changes, cause) =>
		assert.throws(
			() => payForWork({ ...week, ...changes }),
			(error) => cause.test(Object.values(error.fields("en")).join()),
		);
	refuses({ shifts: [...week.shifts, shiftOn(MONDAY, 2, "12:00")] }, /2027-01-04 overlaps/);
	refuses({ shifts: [{ ...shiftOn(SATURDAY, 1), breakMinutes: 60 }] }, /shorter than the shift/);
	refuses({ to: "2027-01-01" }, /before the start/);
	refuses({ payType: "monthly" }, /need an amount/);
});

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

test("a plan worked as planned gives the estimate, apart from rounding", () => {
	const plans = fc.record({
		startsIn: fc.nat(500),
		lasts: fc.oneof(fc.nat(8), fc.nat(70)),
		weekdays: fc.subarray(WEEKDAYS, { minLength: 1, maxLength: 6 }),
		startTime: fc.constantFrom("05:00", "11:00", "17:30", "22:10"),
		minutes: fc.integer({ min: 120, max: 660 }),
		hourlyWage: fc.integer({ min: 10_700, max: 30_000 }),
		fiveOrMoreStaff: fc.boolean(),
		specialty: fc.constantFrom(null, null, null, "agency_rider"),
	});
	const agrees = ({ startsIn, lasts, minutes, ...fields }) => {
		const { weekdays, startTime, specialty } = fields;
		const weeklyHoliday = usualWeeklyHoliday(weekdays);
		let from = addDays("2026-09-01", startsIn);
		// An estimate counts its 40 hours from the first day, and real pay from the weekly holiday.
		if (minutes * weekdays.length > 2400)
			from = addDays(from, (weeklyHoliday + 8 - weekdayOf(from)) % 7);
		const to = addDays(from, lasts);
		const shift = { startTime, endTime: timeAfter(startTime, minutes + 45), breakMinutes: 45 };
		const dates = datesFrom(from, to).filter((date) => weekdays.includes(weekdayOf(date)));
		fc.pre(dates.length > 0);

		const plan = check(planSchema, {
			...fields,
			...shift,
			period: "short",
			startDate: from,
			endDate: to,
		});
		const { spans, byMonth } = estimateCost(plan);
		const { gross, shutdown, publicHoliday, ...lines } = payForWork({
			...fields,
			isRider: specialty !== null,
			contract: { weekdays, minutesPerDay: minutes, weeklyHoliday, firstDay: from, lastDay: to },
			from,
			to,
			shifts: dates.map((date) => ({ date, ...shift })),
		});
		for (const [item, amount] of Object.entries({ ...lines, paidHoliday: publicHoliday }))
			assert.ok(Math.abs(amount - spans.whole.items[item]) <= Object.keys(byMonth).length, item);
	};
	fc.assert(fc.property(plans, agrees), { seed: 17, numRuns: 400 });
});
