import { termsOn } from "../../hires/hire.js";
import { hasFiveStaffOn } from "../hireCost.js";
import { isAgencyRider, wageOn } from "../job.js";
import { RATES } from "../rateTable.js";
import { splitShift } from "../shift.js";
import { mayRestOn, usualWeeklyHoliday } from "../weeklyHoliday.js";

/**
 * Gives some terms as they are paid on a date. Once the minimum wage has risen above them, the pay is
 * that minimum by the hour, and a daily or monthly amount no longer applies.
 */
export function termsAsPaid(terms, date, rates = RATES) {
	const hourlyWage = wageOn({ ...terms, isRider: isAgencyRider(terms) }, date, rates);
	if (hourlyWage === terms.hourlyWage) return terms;
	return { ...terms, hourlyWage, payType: "hourly", payAmount: null };
}

/**
 * Turns one `stretch` of a hire into the input of `payForWork`, apart from the period and the
 * shifts. New terms, the shop's `sizes` and each rise in the minimum wage apply from their own
 * dates. A chosen `weeklyHoliday` is used for as long as the schedule allows it.
 */
export function workOfHire(hire, { stretch, sizes, weeklyHoliday }, rates = RATES) {
	const { firstDay, lastDay } = stretch;
	function termsFrom(date) {
		const terms = termsAsPaid(termsOn(hire, date), date, rates);
		const { weekdays, startTime, endTime, breakMinutes, perDeliveryFee, payType, payAmount } =
			terms;
		const [shift, isRider] = [{ startTime, endTime, breakMinutes }, isAgencyRider(terms)];
		const isChosen = Number.isInteger(weeklyHoliday) && mayRestOn(weeklyHoliday, weekdays);
		return {
			hourlyWage: terms.hourlyWage,
			fiveOrMoreStaff: hasFiveStaffOn(sizes, date),
			isRider,
			perDeliveryFee,
			payType,
			payAmount,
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
