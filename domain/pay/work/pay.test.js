import assert from "node:assert/strict";
import { test } from "node:test";
import { hourlyWageWithin, payForWork, WEEKDAYS, workingOfPay, workOfHire } from "../../index.js";
import { asAgreed, except, MON_TO_FRI, shiftOn } from "../../../tests/support/workFixtures.js";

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

test("a partial first week earns a weekly holiday only once it and the partial last week make 7 days", () => {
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

test("a seven-day schedule keeps the weekly holiday that its contract names", () => {
	const terms = { hourlyWage: 12_000, weekdays: WEEKDAYS, startTime: "09:00", endTime: "12:00" };
	const hire = { termsHistory: [{ from: MONDAY, terms }] };
	const sizes = [{ from: MONDAY, fiveOrMoreStaff: true }];
	const work = workOfHire(hire, { stretch: { firstDay: MONDAY }, sizes, weeklyHoliday: 2 });
	const tuesday = { from: TUESDAY, to: TUESDAY, shifts: [shiftOn(TUESDAY, 3)] };
	assert.deepEqual(hoursOf({ ...work, ...tuesday }), { base: 3, holiday: 1.5 });
});
