const COOKING_CERTIFICATES = ["korean_cook", "western_cook", "chinese_cook", "japanese_cook"];

/**
 * Every trade that the product knows. Forms, filters and validation all read this; their labels are
 * in labels.js and the app's `trade` translations, under the same ids.
 *
 * `fields` are the post fields that only this category has, and `specialtyFields` those that only
 * one of its specialties has.
 */
export const CATALOGUE = {
	restaurant: {
		icon: "restaurant",
		hue: "amber",
		specialties: ["all_round", "catering", "canteen", "buffet"],
		skills: ["table_service", "food_prep", "plating", "bulk_cooking", "event_setup", "pos"],
		certificates: [...COOKING_CERTIFICATES, "cook_licence"],
		fields: [],
		specialtyFields: { catering: ["eventName", "guestCount"] },
	},
	kitchen_chef: {
		icon: "ribbon",
		hue: "rose",
		specialties: ["korean_chef", "western_chef", "chinese_chef", "japanese_chef", "sous_chef"],
		skills: [
			"menu_design",
			"food_costing",
			"stock_ordering",
			"team_leading",
			"knife_work",
			"hygiene_control",
		],
		certificates: [
			...COOKING_CERTIFICATES,
			"pufferfish_cook",
			"cooking_industrial_engineer",
			"master_cook",
			"cook_licence",
		],
		fields: ["kitchenSize", "monthlyPayNote"],
	},
	cook: {
		icon: "flame",
		hue: "orange",
		specialties: ["line", "grill", "fryer", "prep", "dishwashing"],
		skills: ["knife_work", "food_prep", "wok", "grilling", "frying", "plating", "hygiene_control"],
		certificates: [...COOKING_CERTIFICATES, "pufferfish_cook"],
		fields: [],
	},
	hall: {
		icon: "people",
		hue: "sky",
		specialties: ["serving", "counter", "floor_lead", "bartending"],
		skills: ["table_service", "pos", "reservations", "foreign_language", "team_leading"],
		certificates: ["bartender"],
		fields: [],
	},
	cafe: {
		icon: "cafe",
		hue: "violet",
		specialties: ["barista", "drinks", "baking", "dessert"],
		skills: ["espresso", "latte_art", "hand_drip", "drink_making", "dough", "decorating", "pos"],
		certificates: [
			"barista_private",
			"confectioner",
			"baker",
			"rice_cake_maker",
			"master_confectioner",
		],
		fields: [],
	},
	delivery: {
		icon: "bicycle",
		hue: "green",
		specialties: ["agency_rider", "shop_rider", "bicycle_or_foot", "packing_dispatch"],
		skills: ["local_roads", "delivery_apps", "packing", "vehicle_care"],
		certificates: [],
		fields: ["vehicle", "vehicleProvided", "licence", "insuranceRequired", "perDeliveryFee"],
	},
	other: {
		icon: "apps",
		hue: "slate",
		specialties: ["cleaning", "stocking", "tasting_promotion", "food_truck"],
		skills: ["pos", "packing", "stock_ordering", "hygiene_control"],
		certificates: [],
		fields: [],
	},
};

export const CATEGORIES = Object.keys(CATALOGUE);

/** The specialties, skills or certificates of some categories, without repeats. */
export const tradeItems = (list, categories = CATEGORIES) => [
	...new Set(categories.flatMap((category) => CATALOGUE[category][list])),
];

export const SPECIALTIES = tradeItems("specialties");
export const SKILLS = tradeItems("skills");
export const CERTIFICATES = tradeItems("certificates");

export const VEHICLES = ["on_foot", "bicycle", "scooter", "motorcycle", "car"];

/**
 * In Korean these are 원동기장치자전거면허 (up to 125 cc), 2종 소형 (any motorcycle) and an
 * ordinary car licence.
 */
export const LICENCES = ["moped", "motorcycle", "car"];

/** A car licence also covers a scooter of up to 125 cc, but not a larger motorcycle. */
const LICENCES_BY_VEHICLE = { motorcycle: ["motorcycle"], car: ["car"] };

/** The licences that a post may ask of someone who is to drive a `vehicle`. */
export const licencesFor = (vehicle) => LICENCES_BY_VEHICLE[vehicle] ?? LICENCES;

/** The trade-only post fields that apply to a category and specialty. */
export const tradeFieldsOf = ({ category, specialty }) => [
	...CATALOGUE[category].fields,
	...(CATALOGUE[category].specialtyFields?.[specialty] ?? []),
];
