import { z } from "zod";
import { RADII_KM } from "../distance.js";
import { problem } from "../input/check.js";
import { flag, numeric, optional, setOf, won } from "../input/fields.js";
import { areaQuery, pageQuery, radiusField } from "../input/paging.js";
import { SHOP_CATEGORIES } from "../trade/venues.js";
import { DEAL_TYPES, LISTING_STATUSES } from "./listing.js";

/** This radius covers the whole country from any point in it. */
export const NATIONWIDE_KM = 1000;
/** These are the radii that the app offers. The API also accepts 500. */
export const LISTING_RADII_KM = [...RADII_KM, 30, NATIONWIDE_KM];

const amount = optional(won(0, Number.MAX_SAFE_INTEGER));
const area = optional(numeric(z.number().min(0)));

export const LISTING_FILTERS = {
	status: setOf(z.enum(LISTING_STATUSES), { min: 1 }).default(["open"]),
	dealType: setOf(z.enum(DEAL_TYPES)).default([]),
	trade: setOf(z.enum(SHOP_CATEGORIES)).default([]),
	minPrice: amount,
	maxPrice: amount,
	maxRent: amount,
	minArea: area,
	maxArea: area,
	groundFloor: flag.default(false),
	noKeyMoney: flag.default(false),
};

export function rangesAscend(filters, issues) {
	for (const [least, most] of [
		["minPrice", "maxPrice"],
		["minArea", "maxArea"],
	]) {
		if (filters[most] !== null && filters[least] > filters[most])
			issues.addIssue(
				problem("최소보다 작게 정할 수 없어요.", "The maximum is below the minimum.", most),
			);
	}
}

const filteredArea = areaQuery.extend({
	radiusKm: radiusField([...RADII_KM, 30, 500, NATIONWIDE_KM]),
	...LISTING_FILTERS,
});

export const listingPinsQuery = filteredArea.superRefine(rangesAscend);

export const listingSearchQuery = filteredArea.extend(pageQuery.shape).superRefine(rangesAscend);
