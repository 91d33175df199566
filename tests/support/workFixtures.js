// Builders that the tests of real pay share.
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

/** Work with every agreed shift attended, in a job that began a year before `from` unless it says. */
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

/** The same work, where each date of `changes` has that shift in place of its own, or with null none. */
export const except = (work, changes) => ({
	...work,
	shifts: [
		...work.shifts.filter(({ date }) => !(date in changes)),
		...Object.entries(changes).flatMap(([date, shift]) => (shift ? shiftOn(date, ...shift) : [])),
	],
});
