/**
 * A shop's `category` is one of these venue types. `hires` is the category that its new posts start
 * in. `drinkLed` marks venues whose main trade is drink, where no minor may work.
 */
export const VENUES = {
	restaurant: { icon: "restaurant", hires: "hall" },
	cafe: { icon: "cafe", hires: "cafe" },
	bakery: { icon: "ice-cream", hires: "cafe" },
	fast_food: { icon: "fast-food", hires: "restaurant" },
	chicken_pizza: { icon: "pizza", hires: "cook" },
	catering: { icon: "people", hires: "restaurant" },
	takeaway: { icon: "bag-handle", hires: "cook" },
	delivery: { icon: "bicycle", hires: "delivery" },
	pub: { icon: "beer", hires: "hall", drinkLed: true },
	bar: { icon: "wine", hires: "hall", drinkLed: true },
	other: { icon: "storefront", hires: "other" },
};

export const SHOP_CATEGORIES = Object.keys(VENUES);

export const CUISINES = [
	"korean",
	"chinese",
	"japanese",
	"western",
	"asian",
	"snack",
	"barbecue",
	"seafood",
	"coffee_dessert",
	"other",
];
