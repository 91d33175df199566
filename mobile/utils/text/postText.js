// A post's facts in words, for rows and the detail screen.
import { groupDigits, POST_COUNT_CAP } from "@local-part-time-job/domain";
import i18n from "../../src/locales/i18n";
import { formatDate, formatDay, formatHours, formatWeekdays, formatWon, today } from "./format";

/** The specialty, or failing that the category. */
export const formatTrade = ({ category, specialty }) =>
	i18n.t(specialty ? `trade.specialty.${specialty}` : `trade.category.${category}`);

/** The days that one would work: the date of a one-day job, otherwise the weekdays. */
export function formatWorkDays({ period, startDate, endDate, weekdays }) {
	if (period !== "same_day" && startDate !== endDate) return formatWeekdays(weekdays);
	return startDate === today() ? i18n.t("common.date.today") : formatDay(startDate);
}

export const formatShift = (post) => `${formatWorkDays(post)} ${formatHours(post)}`;

export const formatWage = ({ hourlyWage }) =>
	i18n.t("posts.perHour", { wage: formatWon(hourlyWage) });

export function formatWorkDates({ period, startDate, endDate }) {
	if (period === "same_day" || startDate === endDate) return formatDay(startDate);
	const start = formatDate(startDate);
	return endDate
		? i18n.t("common.range", { start, end: formatDate(endDate) })
		: i18n.t("posts.from", { start });
}

/** The server stops counting at a cap. */
export const formatPostCount = (count) => groupDigits(count) + (count >= POST_COUNT_CAP ? "+" : "");
