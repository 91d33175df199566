import { z } from "zod";
import { DEFAULT_RADIUS_KM, RADII_KM } from "../distance.js";
import { latitude, longitude, numeric, wholeNumber } from "./fields.js";

export const pageQuery = z.object({
	cursor: z.string().max(300).optional(),
	limit: wholeNumber(1, 100).default(20),
});

export const radiusField = (choices = RADII_KM) =>
	numeric(z.literal(choices)).default(DEFAULT_RADIUS_KM);

/** The query of a search within a circle on the map. */
export const areaQuery = z.object({ lat: latitude, lng: longitude, radiusKm: radiusField() });

/** The query for one page of a list that is ordered by distance. */
export const nearbyQuery = areaQuery.extend(pageQuery.shape);
