import { tryCheck } from "./check.js";
import { latitude, longitude } from "./fields.js";

/**
 * This finds a place's own pin in a Google Maps link. The link's "@" part is only the map's centre.
 */
const PIN_IN_LINK = /!3d(-?[\d.]+)!4d(-?[\d.]+)/;
const SEXAGESIMAL = /(\d+)\s*[°도]\s*(\d+)\s*['′’분]\s*([\d.]+)\s*(?:["”초]|′′|'')?\s*([NSEW])?/g;
/**
 * A number needs three decimals to count as a coordinate. With fewer it could be a kilometre out,
 * and is more likely to be a zoom level or a house number.
 */
const DECIMAL = /(-?\d+\.\d{3,})(?:°?\s*([NSEW])\b)?/g;

const signed = (angle, side) => (side === "S" || side === "W" ? -angle : angle);

function anglesIn(text) {
	const pin = PIN_IN_LINK.exec(text);
	if (pin) return pin.slice(1).map(Number);
	const spelt = [...text.matchAll(SEXAGESIMAL)].map(([, degrees, minutes, seconds, side]) =>
		signed(Number(degrees) + minutes / 60 + seconds / 3600, side),
	);
	if (spelt.length > 0) return spelt;
	return [...text.matchAll(DECIMAL)].map(([, angle, side]) => signed(Number(angle), side));
}

/**
 * Finds the `{ lat, lng }` in text copied from a map app, or gives null. It reads "37.4979,
 * 127.0276", degrees with minutes and seconds, and links that hold either. Korean map services
 * often put the longitude first, so a first number over 90 is taken to be the longitude.
 */
export function parsePoint(typed) {
	const angles = anglesIn(typed.slice(0, 2000).normalize("NFKC").replaceAll("−", "-"));
	if (angles.length !== 2) return null;
	const [lat, lng] = Math.abs(angles[0]) > 90 ? angles.reverse() : angles;
	const isValid = !tryCheck(latitude, lat).error && !tryCheck(longitude, lng).error;
	return isValid ? { lat, lng } : null;
}
