import { z } from "zod";
import { defineRecord } from "./input/check.js";
import { freeText, latitude, longitude, optional, requiredText, setOf } from "./input/fields.js";
import { photoUrl } from "./photos.js";
import { CUISINES, SHOP_CATEGORIES } from "./trade/venues.js";

export const MAX_SHOP_PHOTOS = 5;

export const shopRecord = defineRecord({
	name: requiredText(50),
	category: z.enum(SHOP_CATEGORIES),
	cuisine: optional(z.enum(CUISINES)),
	addressText: requiredText(200),
	lat: latitude,
	lng: longitude,
	photoUrls: setOf(photoUrl, { max: MAX_SHOP_PHOTOS }).default([]),
	hours: freeText(200).default(""),
	intro: freeText(500).default(""),
	promoted: z.boolean().default(false),
	fiveOrMoreStaff: z.boolean().default(false),
});
