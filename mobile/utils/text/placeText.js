import { formatDistance, nearestLandmark } from "@local-part-time-job/domain";
import i18n, { t } from "../../src/locales/i18n";

const NEAR_M = 1000;
const SAME_TOWN_M = 8000;
/**
 * Distances are rounded to this many metres, since the landmarks' coordinates are no more exact.
 */
const STEP_M = 100;
const TOO_FAR_TO_HELP_M = 60_000;

export const landmarkName = ({ name }) => name[i18n.language];

/**
 * Returns the nearest landmark, or null if it is too far away to help anyone get their bearings.
 */
export function helpfulLandmark(point) {
	const nearest = nearestLandmark(point);
	return nearest.distanceM < TOO_FAR_TO_HELP_M ? nearest : null;
}

/** Describes a point by its nearest landmark, such as "강남역 근처" or "강남역에서 1.2 km". */
export function describePoint(point) {
	const { landmark, distanceM } = helpfulLandmark(point) ?? {};
	// The value cannot be called `lng`, because i18next would take that for the language.
	const [latitude, longitude] = [point.lat.toFixed(3), point.lng.toFixed(3)];
	if (!landmark) return t("map.coordinates", { latitude, longitude });
	return t(distanceM < NEAR_M ? "map.near" : "map.from", {
		landmark: landmarkName(landmark),
		distance: formatDistance(Math.round(distanceM / STEP_M) * STEP_M),
	});
}

/**
 * Names the area that a point lies in, such as "원주 근처". Use it wherever a radius or a distance is
 * shown too, since a second distance would be mistaken for that one.
 */
export function describeArea(point) {
	const { landmark, distanceM } = helpfulLandmark(point) ?? {};
	if (!landmark) return describePoint(point);
	return t(distanceM < SAME_TOWN_M ? "map.near" : "map.from", {
		landmark: landmarkName(landmark),
		distance: t("common.km", { km: Math.round(distanceM / 1000) }),
	});
}

/** A ring's or scale bar's length: "500 m", "3 km". */
export const formatLength = (metres) => formatDistance(metres).replace(".0 ", " ");
