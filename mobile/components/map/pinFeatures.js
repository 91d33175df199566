import { ZOOMS } from "../../utils/geometry/mercator";

/** Both maps merge pins alike. At the closest zoom nothing is merged, so every pin can be reached. */
export const CLUSTERING = { radius: 56, maxZoom: ZOOMS.max - 1 };

export const positionOf = ({ lat, lng }) => [lng, lat];

export const pointOf = ({ geometry: { coordinates } }) => ({
	lat: coordinates[1],
	lng: coordinates[0],
});

/** GeoJSON whose `pin` property is each one's place in `pins`. */
export const pinFeatures = (pins) =>
	pins.map(([lat, lng, count], pin) => ({
		type: "Feature",
		geometry: { type: "Point", coordinates: [lng, lat] },
		properties: { pin, count },
	}));
