export const EARTH_RADIUS_M = 6_371_000;
export const RADII_KM = [1, 3, 5, 10];
export const DEFAULT_RADIUS_KM = 3;

const RADIANS = Math.PI / 180;

/** Gives the distance in metres between two `{ lat, lng }` points, by the haversine formula. */
export function distanceBetween(a, b) {
	const h =
		Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
		Math.cos(a.lat * RADIANS) *
			Math.cos(b.lat * RADIANS) *
			Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
	return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, h)));
}

/** The point `metres` from `origin` on a bearing in degrees clockwise from north. */
export function pointFrom(origin, metres, bearing = 0) {
	const arc = metres / EARTH_RADIUS_M;
	const [lat, heading] = [origin.lat * RADIANS, bearing * RADIANS];
	const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(heading);
	const east = Math.atan2(
		Math.sin(heading) * Math.sin(arc) * Math.cos(lat),
		Math.cos(arc) - Math.sin(lat) * sinLat,
	);
	return {
		lat: Math.asin(sinLat) / RADIANS,
		lng: ((origin.lng + east / RADIANS + 540) % 360) - 180,
	};
}

/**
 * Gives half the height and half the width, in degrees, of a box that holds the circle of `metres`
 * around `origin`.
 */
export function spanInDegrees(origin, metres) {
	const arc = metres / EARTH_RADIUS_M;
	const spread = Math.sin(arc) / Math.cos(origin.lat * RADIANS);
	const slack = 1e-9;
	return {
		lat: arc / RADIANS + slack,
		// A circle around a pole spans every longitude.
		lng: spread < 1 ? Math.asin(spread) / RADIANS + slack : 360,
	};
}

/** Rounds to whole metres, and then writes "850 m" below a kilometre and "2.4 km" from there on. */
export function formatDistance(metres) {
	const whole = Math.round(metres);
	return whole < 1000 ? `${whole} m` : `${(Math.round(whole / 100) / 10).toFixed(1)} km`;
}

/**
 * Moves a point to the nearest one on a 0.005° grid (about 500 m). Private places are only ever
 * searched in this form, because the distances from three positions would give an exact point away.
 */
export const coarsePoint = ({ lat, lng }) => ({
	lat: Math.round(lat * 200) / 200,
	lng: Math.round(lng * 200) / 200,
});
