import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { undone, withLastDay, withStretch, withTerms } from "../hires/changes.js";
import { addDays, koreanDate, koreanInstant, MINUTE_MS } from "../time.js";
import { payOfShift, shutdownPayOf } from "./pay.js";
import { isEmployedOn, plannedShifts, replan } from "./plan.js";
import { clashesWith, datesToCompare, hasBegun, hoursOn } from "./shift.js";
import { spanNear, workedOf } from "./worked.js";

const MONDAY = "2027-04-05";
const NIGHT = { startTime: "18:00", endTime: "02:00", breakMinutes: 30 };
const TERMS = {
	...NIGHT,
	period: "long",
	startDate: MONDAY,
	weekdays: [1, 3, 5],
	hourlyWage: 12_000,
};
const RANGE = { from: MONDAY, to: addDays(MONDAY, 40) };
const SEEDED = { seed: 1, numRuns: 100 };

function follow(hire, stored, now) {
	const { added, changed, removed } = replan(hire, stored, RANGE, now);
	const kept = stored.filter((shift) => !removed.includes(shift));
	return [
		...kept.map((shift) => changed.find(({ id }) => id === shift.id) ?? shift),
		...added.map((shift) => ({ id: shift.date, status: "scheduled", history: [], ...shift })),
	];
}

const step = fc.record({
	hoursLater: fc.integer({ min: 1, max: 100 }),
	kind: fc.constantFrom("terms", "lastDay", "undo"),
	daysAhead: fc.integer({ min: 0, max: 10 }),
	weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
	startTime: fc.constantFrom("09:00", "18:00"),
});

function changed(hire, { kind, daysAhead, weekdays, startTime }, now) {
	const date = addDays(koreanDate(now), daysAhead);
	if (hire.undoneBy)
		return withStretch(hire, { terms: TERMS, firstDay: addDays(date, 1), lastDay: null }, now);
	if (kind === "undo") return undone(hire, "owner", now);
	const from = [date, hire.stretches.at(-1).firstDay].sort()[1];
	if (kind === "lastDay") return withLastDay(hire, from, "owner", now);
	return withTerms(hire, { from, weekdays, startTime }, now);
}

test("after any changes to a hire, the shifts ahead are its plan and those begun are as they were", () => {
	const brief = (shifts) => shifts.map(({ date, startTime }) => `${date} ${startTime}`).sort();
	fc.assert(
		fc.property(fc.array(step, { maxLength: 6 }), (steps) => {
			let now = koreanInstant(MONDAY);
			let hire = withStretch(null, { terms: TERMS, firstDay: MONDAY, lastDay: null }, now);
			let stored = follow(hire, [], now);
			for (const next of steps) {
				now = new Date(+now + next.hoursLater * 60 * MINUTE_MS);
				hire = changed(hire, next, now);
				const begun = stored.filter(
					(shift) =>
						shift.status === "scheduled" && hasBegun(shift, now) && isEmployedOn(hire, shift.date),
				);
				stored = follow(hire, stored, now);
				assert.ok(begun.every((shift) => stored.includes(shift)));
				const tomorrow = addDays(koreanDate(now), 1);
				const ahead = stored.filter(
					({ status, date }) => status === "scheduled" && date >= tomorrow,
				);
				assert.deepEqual(brief(ahead), brief(plannedShifts(hire, tomorrow, RANGE.to)));
			}
		}),
		SEEDED,
	);
});

test("clocking a minute longer never counts for less, and early minutes wait for the owner", () => {
	const plan = hoursOn(MONDAY, NIGHT);
	const at = (minutes) => new Date(+plan.startsAt + minutes * MINUTE_MS);
	const counted = (from, length, earlyCounts) =>
		workedOf({
			...plan,
			status: "done",
			clockIn: at(from),
			clockOut: at(from + length),
			earlyCounts,
		}).minutes;
	fc.assert(
		fc.property(fc.integer({ min: -60, max: 400 }), fc.nat(700), (from, length) => {
			assert.equal(counted(from, length, true), Math.max(0, length - 30));
			assert.equal(counted(from, length, null), Math.max(0, length + Math.min(from, 0) - 30));
			assert.ok(counted(from, length + 1, null) >= counted(from, length, null));
		}),
		SEEDED,
	);
});

test("typed hours fall on the day nearest the plan", () => {
	const late = hoursOn(MONDAY, { startTime: "23:30", endTime: "04:00" });
	assert.deepEqual(spanNear(late, { startTime: "00:10", endTime: "04:00" }), {
		from: koreanInstant("2027-04-06", "00:10").toISOString(),
		until: koreanInstant("2027-04-06", "04:00").toISOString(),
	});
});

test("a clash is an overlap in hours, across midnight too", () => {
	const held = [hoursOn(MONDAY, NIGHT)];
	const clashes = (startDate, startTime, endTime) =>
		clashesWith({ period: "same_day", startDate, startTime, endTime }, held).length;
	assert.equal(clashes(MONDAY, "12:00", "18:00"), 0);
	assert.equal(clashes("2027-04-06", "01:00", "05:00"), 1);
	assert.equal(clashes("2027-04-04", "22:00", "19:00"), 1);
	assert.equal(clashesWith({ ...TERMS, weekdays: [2] }, held).length, 0);
	assert.equal(clashesWith(TERMS, held).length, 1);
});

test("a post is checked for clashes over its own first weeks, however far ahead they are", () => {
	const dates = (post) => Object.values(datesToCompare({ ...TERMS, ...post }, MONDAY));
	assert.deepEqual(dates({ startDate: "2027-01-01" }), ["2027-04-04", "2027-05-11"]);
	const august = { period: "short", startDate: "2027-08-02", endDate: "2027-08-04" };
	assert.deepEqual(dates(august), ["2027-08-01", "2027-08-05"]);
	assert.deepEqual(dates({ period: "same_day" }), ["2027-04-04", "2027-04-06"]);
});

test("a shift's pay includes its night premium, and cancelling it may cost 70% from five staff", () => {
	const shift = {
		...hoursOn(MONDAY, NIGHT),
		status: "scheduled",
		terms: TERMS,
		plannedFor: MONDAY,
		stretch: { firstDay: MONDAY, lastDay: null },
	};
	const large = { ...shift, fiveOrMoreStaff: true };
	assert.deepEqual([payOfShift(shift), shutdownPayOf(shift)], [90_000, 0]);
	assert.deepEqual([payOfShift(large), shutdownPayOf(large)], [112_500, 63_000]);
	const rider = { ...large, terms: { ...TERMS, specialty: "agency_rider" } };
	assert.deepEqual([payOfShift(rider), shutdownPayOf(rider)], [90_000, 0]);
});
