// This file holds the limits on what a worker under 18 may do for one owner (LSA 69 and 70).
import { MINOR_LIMITS } from "../papers/contract.js";
import { sum } from "../pay/arithmetic.js";
import { splitShift } from "../pay/shift.js";
import { addDays, weekdayOf } from "../time.js";

export const mondayOf = (date) => addDays(date, -((weekdayOf(date) + 6) % 7));

/**
 * Says why a minor may not work the `added` shifts together with the `others`, as `{ kind, date }`,
 * or gives undefined if the minor may. The kind is "at_night", "hours", or "barred" for a shift
 * that is `adultsOnly`. Only the days and weeks of the added shifts are checked.
 */
export function minorBreachIn(added, others, { hasPermit }) {
	const measured = (shift) => ({ ...shift, ...splitShift(shift), week: mondayOf(shift.date) });
	const judged = added.map(measured);
	const all = [...judged, ...others.map(measured)];
	const paidIn = (span, shift) =>
		sum(all.filter((other) => other[span] === shift[span]).map(({ paid }) => paid));
	for (const shift of judged) {
		const { date } = shift;
		if (shift.night > 0 && !hasPermit) return { kind: "at_night", date };
		if (shift.adultsOnly) return { kind: "barred", date };
		const { agreedDay, agreedWeek } = MINOR_LIMITS;
		if (paidIn("date", shift) > agreedDay || paidIn("week", shift) > agreedWeek)
			return { kind: "hours", date };
	}
}
