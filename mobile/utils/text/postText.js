// These functions word a post's facts, for list rows and the detail screen.
import {
	firstDayLeft,
	groupDigits,
	isOneDay,
	isPaidHourly,
	MAN,
	payFieldOf,
	POST_COUNT_CAP,
	spellWon,
} from "@local-part-time-job/domain";
import i18n, { t } from "../../src/locales/i18n";
import {
	formatDate,
	formatDay,
	formatHours,
	formatMonths,
	formatWeekdays,
	formatWon,
	today,
} from "./format";

/** The specialty, or failing that the category. */
export const formatTrade = ({ category, specialty }) =>
	t(specialty ? `trade.specialty.${specialty}` : `trade.category.${category}`);

/** The days that one would work: the date of a one-day job, otherwise the weekdays. */
export function formatWorkDays({ period, startDate, endDate, weekdays }) {
	if (!isOneDay({ period, startDate, endDate })) return formatWeekdays(weekdays);
	return startDate === today() ? t("common.date.today") : formatDay(startDate);
}

export const formatShift = (post) => `${formatWorkDays(post)} ${formatHours(post)}`;

/**
 * Formats the amount that the owner typed. In Korean, a month's pay is given in 만, as "380만원".
 */
export function formatPayAmount(terms) {
	const amount = terms[payFieldOf(terms)];
	const isInMan = terms.payType === "monthly" && i18n.language === "ko" && amount % MAN === 0;
	return isInMan ? spellWon(amount) : formatWon(amount);
}

/** The pay as it is quoted: "시급 12,000원", "일급 120,000원" or "월급 380만원". */
export const formatWage = (terms) =>
	terms[payFieldOf(terms)]
		? t(`posts.per.${terms.payType ?? "hourly"}`, { wage: formatPayAmount(terms) })
		: t("posts.noPayYet");

/** Says what daily or monthly pay comes to per hour. It returns null for hourly pay. */
export const formatHourlyEquivalent = (terms) =>
	!isPaidHourly(terms) && terms.hourlyWage
		? t("posts.hourlyEquivalent", { wage: formatWon(terms.hourlyWage) })
		: null;

/**
 * Words each requirement of a post, by name. A requirement that the post does not have is falsy.
 */
export function describeNeeds(post) {
	const named = (ids) => ids.map((id) => t(`trade.certificate.${id}`)).join("\n");
	return {
		experience: post.minExperienceMonths
			? t("posts.atLeast", { time: formatMonths(post.minExperienceMonths) })
			: t("posts.anyExperience"),
		required: named(post.requiredCertificates),
		preferred: named(post.preferredCertificates),
		healthCertificate: post.healthCertificateRequired && t("posts.needed"),
		licence: post.licence && t(`trade.licence.${post.licence}`),
		insurance: post.insuranceRequired && t("posts.needed"),
		age: post.adultsOnly && t("posts.field.adultsOnly"),
	};
}

export function formatWorkDates({ period, startDate, endDate }) {
	if (isOneDay({ period, startDate, endDate })) return formatDay(startDate);
	const start = formatDate(startDate);
	return endDate
		? t("common.range", { start, end: formatDate(endDate) })
		: t("posts.from", { start });
}

/** The server stops counting at a cap, so a count that reaches it is shown with a plus sign. */
export const formatPostCount = (count) => groupDigits(count) + (count >= POST_COUNT_CAP ? "+" : "");

/**
 * Says whether an open post has no shift left. A post stays open through its end date, although its
 * last shift may come earlier.
 */
export const isOpenWithNoShift = (post) =>
	post.status === "open" && Boolean(post.endDate) && !firstDayLeft(post, Date.now());
