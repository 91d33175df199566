// A component that calls these functions must also call useTranslation, as format.js explains.
import {
	addDays,
	CERTIFICATES,
	DAY_MS,
	formatDistance,
	formatKorean,
	koreanDate,
	PERIODS,
} from "@local-part-time-job/domain";
import { t } from "../../src/locales/i18n";
import { formatDate, formatMonths, formatWeekdays, formatWhen } from "./format";

export const STATUS_HUES = {
	submitted: "amber",
	sent: "amber",
	offered: "amber",
	reviewed: "sky",
	accepted: "sky",
	hired: "green",
	ended: "slate",
	rejected: "rose",
	declined: "rose",
	withdrawn: "slate",
	expired: "slate",
};

/**
 * An accepted offer keeps that status for good, so the owner's decision is shown in its place once
 * there is one.
 */
export const shownStatus = ({ status, result }) =>
	result && result !== "submitted" ? result : status;

/**
 * A seeker who is waiting for the owner's decision but never applied must have accepted an offer,
 * so their standing is shown as "accepted".
 */
export const shownStanding = ({ standing, application }) =>
	standing === "submitted" && !application ? "accepted" : standing;

/**
 * An offer that expires before this hour is described as expiring on the night of the day before.
 */
const DAYBREAK = "06:00";

function formatDeadline(expiresAt) {
	const [date, time] = [koreanDate(expiresAt), formatKorean(expiresAt, "HH:mm")];
	const dayBefore = formatDate(addDays(date, -1));
	const isNear = new Date(expiresAt) - Date.now() < DAY_MS;
	if (!isNear && time < DAYBREAK) return dayBefore;
	return time === "00:00" ? `${dayBefore} 24:00` : `${formatDate(date)} ${time}`;
}

/** Says by when an offer must be answered, or otherwise when the application or offer was sent. */
export function formatDateline({ application, offer }) {
	if (offer?.status === "sent")
		return t("people.mine.answerBy", { when: formatDeadline(offer.expiresAt) });
	return application
		? t("people.mine.appliedOn", { when: formatWhen(application.createdAt) })
		: offer && t("people.mine.offeredOn", { when: formatWhen(offer.createdAt) });
}

/**
 * Returns the badge for a post that the seeker has applied to. It says "applied", unless the seeker
 * was hired or withdrew.
 */
export const appliedLook = (status) =>
	status === "withdrawn" || status === "hired"
		? { label: t(`people.status.${status}`) }
		: { label: t("people.apply.applied"), icon: "checkmark-circle" };

export const listLabels = (prefix, ids) => ids.map((id) => t(`${prefix}.${id}`)).join(" · ");

/** One of a profile's categories, with its experience if any: "카페 1년 6개월". */
export function describeTrade({ experienceMonths }, category) {
	const name = t(`trade.category.${category}`);
	return experienceMonths[category] ? `${name} ${formatMonths(experienceMonths[category])}` : name;
}

export const describeTrades = (profile) =>
	profile.categories.map((category) => describeTrade(profile, category)).join(" · ");

/** Says when a seeker can work: the periods, and then the weekdays. */
export const describeAvailability = ({ periods, availableDays }) =>
	[
		periods.length < PERIODS.length
			? listLabels("trade.period", periods)
			: t("people.profile.anyPeriod"),
		formatWeekdays(availableDays),
	]
		.filter(Boolean)
		.join(" · ");

/**
 * Returns the official name of a catalogue id. Anything else was typed by the seeker, and is kept.
 */
export const certificateName = (certificate) =>
	CERTIFICATES.includes(certificate) ? t(`trade.certificate.${certificate}`) : certificate;

/**
 * A seeker's home is stored only to about 500 m, so its distance is rounded and marked as rough.
 */
export const formatRoughDistance = (metres) =>
	t("people.about", {
		distance: formatDistance(Math.max(100, Math.round(metres / 100) * 100)),
	});
