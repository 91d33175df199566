// What one shift is worth, for its card: the payslip's rules, applied to that shift alone.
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
 * The pay for the hours worked or else planned, or null if there is none. Weekly holiday pay depends
 * on the whole week, so it is left out. A paid holiday goes with that day's agreed shift.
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
