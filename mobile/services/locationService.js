import { distanceBetween } from "@local-part-time-job/domain";
import * as Location from "expo-location";
import { useOriginStore } from "../src/stores/useOriginStore";
import { useSessionStore } from "../src/stores/useSessionStore";
import { askPermission } from "../utils/device/prompts";

const FIX_TIMEOUT_MS = 8000;
/** The position of a phone at rest drifts by up to this much, which should not reorder a list. */
const JITTER_M = 30;

let awaitedFix = null;

const pointOf = (position) =>
	position && { lat: position.coords.latitude, lng: position.coords.longitude };

/**
 * Shows the system's prompt if it is still allowed to, and resolves to whether location is granted.
 */
export const requestLocationPermission = async () => (await permission(true)) === "granted";

/**
 * Resolves to "granted", "denied" or "undetermined". With `ask` it may show the system's prompt.
 */
async function permission(ask) {
	try {
		const { status } = await Location.getForegroundPermissionsAsync();
		// The permission lapses after "Allow once" and in Safari, and Android then reports "denied". A
		// stored position shows that the user allowed it before, so they are asked again. This happens
		// only once, because a refusal erases that position.
		const hasLapsed = useOriginStore.getState().fix !== null;
		if (status === "granted" || !(ask || hasLapsed)) return status;
		return (await askPermission("location", Location.requestForegroundPermissionsAsync)).status;
	} catch {
		// A page served over plain HTTP has no location at all.
		return "denied";
	}
}

/**
 * Resolves to a fresh position, or to null after a timeout. Concurrent callers share one request.
 */
function freshPoint(ask) {
	awaitedFix ??= new Promise((resolve) => {
		const timer = setTimeout(resolve, FIX_TIMEOUT_MS, null);
		Location.getCurrentPositionAsync({
			accuracy: Location.Accuracy.High,
			// Without this, a browser would keep returning its first position.
			maximumAge: 0,
			// Android's "turn on location" dialog is shown only on request. Closing it counts as a return to
			// the app, which looks for the position again and would reopen the dialog.
			mayShowUserSettingsDialog: ask,
		})
			.then(pointOf, () => null)
			.then(resolve)
			.finally(() => clearTimeout(timer));
	}).finally(() => (awaitedFix = null));
	return awaitedFix;
}

/**
 * Finds the phone's position, as `{ status, point }`. `status` is "found", "noFix", "unasked" or
 * "denied". With "noFix", `point` is the last known position, if there is one. `ask` allows the
 * system's prompts to be shown.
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

/** Updates the position in the origin store, and resolves to the answer of `findPosition`. */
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
