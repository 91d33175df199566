import { MAP_LABEL } from "../../src/styles/themes";
import { makeStyles } from "../../src/styles/theming";
import { Text, View } from "../ui";

/** The room that a label may take. */
export const LABEL_BOX = { width: 100, height: 36 };

/** Places `children` at `x`, `y` on the map, with small `text` beneath them. */
export default function MapLabel({ x, y, text, hue, children }) {
	const styles = useStyles();
	return (
		<View style={[styles.label, { transform: [{ translateX: x }, { translateY: y }] }]}>
			{children}
			<Text tone="secondary" hue={hue} center allowFontScaling={false} style={MAP_LABEL}>
				{text}
			</Text>
		</View>
	);
}

const useStyles = makeStyles(({ size }) => ({
	label: {
		position: "absolute",
		left: -LABEL_BOX.width / 2,
		top: -size.dot / 2,
		width: LABEL_BOX.width,
		alignItems: "center",
	},
}));
