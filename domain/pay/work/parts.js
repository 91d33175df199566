// This file breaks a day's pay into parts. A part is `{ minutes, hourlyWage, percent }` or, for
// deliveries, `{ count, fee }`.
import { sum } from "../arithmetic.js";
import { PREMIUM_PERCENT, STANDARD_DAY_MINUTES } from "../shift.js";

/** A shop with five or more staff pays this percentage for a shift that it cancels (LSA 46). */
const SHUTDOWN_PERCENT = 70;

/** Gives the parts of a day's pay, grouped by item. `day` comes from `daysOfWork`. */
export function partsOfDay(day) {
	const { hourlyWage, perDeliveryFee, job } = day.terms;
	const part = (minutes, percent = 100) => ({ minutes, hourlyWage, percent });
	const premium = (item, minutes, percent = PREMIUM_PERCENT) =>
		part(job.exempt[item] ? 0 : minutes, percent);
	const onHoliday = day.isHoliday ? day.worked : 0;
	const pastEightHours = Math.max(0, onHoliday - STANDARD_DAY_MINUTES);
	const isShutdownDue =
		job.fiveOrMoreStaff && !job.isRider && !(day.isPaidHoliday && day.contracted);
	return {
		base: [part(day.worked)],
		weeklyHoliday: [part(day.weeklyHoliday)],
		overtime: [premium("overtime", day.overtime)],
		night: [premium("night", day.night)],
		holiday: [
			premium("holiday", onHoliday - pastEightHours),
			premium("holiday", pastEightHours, 2 * PREMIUM_PERCENT),
		],
		publicHoliday: [part(day.isPaidHoliday ? day.contracted : 0)],
		shutdown: [part(isShutdownDue ? day.cancelled : 0, SHUTDOWN_PERCENT)],
		deliveries: [{ count: day.deliveries, fee: perDeliveryFee ?? 0 }],
	};
}

const amountOf = (part) =>
	"fee" in part ? part.count * part.fee : (part.minutes * part.hourlyWage * part.percent) / 6000;

/** Adds up some parts, in won, without rounding. */
export const amountOfParts = (parts) => sum(parts.map(amountOf));

export const amountOfDay = (day) => amountOfParts(Object.values(partsOfDay(day)).flat());

/** Adds up the parts that have the same price, and leaves out the empty ones. */
export function mergeParts(parts) {
	const merged = new Map();
	for (const part of parts.filter((part) => amountOf(part) > 0)) {
		const price = [part.fee, part.hourlyWage, part.percent].join();
		const quantity = "fee" in part ? "count" : "minutes";
		const before = merged.get(price)?.[quantity] ?? 0;
		merged.set(price, { ...part, [quantity]: before + part[quantity] });
	}
	return [...merged.values()];
}
