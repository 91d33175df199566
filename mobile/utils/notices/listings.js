import { formatMoney } from "../text/listingText";

const target = (data) => ({ screen: "ListingDetail", params: { id: data.listingId } });

export default {
	listing_price_cut: {
		icon: "trending-down",
		hue: "green",
		target,
		words: (data) => ({ amount: formatMoney(data.price) }),
	},
	listing_status_changed: { icon: "business", hue: "violet", target },
	listing_revealed: { icon: "lock-open", hue: "violet", target },
	listing_confirm_due: { icon: "time", hue: "orange", target: () => ({ screen: "MyListings" }) },
};
