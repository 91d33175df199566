import { createPersonalStore } from "./personalStore";

/** Where the lists by distance start from. */
export const useOriginStore = createPersonalStore(
	"origin",
	() => ({
		/** "here", "home" or "picked" */
		choice: "here",
		/** The last known position, kept so that the lists open before the next fix. */
		fix: null,
		picked: null,
		/** How the last try for a fix went: "locating", "found", "noFix", "unasked" or "denied". */
		status: "locating",
	}),
	{ partialize: ({ status, ...kept }) => kept },
);

export const pickOrigin = ({ lat, lng }) =>
	useOriginStore.setState({ choice: "picked", picked: { lat, lng } });
