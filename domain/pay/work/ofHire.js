import { termsOn } from "../../hires/hire.js";
import { hasFiveStaffOn } from "../hireCost.js";
import { isAgencyRider, wageOn } from "../job.js";
import { RATES } from "../rateTable.js";
import { splitShift } from "../shift.js";
import { mayRestOn, usualWeeklyHoliday } from "../weeklyHoliday.js";

/**
 * Turns one `stretch` of a hire into the input of `payForWork`, apart from the period and the
 * shifts. New terms, the shop's `sizes` and each rise in the minimum wage apply from their own
 * dates. A chosen `weeklyHoliday` is used for as long as the schedule allows it.
 */
export function workOfHire(hire, { stretch, sizes, weeklyHoliday }, rates = RATES) {
	const { firstDay, lastDay } = stretch;
	function termsFrom(date) {
		const terms = termsOn(hire, date);
		const { weekdays, startTime, endTime, breakMinutes, perDeliveryFee, payType, payAmount } =
			terms;
		const [shift, isRider] = [{ startTime, endTime, breakMinutes }, isAgencyRider(terms)];
		const hourlyWage = wageOn({ ...terms, isRider }, date, rates);
		const isChosen = Number.isInteger(weeklyHoliday) && mayRestOn(weeklyHoliday, weekdays);
		return {
			hourlyWage,
			fiveOrMoreStaff: hasFiveStaffOn(sizes, date),
			isRider,
			perDeliveryFee,
			// If the minimum wage has risen above what a daily or monthly amount pays, that amount no
			// longer applies.
			...(hourlyWage === terms.hourlyWage && { payType, payAmount }),
			contract: {
				weekdays,
				minutesPerDay: splitShift(shift).paid,
				weeklyHoliday: isChosen ? weeklyHoliday : usualWeeklyHoliday(weekdays),
				shift,
			},
		};
	}
	const dates = [...hire.termsHistory, ...sizes, ...rates.minimumHourlyWage].map(
		({ from }) => from,
	);
	const changeDates = [...new Set(dates)].filter(
		(date) => date > firstDay && date <= (lastDay ?? date),
	);
	const first = termsFrom(firstDay);
	return {
		...first,
		contract: { ...first.contract, firstDay, lastDay },
		changes: changeDates.sort().map((from) => ({ from, ...termsFrom(from) })),
	};
}
