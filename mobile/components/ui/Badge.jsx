import { View } from "react-native";
import { makeStyles, useTheme } from "../../src/styles/theming";
import Icon from "./Icon";
import Text from "./Text";

/** A status as a tinted pill, led by a dot or an icon. */
export default function Badge({ label, hue = "slate", icon }) {
	const { hues } = useTheme();
	const styles = useStyles();
	return (
		<View style={[styles.badge, { backgroundColor: hues[hue].tint }]}>
			{icon ? (
				<Icon name={icon} size="xs" hue={hue} />
			) : (
				<View style={[styles.dot, { backgroundColor: hues[hue].solid }]} />
			)}
			<Text variant="tiny" hue={hue}>
				{label}
			</Text>
		</View>
	);
}

const useStyles = makeStyles(({ radius, size, space }) => ({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		maxWidth: "100%",
		gap: space.xs,
		paddingHorizontal: space.sm,
		paddingVertical: space.xs,
		borderRadius: radius.full,
	},
	dot: { width: size.dot, height: size.dot, borderRadius: radius.full },
}));
