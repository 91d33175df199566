import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { locate } from "../../services/locationService";
import { useOriginStore } from "../../src/stores/useOriginStore";
import { useIsGuest } from "../../src/stores/useSessionStore";
import { useTalentProfile } from "../talent/useTalent";

let followers = 0;
let stopFollowing;

/** Looks for a fix when the first screen needs one and on each return to the app, not otherwise. */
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
	return useTalentProfile({ select: pointOf, enabled: enabled && !isGuest }).data;
}

/**
 * The `point` that distances are measured from, or null; its `source` ("here", "home" or
 * "picked"); the `status` of the last try for a fix; and `refresh`, for pull-to-refresh.
 */
export function useOrigin() {
	const { choice, fix, picked, status } = useOriginStore();
	const home = useHomeArea({ enabled: choice === "home" });
	useEffect(() => followPosition(), []);

	const points = { here: fix, home, picked };
	const source = [choice, "here", "picked"].find((name) => points[name]) ?? null;
	return { point: points[source] ?? null, source, status, refresh };
}
