import { makeStyles, useTheme } from "../../src/styles/theming";
import { View } from "./host";

/**
 * Draws a share from 0 to 1 as a thin bar. Screen readers skip it, so show the figure as text too.
 */
export default function Bar({ share, hue = "amber" }) {
	const { hues } = useTheme();
	const styles = useStyles();
	const width = `${Math.min(1, Math.max(0, share)) * 100}%`;
	return (
		<View aria-hidden style={styles.track}>
			<View style={[styles.fill, { width, backgroundColor: hues[hue].solid }]} />
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, size }) => ({
	track: {
		height: size.dot,
		overflow: "hidden",
		borderRadius: radius.full,
		backgroundColor: colors.border,
	},
	fill: { height: size.dot, borderRadius: radius.full },
}));
