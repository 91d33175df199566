import { ZOOMS } from "../../utils/geometry/mercator";

/**
 * The plain map and Mapbox cluster pins with the same settings. Nothing is clustered at the closest
 * zoom, so that every pin can be reached.
 */
export const CLUSTERING = { radius: 56, maxZoom: ZOOMS.max - 1 };

export const positionOf = ({ lat, lng }) => [lng, lat];

export const pointOf = ({ geometry: { coordinates } }) => ({
	lat: coordinates[1],
	lng: coordinates[0],
});

/** Turns `pins` into GeoJSON features. Each feature's `pin` property is its index in `pins`. */
export const pinFeatures = (pins) =>
	pins.map(([lat, lng, count], pin) => ({
		type: "Feature",
		geometry: { type: "Point", coordinates: [lng, lat] },
		properties: { pin, count },
	}));
