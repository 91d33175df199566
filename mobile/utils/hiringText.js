import { groupDigits } from "@local-part-time-job/domain";
import i18n from "../src/locales/i18n";
import { formatWon } from "./format";

export const formatMonth = (month) =>
	i18n.t("hiring.month", { year: month.slice(0, 4), month: Number(month.slice(5)) });

/** 450 minutes are "7.5 h". */
export const formatWorkHours = (minutes) =>
	i18n.t("hiring.hours", { hours: Math.round(minutes / 6) / 10 });

/** In minutes, hours or days, whichever reads best. */
export function formatWait(minutes) {
	if (minutes === null) return "–";
	if (minutes < 60) return i18n.t("hiring.minutes", { minutes });
	if (minutes < 48 * 60) return formatWorkHours(minutes);
	return i18n.t("hiring.days", { days: Math.round(minutes / 144) / 10 });
}

/** The server gives null in place of a count under 5. */
export const formatReach = (people) =>
	people === null ? i18n.t("hiring.reach.few") : i18n.t("hiring.people", { people });

export const formatEstimate = (amount, isEstimate) =>
	isEstimate ? i18n.t("hiring.about", { amount: formatWon(amount) }) : formatWon(amount);

/** Short enough for a narrow column: Korean counts in 만, English in thousands. */
export function formatRoughly(amount) {
	const thousands = Math.round(amount / 1000);
	const figure = groupDigits(i18n.language === "ko" ? thousands / 10 : thousands);
	return i18n.t("hiring.roughly", { figure });
}
