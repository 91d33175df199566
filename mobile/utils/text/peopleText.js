// A component that calls these must also call useTranslation, as for format.js.
import {
	addDays,
	CERTIFICATES,
	DAY_MS,
	formatDistance,
	formatKorean,
	koreanDate,
} from "@local-part-time-job/domain";
import i18n from "../../src/locales/i18n";
import { formatDate, formatMonths, formatWhen } from "./format";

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
 * A person who awaits the owner's decision without having applied must have accepted an offer, and
 * is shown so.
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

/** When the two met, or by when the offer must be answered, to stand beside the status. */
export function formatDateline({ application, offer }) {
	if (offer?.status === "sent")
		return i18n.t("people.mine.answerBy", { when: formatDeadline(offer.expiresAt) });
	return application
		? i18n.t("people.mine.appliedOn", { when: formatWhen(application.createdAt) })
		: offer && i18n.t("people.mine.offeredOn", { when: formatWhen(offer.createdAt) });
}

/**
 * How a post that the seeker has applied to is marked, unless that ended in a hire or a withdrawal.
 */
export const appliedLook = (status) =>
	status === "withdrawn" || status === "hired"
		? { label: i18n.t(`people.status.${status}`) }
		: { label: i18n.t("people.apply.applied"), icon: "checkmark-circle" };

export const listLabels = (prefix, ids) => ids.map((id) => i18n.t(`${prefix}.${id}`)).join(" · ");

/** One of a profile's categories, with its experience if any: "카페 1년 6개월". */
export function describeTrade({ experienceMonths }, category) {
	const name = i18n.t(`trade.category.${category}`);
	return experienceMonths[category] ? `${name} ${formatMonths(experienceMonths[category])}` : name;
}

/** The official name for a catalogue id; anything else is the seeker's own words. */
export const certificateName = (certificate) =>
	CERTIFICATES.includes(certificate) ? i18n.t(`trade.certificate.${certificate}`) : certificate;

/** A home point is kept only to about 500 m, so its distance claims no more than tenths. */
export const formatRoughDistance = (metres) =>
	i18n.t("people.about", {
		distance: formatDistance(Math.max(100, Math.round(metres / 100) * 100)),
	});
