/** A shop's `category`: its venue type. No youth may work where drink is the main trade. */
export const VENUES = {
	restaurant: { icon: "restaurant" },
	cafe: { icon: "cafe" },
	bakery: { icon: "ice-cream" },
	fast_food: { icon: "fast-food" },
	chicken_pizza: { icon: "pizza" },
	catering: { icon: "people" },
	takeaway: { icon: "bag-handle" },
	delivery: { icon: "bicycle" },
	pub: { icon: "beer", drinkLed: true },
	bar: { icon: "wine", drinkLed: true },
	other: { icon: "storefront" },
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
