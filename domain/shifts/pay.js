// This file prices one shift for its card, by applying the payslip's rules to that shift alone.
import { workOfHire } from "../pay/work/ofHire.js";
import { payForWork } from "../pay/work/pay.js";

/** `shift` is the API's record, and `happened` holds its hours as worked or as cancelled. */
function payOfDay(shift, happened, rates) {
	const { date, plannedFor, terms, stretch, fiveOrMoreStaff, weeklyHoliday } = shift;
	const from = stretch.firstDay;
	const place = { stretch, sizes: [{ from, fiveOrMoreStaff }], weeklyHoliday };
	const work = workOfHire({ termsHistory: [{ from, terms }] }, place, rates);
	const excusedDays = plannedFor && plannedFor !== date ? [plannedFor] : [];
	return payForWork({ ...work, from: date, to: date, shifts: [], excusedDays, ...happened }, rates);
}

/**
 * Gives the pay for the hours that were worked or, before that, planned. It is null for a shift
 * that earns nothing. Weekly holiday pay depends on the whole week, so it is left out. The pay for
 * a public holiday is counted only on that day's contracted shift.
 */
export function payOfShift(shift, rates) {
	const { status, worked, stretch } = shift;
	if (!stretch || status === "cancelled" || status === "no_show" || worked?.minutes === 0)
		return null;
	const pay = payOfDay(shift, { shifts: [worked ?? { ...shift, deliveries: 0 }] }, rates);
	return pay.gross - pay.weeklyHoliday - (shift.plannedFor === shift.date ? 0 : pay.publicHoliday);
}

/** The shutdown pay that a payslip would hold if the shop cancelled this shift. */
export const shutdownPayOf = (shift, rates) =>
	shift.stretch
		? payOfDay(shift, { cancelledShifts: [{ ...shift, deliveries: 0 }] }, rates).shutdown
		: 0;
