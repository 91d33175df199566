import { memo } from "react";
import { StyleSheet } from "react-native";
import { fade } from "../../src/styles/themes";
import { makeStyles } from "../../src/styles/theming";
import { GLOWS } from "./glows";
import { View } from "./host";

/** In browsers, CSS draws both glows on one view. SVG would add a dozen components to a screen. */
export default memo(function Backdrop() {
	return <View style={[StyleSheet.absoluteFill, useStyles().glows]} />;
});

const useStyles = makeStyles(({ hues }) => ({
	glows: {
		backgroundImage: GLOWS.map(
			({ hue, opacity, cx, cy, r }) =>
				`radial-gradient(circle ${r}px at ${cx} ${cy}, ${fade(hues[hue].solid, opacity)}, transparent)`,
		).join(),
	},
}));
