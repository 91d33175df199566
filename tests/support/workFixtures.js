// The tests of pay for work actually done share these builders.
import { addDays, datesFrom, minutesOf, weekdayOf } from "@local-part-time-job/domain";

export const MON_TO_FRI = [1, 2, 3, 4, 5];

export const timeAfter = (time, minutes) =>
	new Date((minutesOf(time) + minutes) * 60_000).toISOString().slice(11, 16);

export const shiftOn = (date, hours, startTime = "09:00") => ({
	date,
	startTime,
	endTime: timeAfter(startTime, Math.round(hours * 60)),
	breakMinutes: 0,
});

/**
 * Builds work in which every agreed shift was attended. By default the job began a year before
 * `from`.
 */
export function asAgreed({ hours = 4, weekdays = MON_TO_FRI, startTime, contract, ...fields }) {
	const { from = "2027-01-04", to = addDays(from, 6) } = fields;
	const { firstDay = addDays(from, -365), lastDay = to } = contract ?? {};
	return {
		hourlyWage: 12_000,
		fiveOrMoreStaff: true,
		contract: { weekdays, minutesPerDay: hours * 60, weeklyHoliday: 0, firstDay, ...contract },
		from,
		to,
		shifts: datesFrom(addDays(from, -14), to)
			.filter((date) => date >= firstDay && date <= lastDay && weekdays.includes(weekdayOf(date)))
			.map((date) => shiftOn(date, hours, startTime)),
		...fields,
	};
}

/**
 * Returns the same work with the shifts on the dates in `changes` replaced, or removed where null.
 */
export const except = (work, changes) => ({
	...work,
	shifts: [
		...work.shifts.filter(({ date }) => !(date in changes)),
		...Object.entries(changes).flatMap(([date, shift]) => (shift ? shiftOn(date, ...shift) : [])),
	],
});
