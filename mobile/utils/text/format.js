// Values as people read them, in the present language. A component that calls these must also
// call useTranslation, so that it is drawn again when the language changes.
import {
	formatKorean,
	groupDigits,
	koreanDate,
	koreanInstant,
	weekdayOf,
} from "@local-part-time-job/domain";
import i18n from "../../src/locales/i18n";

/** Monday first, as shops write their weeks. */
export const WEEK_ORDER = [1, 2, 3, 4, 5, 6, 0];

const NAMED_WEEKS = { 1234560: "every", 12345: "weekdays", 60: "weekend" };

export const today = () => koreanDate(Date.now());

export const formatWon = (amount) => i18n.t("common.won", { amount: groupDigits(amount) });

export const formatWeekday = (day) => i18n.t(`common.weekday.${day}`);

export function formatWeekdays(days) {
	const ordered = WEEK_ORDER.filter((day) => days.includes(day));
	const name = NAMED_WEEKS[ordered.join("")];
	if (name) return i18n.t(`common.days.${name}`);
	const labels = ordered.map(formatWeekday);
	// Alone, "일" and "월" read as "day" and "month".
	if (labels.length === 1) return i18n.t("common.days.one", { day: labels[0] });
	const isLongRun = ordered.length > 3 && WEEK_ORDER.join("").includes(ordered.join(""));
	return isLongRun
		? i18n.t("common.range", { start: labels[0], end: labels.at(-1) })
		: labels.join("·");
}

/** "1월 6일", with the year if it is not this one. */
export function formatDate(date) {
	const isThisYear = date.slice(0, 4) === today().slice(0, 4);
	return formatKorean(
		koreanInstant(date),
		i18n.t(isThisYear ? "common.date.day" : "common.date.dayOfYear"),
	);
}

/** "1월 6일 (수)" */
export const formatDay = (date) => `${formatDate(date)} (${formatWeekday(weekdayOf(date))})`;

/** The time for a moment today, otherwise the date. */
export const formatWhen = (instant) =>
	koreanDate(instant) === today()
		? formatKorean(instant, "HH:mm")
		: formatDate(koreanDate(instant));

export const formatHours = ({ startTime: start, endTime: end }) =>
	i18n.t(end < start && end !== "00:00" ? "common.nextDay" : "common.range", {
		start,
		end: end.replace("00:00", "24:00"),
	});

/** 14 is "1년 2개월". */
export function formatMonths(total) {
	const [years, months] = [Math.floor(total / 12), total % 12];
	const parts = [
		years > 0 && i18n.t("common.months.years", { years }),
		(months > 0 || years === 0) && i18n.t("common.months.months", { months }),
	];
	return parts.filter(Boolean).join(" ");
}
