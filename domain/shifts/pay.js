// What one shift is worth, for its card. A payslip works from whole weeks instead.
import { wageFor } from "../pay/arithmetic.js";
import { shiftPay, splitShift } from "../pay/shift.js";
import { SHUTDOWN_PERCENT } from "../pay/work/parts.js";

/** The day's wage and premiums, for the hours worked or else planned. Null if it pays nothing. */
export function payOfShift(shift) {
	const { status, worked, terms, fiveOrMoreStaff } = shift;
	if (status === "cancelled" || status === "no_show" || worked?.minutes === 0) return null;
	const { startTime, endTime, breakMinutes } = worked ?? shift;
	const { hourlyWage, perDeliveryFee } = terms;
	const { total } = shiftPay({ startTime, endTime, breakMinutes, hourlyWage, fiveOrMoreStaff });
	return total + (worked?.deliveries ?? 0) * (perDeliveryFee ?? 0);
}

/** The least that a shop may owe for cancelling a shift. It is 0 under five staff. */
export const shutdownPayOf = (shift) =>
	shift.fiveOrMoreStaff
		? wageFor((splitShift(shift).paid * SHUTDOWN_PERCENT) / 100, shift.terms.hourlyWage)
		: 0;
