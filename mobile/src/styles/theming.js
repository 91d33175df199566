import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { THEMES } from "./themes";

export const ThemeContext = createContext(THEMES.dark.normal);

export const useTheme = () => use(ThemeContext);

/**
 * Makes the hook for a file's styles. The styles are built once for each theme and each set of
 * plain values passed to the hook, however many components use them.
 */
export function makeStyles(build) {
	const sheets = new Map();
	function sheetFor(theme, choices) {
		if (!sheets.has(theme)) sheets.set(theme, {});
		return (sheets.get(theme)[choices.join()] ??= StyleSheet.create(build(theme, ...choices)));
	}
	return function useStyles(...choices) {
		return sheetFor(useTheme(), choices);
	};
}
