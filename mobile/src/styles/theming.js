import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { THEMES } from "./themes";

export const ThemeContext = createContext(THEMES.dark.normal);

export const useTheme = () => use(ThemeContext);

/** A hook for a file's styles. They are built once per theme, however many rows use them. */
export function makeStyles(build) {
	const sheets = new Map();
	function sheetFor(theme) {
		if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
		return sheets.get(theme);
	}
	return function useStyles() {
		return sheetFor(useTheme());
	};
}
