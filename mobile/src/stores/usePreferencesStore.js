import { getLocales } from "expo-localization";
import { createPersistedStore } from "./persisted";

/** These choices belong to the device and not to the user, so they survive a sign-out. */
export const usePreferencesStore = createPersistedStore("preferences", () => ({
	language: getLocales()[0].languageCode === "en" ? "en" : "ko",
	/** The colour scheme is "dark", "light" or "system". */
	scheme: "dark",
	textSize: "normal",
}));
