import { SCREENS_BY_STAGE, TAB_SCREENS } from "./routes";

const pathsOf = (screens) =>
	Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path]));

/** Every screen has an address, which is its deep link on phones and its URL in browsers. */
export const linking = {
	prefixes: ["localparttimejob://"],
	config: {
		// A deep link opens above the tabs, so there is always a way back.
		initialRouteName: "Tabs",
		screens: {
			...pathsOf(Object.assign({}, ...Object.values(SCREENS_BY_STAGE))),
			Tabs: { screens: pathsOf(TAB_SCREENS) },
		},
	},
};
