import { termsOn } from "../../hires/hire.js";
import { hasFiveStaffOn } from "../hireCost.js";
import { isAgencyRider, wageOn } from "../job.js";
import { RATES } from "../rateTable.js";
import { splitShift } from "../shift.js";

/** The weekly holiday of someone who works these weekdays: Sunday, or else the last free day before it. */
export const usualWeeklyHoliday = (weekdays) =>
	[0, 6, 5, 4, 3, 2, 1].find((day) => !weekdays.includes(day)) ?? 0;

/**
 * What `payForWork` needs of one `stretch` of a hire, apart from the period and the shifts. New terms,
 * the shop's `sizes` and each rise of the minimum wage apply from their own dates. A chosen
 * `weeklyHoliday` holds for as long as it is a free day.
 */
export function workOfHire(hire, { stretch, sizes, weeklyHoliday }, rates = RATES) {
	const { firstDay, lastDay } = stretch;
	function termsFrom(date) {
		const terms = termsOn(hire, date);
		const { weekdays, startTime, endTime, breakMinutes, perDeliveryFee, payType, payAmount } =
			terms;
		const [shift, isRider] = [{ startTime, endTime, breakMinutes }, isAgencyRider(terms)];
		const hourlyWage = wageOn({ ...terms, isRider }, date, rates);
		const isChosen = Number.isInteger(weeklyHoliday) && !weekdays.includes(weeklyHoliday);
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
