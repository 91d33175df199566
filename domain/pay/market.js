import { z } from "zod";
import { id, weekdaySet } from "../input/fields.js";
import { areaQuery, radiusField } from "../input/paging.js";
import { PERIODS } from "../posts/schedule.js";
import { CATEGORIES } from "../trade/catalogue.js";

/** With fewer posts or shops than this, the quartiles would only reveal one neighbour's wage. */
export const GOING_RATE_NEEDS = { posts: 5, shops: 3 };

/** A reach of fewer seekers than this is never shown as a number. */
export const LEAST_SHOWN_REACH = 5;

export const goingRateQuery = areaQuery.extend({ category: z.enum(CATEGORIES).optional() });

export const reachQuery = z.object({
	shopId: id,
	category: z.enum(CATEGORIES),
	period: z.enum(PERIODS),
	weekdays: weekdaySet({ min: 1 }),
	radiusKm: radiusField(),
});

/** Says where a wage falls among the going rate's quartiles. */
export function wageStanding(wage, { p25, median, p75 }) {
	if (wage === median) return "median";
	if (wage < median) return wage < p25 ? "low" : "belowMedian";
	return wage > p75 ? "high" : "aboveMedian";
}
