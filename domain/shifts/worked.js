// This file decides which hours of a shift count for pay.
import { shiftMinutes } from "../posts/schedule.js";
import { DAY_MS, koreanDate, koreanInstant, koreanTime, MINUTE_MS } from "../time.js";
import { stageOf } from "./shift.js";

const minutesBetween = (from, until) =>
	(new Date(until).getTime() - new Date(from).getTime()) / MINUTE_MS;

/**
 * Gives the minutes that were clocked before the planned start. It gives 0 once both sides have
 * agreed the hours, since nothing is then left to decide.
 */
export function earlyMinutesOf({ agreed, clockIn, clockOut, startsAt }) {
	if (agreed || !clockIn) return 0;
	const early = minutesBetween(clockIn, startsAt);
	return Math.max(0, clockOut ? Math.min(early, minutesBetween(clockIn, clockOut)) : early);
}

function clockedSpan(shift) {
	const uncounted = shift.earlyCounts ? 0 : earlyMinutesOf(shift);
	const from = new Date(shift.clockIn).getTime() + uncounted * MINUTE_MS;
	return { from, until: shift.clockOut, breakMinutes: shift.breakMinutes };
}

/** Turns a span of `{ from, until, breakMinutes }` into Korean clock times and paid `minutes`. */
export function describeSpan({ from, until, breakMinutes }) {
	const length = minutesBetween(from, until);
	const unpaid = Math.min(breakMinutes, length);
	return {
		startTime: koreanTime(from),
		endTime: koreanTime(until),
		breakMinutes: unpaid,
		minutes: length - unpaid,
	};
}

/**
 * Gives the hours that count for a finished shift, or null if it is not finished. The work belongs
 * to the shift's own date, even if it ran past midnight.
 */
export function workedOf(shift) {
	if (shift.status !== "done") return null;
	const span = describeSpan(shift.agreed ?? clockedSpan(shift));
	return { date: shift.date, ...span, deliveries: shift.deliveries ?? 0 };
}

/**
 * Turns typed hours into the moments nearest to the planned shift. For a shift planned at 23:30,
 * "00:10" therefore means the next day.
 */
export function spanNear(shift, { startTime, endTime }) {
	const planned = new Date(shift.startsAt).getTime();
	const sameDay = koreanInstant(koreanDate(planned), startTime).getTime();
	const from = sameDay + Math.round((planned - sameDay) / DAY_MS) * DAY_MS;
	const until = from + shiftMinutes({ startTime, endTime }) * MINUTE_MS;
	return { from: new Date(from).toISOString(), until: new Date(until).toISOString() };
}

export const isDisputed = ({ proposal, disputed, status, reply, excused }) =>
	Boolean(proposal || disputed || (status === "no_show" && reply && !excused));

/** Whether the worker is still to come to this shift, or is at it. */
export const isUpcoming = (shift, now) =>
	["scheduled", "confirmed", "late", "working"].includes(stageOf(shift, now));

export const hasEarlyQuestion = (shift) => shift.earlyCounts === null && earlyMinutesOf(shift) > 0;

const spanOf = ({ startsAt, endsAt }) => [startsAt, endsAt].map((at) => new Date(at).getTime());

/** Gives what is left of a span, as up to two spans, once another is taken out of it. */
const without = ([from, until], [takenFrom, takenUntil]) =>
	[
		[from, Math.min(until, takenFrom)],
		[Math.max(from, takenUntil), until],
	].filter(([start, end]) => start < end);

/**
 * Gives the hours that the shop cancelled, each only once, and without those that were worked on a
 * shift added in their place. The break is taken to lie in the hours that are not lost.
 */
function hoursLost(shifts) {
	const counted = shifts.filter(({ status }) => status === "done").map(spanOf);
	return shifts
		.filter(({ cancelledBy }) => cancelledBy === "owner")
		.flatMap(({ id, date, breakMinutes, ...shift }) => {
			const whole = spanOf(shift);
			const left = counted.reduce(
				(spans, taken) => spans.flatMap((span) => without(span, taken)),
				[whole],
			);
			counted.push(whole);
			return left.map(([from, until]) => ({
				...{ id, date, startTime: koreanTime(from), endTime: koreanTime(until) },
				breakMinutes: Math.max(
					0,
					breakMinutes - minutesBetween(...whole) + minutesBetween(from, until),
				),
			}));
		});
}

/**
 * Sorts one hire's shifts into the lists that pay needs. `shifts`, `excusedDays` and
 * `cancelledShifts` are passed to `payForWork`. The other lists hold the ids of shifts whose hours
 * are not yet certain.
 */
export function workRecord(all, now) {
	const shifts = all.filter((shift) => shift.cancelledBy !== "hire");
	const idsOf = (test) => shifts.filter(test).map((shift) => shift.id);
	const isAt = (stages) => (shift) => stages.includes(stageOf(shift, now));
	return {
		shifts: shifts.filter(isAt(["done"])).map((shift) => ({ id: shift.id, ...workedOf(shift) })),
		excusedDays: shifts
			.filter(({ plannedFor, date, excused }) => plannedFor && (excused || plannedFor !== date))
			.map((shift) => shift.plannedFor),
		cancelledShifts: hoursLost(shifts),
		unclocked: idsOf(isAt(["unclocked", "unfinished"])),
		disputed: idsOf(isDisputed),
		earlyUndecided: idsOf(hasEarlyQuestion),
		upcoming: idsOf((shift) => isUpcoming(shift, now)),
	};
}
