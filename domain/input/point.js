import { tryCheck } from "./check.js";
import { latitude, longitude } from "./fields.js";

/** A place's own pin in a Google Maps link. The "@" part of that link is only where the map stood. */
const PIN_IN_LINK = /!3d(-?[\d.]+)!4d(-?[\d.]+)/;
const SEXAGESIMAL = /(\d+)\s*[°도]\s*(\d+)\s*['′’분]\s*([\d.]+)\s*(?:["”초]|′′|'')?\s*([NSEW])?/g;
/** Fewer decimals than three could be a kilometre out, and are more often a zoom or a house number. */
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
 * The `{ lat, lng }` in text copied from a map app, or null: "37.4979, 127.0276", degrees with
 * minutes and seconds, or a link that holds them. Korean map services often put the longitude first,
 * which is plain wherever it is over 90.
 */
export function parsePoint(typed) {
	const angles = anglesIn(typed.slice(0, 2000).normalize("NFKC").replaceAll("−", "-"));
	if (angles.length !== 2) return null;
	const [lat, lng] = Math.abs(angles[0]) > 90 ? angles.reverse() : angles;
	const isValid = !tryCheck(latitude, lat).error && !tryCheck(longitude, lng).error;
	return isValid ? { lat, lng } : null;
}
