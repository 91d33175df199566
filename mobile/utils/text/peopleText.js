// A component that calls these must also call useTranslation, as for utils/format.
import { CERTIFICATES, formatDistance } from "@local-part-time-job/domain";
import i18n from "../../src/locales/i18n";

export const STATUS_HUES = {
	submitted: "amber",
	sent: "amber",
	reviewed: "sky",
	accepted: "sky",
	hired: "green",
	rejected: "rose",
	declined: "rose",
	withdrawn: "slate",
	expired: "slate",
};

/** An accepted offer keeps its status when it becomes a hire, but reads as hired. */
export const shownStatus = ({ status, hiredAt }) => (hiredAt ? "hired" : status);

/** How a job that she has applied to is marked, whatever the owner has decided since. */
export const appliedLook = (status) =>
	status === "withdrawn"
		? { label: i18n.t("people.status.withdrawn") }
		: { label: i18n.t("people.apply.applied"), icon: "checkmark-circle" };

export const listLabels = (prefix, ids) => ids.map((id) => i18n.t(`${prefix}.${id}`)).join(" · ");

/** The official name for a catalogue id; anything else is the seeker's own words. */
export const certificateName = (certificate) =>
	CERTIFICATES.includes(certificate) ? i18n.t(`trade.certificate.${certificate}`) : certificate;

const squeezed = (name) => name.replace(/\s/g, "").toLowerCase();

/** An official name, typed in either language, becomes its id so that searches find it. */
export const certificateFrom = (typed) =>
	CERTIFICATES.find((id) =>
		["ko", "en"].some(
			(lng) => squeezed(i18n.t(`trade.certificate.${id}`, { lng })) === squeezed(typed),
		),
	) ?? typed;

/** A home point is kept only to about 500 m, so its distance claims no more than tenths. */
export const formatRoughDistance = (metres) =>
	i18n.t("people.about", {
		distance: formatDistance(Math.max(100, Math.round(metres / 100) * 100)),
	});
