import { t } from "../../src/locales/i18n";
import { formatGrounds, formatTarget } from "../text/moderationText";

const RECORD_SCREENS = { shop: "ShopPage", premises: "ListingDetail" };

/**
 * A decision on a proof opens the shop or listing, and a hold opens the user's holds. Any other
 * decision is explained by the notice itself, so it opens the inbox.
 */
const whereToRead = ({ status, targetType, targetId }) =>
	["approved", "rejected"].includes(status)
		? { screen: RECORD_SCREENS[targetType], params: { id: targetId } }
		: { screen: ["held", "hidden", "upheld"].includes(status) ? "Holds" : "Notices" };

export default {
	case_opened: {
		icon: "shield",
		hue: "amber",
		tab: "Profile",
		title: "moderation.notice.case",
		body: () => t("moderation.console.title"),
		target: () => ({ screen: "Console" }),
	},
	moderated: {
		icon: "shield",
		hue: "sky",
		title: "moderation.notice.moderated",
		words: ({ targetType }) => ({ target: formatTarget(targetType) }),
		body: (data) => [formatGrounds(data), data.label].filter(Boolean).join(" · "),
		target: whereToRead,
	},
	report_closed: {
		icon: "flag",
		hue: "green",
		title: "moderation.notice.report",
		body: ({ targetType }) => t(`safety.report.title.${targetType}`),
		target: () => ({ screen: "Notices" }),
	},
};
