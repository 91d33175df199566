import { ZOOMS } from "../../utils/mercator";

/** Both maps merge pins alike. At the closest zoom nothing is merged, so every pin can be reached. */
export const CLUSTERING = { radius: 44, maxZoom: ZOOMS.max - 1 };

export const pinFeatures = (pins) =>
	pins.map(([lat, lng, count]) => ({
		type: "Feature",
		geometry: { type: "Point", coordinates: [lng, lat] },
		properties: { lat, lng, count },
	}));
