import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { makeStyles } from "../../src/styles/theming";
import { HostText } from "./host";

/**
 * An Ionicon. It is decoration: whatever it stands for needs a label of its own. `beside` names a
 * step of the type scale, and centres the icon on the first line of such text.
 *
 * The font is loaded at launch, so this draws the glyph itself. The library's component would add
 * two more components to every icon, only to check on the font.
 */
function Icon({ name, size = "md", tone = "secondary", hue, beside }) {
	const styles = useStyles(size, tone, hue, beside);
	return (
		<HostText aria-hidden allowFontScaling={false} style={styles.icon}>
			{String.fromCodePoint(Ionicons.glyphMap[name] ?? Ionicons.glyphMap.help)}
		</HostText>
	);
}

export default memo(Icon);

const useStyles = makeStyles(({ colors, hues, icon, type }, size, tone, hue, beside) => ({
	icon: {
		fontFamily: Ionicons.getFontFamily(),
		fontSize: icon[size],
		fontWeight: "normal",
		userSelect: "none",
		color: hue ? hues[hue].text : colors[tone],
		...(beside && { lineHeight: type[beside].lineHeight }),
	},
}));
