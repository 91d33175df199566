import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { locate } from "../../services/locationService";
import { useOriginStore } from "../../src/stores/useOriginStore";
import { useIsGuest } from "../../src/stores/useSessionStore";
import { useTalentProfile } from "../talent/useTalent";

let followers = 0;
let stopFollowing;

/**
 * Looks up the position when the first screen needs it, and each time the app returns to the front.
 * The position is never tracked continuously.
 */
function followPosition() {
	if (followers++ === 0) {
		locate();
		stopFollowing = focusManager.subscribe((isFocused) => isFocused && locate());
	}
	return () => {
		if (--followers === 0) stopFollowing();
	};
}

async function refresh() {
	if (useOriginStore.getState().choice === "here") await locate();
}

const pointOf = (profile) => profile && { lat: profile.lat, lng: profile.lng };

/** The home area of the user's talent profile, if there is one. */
export function useHomeArea({ enabled = true } = {}) {
	const isGuest = useIsGuest();
	return useTalentProfile({
		select: pointOf,
		enabled: enabled && !isGuest,
		notifyOnChangeProps: ["data"],
	}).data;
}

/**
 * Returns the origin:
 *
 * - `point` is where distances are measured from, or null.
 * - `source` is "here", "home" or "picked".
 * - `status` says how the last attempt to find the phone's position went.
 * - `refresh` makes another attempt, for pull-to-refresh.
 */
export function useOrigin() {
	const { choice, fix, picked, status } = useOriginStore();
	const home = useHomeArea({ enabled: choice === "home" });
	useEffect(() => followPosition(), []);

	const points = { here: fix, home, picked };
	const source = [choice, "here", "picked"].find((name) => points[name]) ?? null;
	return { point: points[source] ?? null, source, status, refresh };
}
