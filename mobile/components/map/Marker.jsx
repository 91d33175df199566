import { makeStyles, useTheme } from "../../src/styles/theming";
import { Icon, View } from "../ui";

/** A pin whose tip stands at `x`, `y`. */
export default function Marker({ x, y }) {
	const { icon } = useTheme();
	const styles = useStyles();
	return (
		<View style={[styles.marker, { left: x - icon.xl / 2, top: y - icon.xl }]}>
			<Icon name="location" size="xl" tone="accent" />
		</View>
	);
}

const useStyles = makeStyles(({ icon }) => ({
	marker: {
		position: "absolute",
		width: icon.xl,
		height: icon.xl,
		alignItems: "center",
		justifyContent: "center",
		pointerEvents: "none",
	},
}));
