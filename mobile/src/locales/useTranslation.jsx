import { createContext, use, useMemo } from "react";
import { useTranslation as useLibraryTranslation } from "react-i18next";
import i18n, { t } from "./i18n";

const Translation = createContext({ t, i18n });

/**
 * Calls react-i18next's hook once for the whole app. That hook copies the i18next instance for each
 * component that uses it, which took a twentieth of the time to draw a screen.
 */
export function TranslationProvider({ children }) {
	const { i18n } = useLibraryTranslation();
	// Each language gets a new `t`, so that a memo which depends on it is worked out again.
	const translation = useMemo(() => ({ i18n, t: (key, values) => t(key, values) }), [i18n]);
	return <Translation value={translation}>{children}</Translation>;
}

/** Gives `{ t, i18n }`, and draws the component again when the language changes. */
export const useTranslation = () => use(Translation);
