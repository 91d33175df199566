// These functions format values in the current language. A component that calls them must also call
// useTranslation, so that it is drawn again when the language changes.
import {
	formatKorean,
	groupDigits,
	koreanDate,
	koreanInstant,
	weekdayOf,
} from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";

/** The week starts on Monday, as it does on shops' rotas. */
export const WEEK_ORDER = [1, 2, 3, 4, 5, 6, 0];

const NAMED_WEEKS = { 1234560: "every", 12345: "weekdays", 60: "weekend" };

export const today = () => koreanDate(Date.now());

export const formatWon = (amount) => t("common.won", { amount: groupDigits(amount) });

export const formatWeekday = (day) => t(`common.weekday.${day}`);

export function formatWeekdays(days) {
	const ordered = WEEK_ORDER.filter((day) => days.includes(day));
	const name = NAMED_WEEKS[ordered.join("")];
	if (name) return t(`common.days.${name}`);
	const labels = ordered.map(formatWeekday);
	// A single day is written in full, because "일" and "월" alone would read as "day" and "month".
	if (labels.length === 1) return t("common.days.one", { day: labels[0] });
	const isLongRun = ordered.length > 3 && WEEK_ORDER.join("").includes(ordered.join(""));
	return isLongRun ? t("common.range", { start: labels[0], end: labels.at(-1) }) : labels.join("·");
}

/** Formats a date as "1월 6일", adding the year if it is not the current one. */
export function formatDate(date) {
	const isThisYear = date.slice(0, 4) === today().slice(0, 4);
	return formatKorean(
		koreanInstant(date),
		t(isThisYear ? "common.date.day" : "common.date.dayOfYear"),
	);
}

/** Formats a date with its weekday, as "1월 6일 (수)". */
export const formatDay = (date) => `${formatDate(date)} (${formatWeekday(weekdayOf(date))})`;

/** Formats a moment as its time if it is today, and otherwise as its date. */
export const formatWhen = (instant) =>
	koreanDate(instant) === today()
		? formatKorean(instant, "HH:mm")
		: formatDate(koreanDate(instant));

export const formatHours = ({ startTime: start, endTime: end }) =>
	t(end < start && end !== "00:00" ? "common.nextDay" : "common.range", {
		start,
		end: end.replace("00:00", "24:00"),
	});

/** Formats a number of months, so that 14 becomes "1년 2개월". */
export function formatMonths(total) {
	const [years, months] = [Math.floor(total / 12), total % 12];
	const parts = [
		years > 0 && t("common.months.years", { years }),
		(months > 0 || years === 0) && t("common.months.months", { months }),
	];
	return parts.filter(Boolean).join(" ");
}

/** Formats a length of time as "7시간 30분". Pay is by the minute, so it is not rounded to hours. */
export function formatMinutes(total) {
	const [hours, minutes] = [Math.floor(total / 60), Math.round((total % 60) * 100) / 100];
	const parts = [
		hours > 0 && t("common.duration.hours", { hours }),
		(minutes > 0 || hours === 0) && t("common.duration.minutes", { minutes }),
	];
	return parts.filter(Boolean).join(" ");
}
