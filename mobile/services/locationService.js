import { distanceBetween } from "@local-part-time-job/domain";
import * as Location from "expo-location";
import { useOriginStore } from "../src/stores/useOriginStore";
import { useSessionStore } from "../src/stores/useSessionStore";
import { askPermission } from "../utils/device/prompts";

const FIX_TIMEOUT_MS = 8000;
/** A phone lying on a table drifts this much, which should not reshuffle a list. */
const JITTER_M = 30;

let awaitedFix = null;

const pointOf = (position) =>
	position && { lat: position.coords.latitude, lng: position.coords.longitude };

/** Shows the system's prompt if it still may, and resolves to whether location is allowed. */
export const requestLocationPermission = async () => (await permission(true)) === "granted";

/** "granted", "denied" or "undetermined". */
async function permission(ask) {
	try {
		const { status } = await Location.getForegroundPermissionsAsync();
		// "Allow once" and Safari forget the answer, which Android then calls "denied". So someone who
		// allowed it before is asked again, and only once, since a refusal erases the fix.
		const hasLapsed = useOriginStore.getState().fix !== null;
		if (status === "granted" || !(ask || hasLapsed)) return status;
		return (await askPermission("location", Location.requestForegroundPermissionsAsync)).status;
	} catch {
		// A page served over plain HTTP has no location at all.
		return "denied";
	}
}

/** A fresh point, or null in time. Everyone who asks meanwhile shares the one request. */
function freshPoint(ask) {
	awaitedFix ??= new Promise((resolve) => {
		const timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
		Location.getCurrentPositionAsync({
			accuracy: Location.Accuracy.High,
			// Without this a browser repeats its first fix for ever.
			maximumAge: 0,
			// Closing Android's "turn on location" dialog is a return to the app, which would open it again.
			mayShowUserSettingsDialog: ask,
		})
			.then(pointOf, () => null)
			.then(resolve)
			.finally(() => clearTimeout(timer));
	}).finally(() => (awaitedFix = null));
	return awaitedFix;
}

/**
 * Where the phone is, as `{ status, point }`: "found", "noFix" with the last known point if there
 * is one, "unasked" or "denied". With `ask` it may show the system's prompts.
 */
export async function findPosition({ ask }) {
	const answer = await permission(ask);
	if (answer !== "granted")
		return { status: answer === "denied" ? "denied" : "unasked", point: null };
	const point = await freshPoint(ask);
	if (point) return { status: "found", point };
	const lastKnown = await Location.getLastKnownPositionAsync().then(pointOf, () => null);
	return { status: "noFix", point: lastKnown ?? useOriginStore.getState().fix };
}

/** Brings the origin's fix up to date, and resolves to `findPosition`'s answer. */
export async function locate({ ask = false } = {}) {
	const userId = useSessionStore.getState().user?.id;
	const found = await findPosition({ ask });
	if (userId !== useSessionStore.getState().user?.id) return found;

	const { status, point } = found;
	const { fix } = useOriginStore.getState();
	const hasStayed = fix && point && distanceBetween(fix, point) < JITTER_M;
	useOriginStore.setState({ status, fix: hasStayed ? fix : point });
	return found;
}
