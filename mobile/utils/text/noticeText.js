import i18n from "../../src/locales/i18n";
import { formatDate, formatWon } from "./format";
import { formatMoney } from "./listingText";

const ofPost = (screen) => (data) => ({ screen, params: { id: data.postId } });
const listing = (data) => ({ screen: "ListingDetail", params: { id: data.listingId } });
const seekerTab = (list) => () => ({
	screen: "Tabs",
	params: { screen: "Applications", params: { list } },
	role: "seeker",
});

/** For each kind in the domain's NOTICE_KINDS: icon, hue, the screen it opens, the tab it badges. */
const LOOKS = {
	application_received: ["document-text", "amber", ofPost("Applicants"), "Dashboard"],
	application_decided: ["document-text", "sky", seekerTab("applications"), "Applications"],
	offer_received: ["mail", "amber", seekerTab("offers"), "Applications"],
	offer_answered: ["mail-open", "sky", ofPost("Applicants"), "Dashboard"],
	offer_hired: ["checkmark-circle", "green", seekerTab("offers"), "Applications"],
	same_day_post: ["flash", "rose", ofPost("PostDetail"), "Home"],
	post_closed_by_wage: ["alert-circle", "rose", ofPost("PostEditor"), "Dashboard"],
	health_certificate_expiring: ["medkit", "orange", () => ({ screen: "TalentProfile" })],
	listing_price_cut: ["trending-down", "green", listing],
	listing_status_changed: ["business", "violet", listing],
	listing_revealed: ["lock-open", "violet", listing],
	listing_confirm_due: ["time", "orange", () => ({ screen: "MyListings" })],
};

/** A newer server may send a kind that this release has never heard of. */
const UNKNOWN = ["notifications", "slate", () => ({ screen: "Notices" })];

export const kindsOnTab = (tab) => Object.keys(LOOKS).filter((kind) => LOOKS[kind][3] === tab);

/** A stored notice as `{ id, title, body, icon, hue, target }`. */
export function describeNotice({ id, kind, data }) {
	const [icon, hue, targetOf] = LOOKS[kind] ?? UNKNOWN;
	const wage = data.minimumHourlyWage;
	return {
		id,
		icon,
		hue,
		title: i18n.t([`notices.kind.${kind}`, "notices.title"], {
			context: data.status,
			amount: data.price ? formatMoney(data.price) : wage && formatWon(wage),
		}),
		body: data.expiresOn
			? i18n.t("notices.validUntil", { date: formatDate(data.expiresOn) })
			: (data.postTitle ?? data.listingTitle ?? ""),
		target: { ...targetOf(data), noticeId: id },
	};
}
