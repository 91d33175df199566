// These functions fill in a new post from a template, or from one of the owner's earlier posts.
import { wageFloor } from "../pay/rates.js";
import {
	addDays,
	daysBetween,
	koreanDate,
	koreanInstant,
	koreanTime,
	MINUTE_MS,
	minutesOf,
	weekdayOf,
} from "../time.js";
import { isPaidHourly } from "./pay.js";
import { shiftMinutes, touchesNight } from "./schedule.js";

const LAST_START_MINUTES = 23 * 60 + 30;
const SHORTEST_SHIFT_MINUTES = 120;

/**
 * Moves a shift to today. If its start has passed, it starts at the next half hour. It keeps its
 * end time unless that would leave under two hours, in which case it keeps its length.
 */
function shiftToday(shift, now) {
	const startDate = koreanDate(now);
	const timeAt = (minutes) => koreanTime(koreanInstant(startDate).getTime() + minutes * MINUTE_MS);
	const soonest = Math.ceil(minutesOf(koreanTime(now)) / 30) * 30;
	const [planned, length] = [minutesOf(shift.startTime), shiftMinutes(shift)];
	const start = Math.max(planned, Math.min(soonest, LAST_START_MINUTES));
	const end =
		planned + length - start >= SHORTEST_SHIFT_MINUTES ? planned + length : start + length;
	return {
		startDate,
		endDate: null,
		weekdays: null,
		startTime: timeAt(start),
		endTime: timeAt(end),
	};
}

/**
 * A long job starts tomorrow. A short job, which has a number of `days`, starts when its run of
 * weekdays next begins.
 */
function upcomingDates({ weekdays, days }, now) {
	const tomorrow = addDays(koreanDate(now), 1);
	if (!days) return { startDate: tomorrow, endDate: null };
	const firstDay = weekdays.find((day) => !weekdays.includes((day + 6) % 7)) ?? weekdayOf(tomorrow);
	const startDate = addDays(tomorrow, (firstDay - weekdayOf(tomorrow) + 7) % 7);
	return { startDate, endDate: addDays(startDate, days - 1) };
}

/**
 * Gives a template's post fields in a `language`, dated from `now`. Hourly pay starts at the
 * minimum wage. A trade that is paid by the day or the month earns well above that, so its amount
 * is left blank.
 */
export function postFromTemplate(template, { language, now, rates }) {
	const { title, description, days, ...fields } = template;
	const schedule =
		template.period === "same_day" ? shiftToday(template, now) : upcomingDates(template, now);
	return {
		...fields,
		...schedule,
		title: title[language],
		description: description[language],
		hourlyWage: isPaidHourly(template) ? wageFloor(schedule, koreanDate(now), rates) : null,
		adultsOnly: touchesNight({ ...template, ...schedule }),
	};
}

/**
 * Moves dates that have already begun into the future. With no end date, the start becomes today.
 * With one, both move by whole weeks so that they keep their weekdays.
 */
function datesMovedOn({ startDate, endDate }, today) {
	const late = Math.max(0, daysBetween(startDate, today));
	const shift = endDate ? Math.ceil(late / 7) * 7 : late;
	return { startDate: addDays(startDate, shift), endDate: endDate && addDays(endDate, shift) };
}

/** An earlier post with the dates and wage that would let it be published at `now`. */
export function repeatPost(post, { now, rates }) {
	const today = koreanDate(now);
	const schedule = post.period === "same_day" ? shiftToday(post, now) : datesMovedOn(post, today);
	const next = { ...post, ...schedule };
	return {
		...next,
		hourlyWage: post.hourlyWage && Math.max(post.hourlyWage, wageFloor(next, today, rates)),
		adultsOnly: post.adultsOnly || (touchesNight(next) && !touchesNight(post)),
	};
}
