import { getStateFromPath } from "@react-navigation/native";
import { useSessionStore } from "../src/stores/useSessionStore";
import { GUEST_TABS, SCREENS_BY_STAGE, TAB_SCREENS } from "./routes";
import { WELCOME_SCREENS } from "./routes/account";

const pathsOf = (screens) =>
	Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

/**
 * A deep link opens on top of the tabs, so there is always a way back. With nobody signed in, it
 * opens on top of the guests' tabs or Welcome. A link that needs an account is left as it is, and
 * the navigator opens it after sign-in.
 */
function stateFromPath(path, config) {
	const state = getStateFromPath(path, config);
	const linked = state?.routes.at(-1);
	const isSignedOut = !useSessionStore.getState().token;
	if (!isSignedOut || !SCREENS_BY_STAGE.signedOut[linked?.name]) return state;
	const initialRouteName = linked.name in WELCOME_SCREENS ? "Welcome" : "Browse";
	return getStateFromPath(path, { ...config, initialRouteName });
}

/** Every screen has an address, which is its deep link on phones and its URL in browsers. */
export const linking = {
	prefixes: ["localparttimejob://"],
	getStateFromPath: stateFromPath,
	config: {
		initialRouteName: "Tabs",
		screens: {
			...pathsOf(Object.assign({}, ...Object.values(SCREENS_BY_STAGE))),
			Browse: { screens: pathsOf(GUEST_TABS) },
			Tabs: { screens: pathsOf(TAB_SCREENS) },
		},
	},
};
