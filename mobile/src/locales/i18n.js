import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { Platform } from "react-native";
import { FifoMap } from "toad-cache";
import { usePreferencesStore } from "../stores/usePreferencesStore";
import en from "./en";
import ko from "./ko";

const i18n = createInstance();

// Screen readers choose their voice by the page's language.
if (Platform.OS === "web")
	i18n.on("languageChanged", (language) => (document.documentElement.lang = language));

i18n.use(initReactI18next).init({
	resources: { ko: { translation: ko }, en: { translation: en } },
	lng: usePreferencesStore.getState().language,
	fallbackLng: "ko",
	initAsync: false,
	// React already keeps text as text.
	interpolation: { escapeValue: false },
});

usePreferencesStore.subscribe(({ language }) => {
	if (language !== i18n.language) i18n.changeLanguage(language);
});

const KEPT_TEXTS = 2000;
const texts = new FifoMap(KEPT_TEXTS);

/** Translates with i18next and remembers the result, since every row of a list asks for the same. */
export function t(key, values) {
	const id = JSON.stringify([i18n.language, key, values]);
	let text = texts.get(id);
	if (text === undefined) texts.set(id, (text = i18n.t(key, values)));
	return text;
}

export default i18n;
