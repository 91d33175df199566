import { createPersonalStore } from "./personalStore";

/** Holds the origin, which is the point from which the nearby lists measure their distances. */
export const useOriginStore = createPersonalStore(
	"origin",
	() => ({
		/** The user's choice of origin is "here", "home" or "picked". */
		choice: "here",
		/** The last known position is kept, so that the lists can open before a new one is found. */
		fix: null,
		picked: null,
		/** The last attempt to find the position: "locating", "found", "noFix", "unasked" or "denied". */
		status: "locating",
	}),
	{ partialize: ({ status, ...kept }) => kept },
);

export const pickOrigin = ({ lat, lng }) =>
	useOriginStore.setState({ choice: "picked", picked: { lat, lng } });
