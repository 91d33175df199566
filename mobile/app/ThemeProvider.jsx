import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { usePreferencesStore } from "../src/stores/usePreferencesStore";
import { THEMES } from "../src/styles/themes";
import { ThemeContext } from "../src/styles/theming";

export default function ThemeProvider({ children }) {
	const { scheme, textSize } = usePreferencesStore();
	const systemScheme = useColorScheme() === "light" ? "light" : "dark";
	const theme = THEMES[scheme === "system" ? systemScheme : scheme][textSize];

	useEffect(() => {
		setBackgroundColorAsync(theme.colors.page);
	}, [theme]);

	return (
		<ThemeContext value={theme}>
			<StatusBar style={theme.dark ? "light" : "dark"} />
			{children}
		</ThemeContext>
	);
}
