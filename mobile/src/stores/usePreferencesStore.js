import { getLocales } from "expo-localization";
import { createPersistedStore } from "./persisted";

/** Choices that belong to the device, so they stay through sign-out. */
export const usePreferencesStore = createPersistedStore("preferences", () => ({
	language: getLocales()[0].languageCode === "en" ? "en" : "ko",
	/** "dark", "light" or "system" */
	scheme: "dark",
	textSize: "normal",
}));
