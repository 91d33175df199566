import { makeStyles, useTheme } from "../../src/styles/theming";
import Gradient from "./Gradient";
import { View } from "./host";
import Tappable from "./Tappable";

/**
 * A list item whose status shows as a strip of `hue` along the top. `actions` go beneath the
 * tappable body and `corner` over its lower right corner. Both are kept outside the body, because a
 * button may not contain another button.
 */
export default function Card({ hue = "amber", onPress, actions, corner, children, ...props }) {
	const { hues } = useTheme();
	const styles = useStyles();
	const Body = onPress ? Tappable : View;
	return (
		<View style={styles.card} {...props}>
			<Gradient colors={[hues[hue].solid, hues[hue].rim]} style={styles.strip} />
			<Body onPress={onPress} style={styles.body}>
				{children}
			</Body>
			{corner ? <View style={styles.corner}>{corner}</View> : null}
			{actions ? <View style={styles.actions}>{actions}</View> : null}
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, shadows, size, space }) => ({
	card: {
		overflow: "hidden",
		borderRadius: radius.card,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
		boxShadow: shadows.card,
	},
	strip: { height: size.strip },
	body: { gap: space.sm, padding: space.lg },
	corner: {
		position: "absolute",
		right: space.xs - size.hairline,
		bottom: space.xs - size.hairline,
	},
	actions: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: space.sm,
		padding: space.md,
		borderTopWidth: size.hairline,
		borderTopColor: colors.border,
	},
}));
