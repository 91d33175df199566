import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";
import Icon from "./Icon";
import Text from "./Text";

/** A status as a tinted pill, led by a dot or an icon. */
export default function Badge({ label, hue = "slate", icon }) {
	const styles = useStyles(hue);
	return (
		<View style={styles.badge}>
			{icon ? <Icon name={icon} size="xs" hue={hue} /> : <View style={styles.dot} />}
			<Text variant="tiny" hue={hue}>
				{label}
			</Text>
		</View>
	);
}

const useStyles = makeStyles(({ hues, radius, size, space }, hue) => ({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		maxWidth: "100%",
		gap: space.xs,
		paddingHorizontal: space.sm,
		paddingVertical: space.xs,
		borderRadius: radius.full,
		backgroundColor: hues[hue].tint,
	},
	dot: {
		width: size.dot,
		height: size.dot,
		borderRadius: radius.full,
		backgroundColor: hues[hue].solid,
	},
}));
