import { t } from "../../src/locales/i18n";
import { formatDate } from "../text/format";
import { ofPost, seekerTab } from "./targets";

// Applications and offers stay readable after their post is deleted.
const forOwner = { tab: "Dashboard", target: ofPost("Applicants"), outlivesSubject: true };
const forSeeker = (list) => ({
	tab: "Applications",
	target: seekerTab(list),
	outlivesSubject: true,
});

// Someone who declined is not an applicant, and is listed only among the offers sent.
const answeredOffer = ({ postId, status }) => ({
	screen: "Applicants",
	params: { id: postId, list: status === "declined" ? "offers" : "applicants" },
});

export default {
	application_received: { icon: "document-text", hue: "amber", ...forOwner },
	application_decided: { icon: "document-text", hue: "sky", ...forSeeker("applications") },
	offer_received: { icon: "mail", hue: "amber", ...forSeeker("offers") },
	offer_answered: { icon: "mail-open", hue: "sky", ...forOwner, target: answeredOffer },
	offer_hired: { icon: "checkmark-circle", hue: "green", ...forSeeker("offers") },
	offer_turned_down: { icon: "mail-open", hue: "slate", ...forSeeker("offers") },
	offer_taken_back: { icon: "mail-open", hue: "slate", ...forSeeker("offers") },
	health_certificate_expiring: {
		icon: "medkit",
		hue: "orange",
		target: () => ({ screen: "TalentProfile" }),
		body: ({ expiresOn }) => t("notices.validUntil", { date: formatDate(expiresOn) }),
	},
};
