import { DAY_MS, HOUR_MS, MINUTE_MS } from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";
import { formatWeekdays, formatWon } from "./format";

/**
 * Lists the filters in force, other than the keywords and period. Each has a `label`, and the
 * change that removes it as `undo`.
 */
export function filtersInForce(filters) {
	const each = (name, prefix) =>
		filters[name].map((id) => ({
			label: t(`${prefix}.${id}`),
			undo: { [name]: filters[name].filter((other) => other !== id) },
		}));
	const flag = (name) =>
		filters[name] && { label: t(`posts.field.${name}`), undo: { [name]: null } };
	const { weekdays, minWage } = filters;
	return [
		...each("category", "trade.category"),
		...each("specialty", "trade.specialty"),
		weekdays.length > 0 && { label: formatWeekdays(weekdays), undo: { weekdays: [] } },
		...each("timeOfDay", "posts.dayPart"),
		minWage && {
			label: t("posts.filter.wageFrom", { wage: formatWon(minWage) }),
			undo: { minWage: null },
		},
		flag("beginnersWelcome"),
		flag("paidSameDay"),
		flag("shopChecked"),
	].filter(Boolean);
}

/** All of Home's filters on one line. */
export function formatFilters(filters) {
	const parts = [
		filters.q && `“${filters.q}”`,
		filters.period && t(`trade.period.${filters.period}`),
		...filtersInForce(filters).map(({ label }) => label),
	];
	return parts.filter(Boolean).join(" · ") || t("finding.alerts.everything");
}

const AGES = { days: DAY_MS, hours: HOUR_MS, minutes: MINUTE_MS };

/** Says how long ago a moment was, such as "3시간 전". */
export function formatAge(instant) {
	const age = Date.now() - new Date(instant);
	const unit = Object.keys(AGES).find((name) => age >= AGES[name]);
	return unit
		? t(`finding.age.${unit}`, { number: Math.floor(age / AGES[unit]) })
		: t("finding.age.now");
}
