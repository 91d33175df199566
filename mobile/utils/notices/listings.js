import { t } from "../../src/locales/i18n";
import { formatMoney } from "../text/listingText";

const target = (data) => ({ screen: "ListingDetail", params: { id: data.listingId } });

/**
 * Words one change, such as "월세 200만원 → 100만원". Only the current amount is shown if it is
 * new, or if it corrects a typing mistake.
 */
function describeChange({ field, from, to }) {
	const amounts = [from, to].filter((amount) => amount !== null).map(formatMoney);
	return `${t(`listings.field.${field}`)} ${amounts.join(" → ")}`;
}

export default {
	listing_price_cut: {
		icon: "trending-down",
		hue: "green",
		target,
		words: (data) => ({ amount: formatMoney(data.price) }),
	},
	listing_terms_changed: {
		icon: "swap-vertical",
		hue: "sky",
		target,
		words: (data) => ({ changes: data.changes.map(describeChange).join(", ") }),
	},
	listing_status_changed: {
		icon: "business",
		hue: "violet",
		target,
		words: ({ status, reservation }) => ({
			context: { yours: `yours_${status}`, cancelled: "cancelled" }[reservation] ?? status,
		}),
	},
	listing_removed: {
		icon: "business",
		hue: "slate",
		outlivesSubject: true,
		target: () => ({ screen: "SavedListings" }),
		words: (data) => ({ context: data.reservation }),
	},
	listing_revealed: { icon: "lock-open", hue: "violet", target },
	listing_confirm_due: { icon: "time", hue: "orange", target: () => ({ screen: "MyListings" }) },
};
