import { formatKorean, groupDigits, koreanInstant } from "@local-part-time-job/domain";
import i18n, { t } from "../../src/locales/i18n";
import { formatWon, today } from "./format";

export const notBeforeToday = (date) => (date > today() ? date : today());

export const formatMonth = (month) => formatKorean(koreanInstant(`${month}-01`), t("hiring.month"));

/** Formats minutes as hours to one decimal place, so that 450 becomes "7.5 h". */
export const formatWorkHours = (minutes) =>
	t("hiring.hours", { hours: groupDigits(Math.round(minutes / 6) / 10) });

/** Formats a wait in minutes, hours or days, depending on its length. */
export function formatWait(minutes) {
	if (minutes < 60) return t("hiring.minutes", { minutes });
	if (minutes < 48 * 60) return formatWorkHours(minutes);
	return t("hiring.days", { days: Math.round(minutes / 144) / 10 });
}

/** The server gives null in place of a count under 5. */
export const formatReach = (people) =>
	people === null ? t("hiring.reach.few") : t("hiring.people", { people });

export const formatShopSize = ({ fiveOrMoreStaff }) =>
	fiveOrMoreStaff ? t("hiring.size.fiveOrMore") : t("hiring.size.underFive");

export const formatEstimate = (amount, isEstimate) =>
	isEstimate ? t("hiring.about", { amount: formatWon(amount) }) : formatWon(amount);

/** Says by how much a budget would be passed. `overrun` is from the domain's `budgetOverrun`. */
export function formatOverrun({ month, total, excess, unfilled, isEstimate }) {
	const warning = t("hiring.budget.warning", {
		month: formatMonth(month),
		total: formatEstimate(total, isEstimate),
		excess: formatEstimate(excess, isEstimate),
	});
	if (unfilled === 0) return warning;
	const amount = formatEstimate(unfilled, isEstimate);
	return `${warning} ${t("hiring.budget.unfilled", { amount })}`;
}

export const formatTotal = (span) => formatEstimate(span.total, span.estimated.length > 0);

export const formatPerHour = (span) => formatEstimate(span.perHour, span.estimated.length > 0);

/**
 * Shortens a span's total for a narrow column. From a million won, Korean uses 만 and English uses
 * millions.
 */
export function formatRoughly(span) {
	if (span.total < 1_000_000) return formatTotal(span);
	const manwon = Math.round(span.total / 10_000);
	const figure = i18n.language === "ko" ? groupDigits(manwon) : (manwon / 100).toFixed(2);
	return t("hiring.roughly", { figure });
}

export const formatShopName = ({ name, deleted }) =>
	deleted ? t("hiring.report.deleted", { title: name }) : name;
