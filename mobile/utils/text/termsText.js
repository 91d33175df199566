// These functions word the terms of a post or a hire. A component that calls them must also call
// useTranslation, as format.js explains.
import { distanceBetween, formatDistance, leastBreakMinutes } from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";
import { formatDay, formatHours, formatWon } from "./format";
import { formatWage, formatWorkDates, formatWorkDays } from "./postText";

function formatBreak(terms) {
	const minutes = terms.breakMinutes ?? leastBreakMinutes(terms);
	return minutes > 0 && t("posts.unpaidMinutes", { minutes });
}

const READINGS = {
	title: (terms) => terms.title,
	shop: (terms) => terms.shopName,
	address: (terms) => terms.addressText,
	pay: formatWage,
	fee: (terms) => terms.perDeliveryFee > 0 && formatWon(terms.perDeliveryFee),
	payNote: (terms) => terms.monthlyPayNote,
	payDay: (terms) => terms.paidSameDay && t("hires.term.sameDay"),
	period: (terms) => t(`trade.period.${terms.period}`),
	dates: formatWorkDates,
	days: formatWorkDays,
	hours: formatHours,
	break: formatBreak,
};

const labelOf = (name) => t(`hires.term.${name}`);

/** Those of the terms in `names` that have a value, each as `{ label, value }`. */
export const describeTerms = (terms, names) =>
	names
		.map((name) => ({ label: labelOf(name), value: READINGS[name](terms) }))
		.filter(({ value }) => value);

/** A line for each term that reads differently, such as "급여: 시급 15,000원 → 시급 14,000원". */
export function describeChanges(before, after) {
	const lines = Object.entries(READINGS).flatMap(([name, read]) => {
		const [was, is] = [before, after].map((terms) => read(terms) || t("hires.term.none"));
		return was === is ? [] : `${labelOf(name)}: ${was} → ${is}`;
	});
	// A pin can be moved while the address stays as it was typed.
	const metres = distanceBetween(before, after);
	if (metres >= 1) lines.push(t("hires.term.moved", { distance: formatDistance(metres) }));
	return lines;
}

/** The days that a hire runs, such as "1월 11일 (월)부터". */
export function formatHireDates({ firstDay, lastDay }) {
	const start = formatDay(firstDay);
	if (!lastDay) return t("posts.from", { start });
	return lastDay === firstDay ? start : t("common.range", { start, end: formatDay(lastDay) });
}
