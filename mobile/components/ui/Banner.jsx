import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";
import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";

/** A tinted note. `children` are its actions, which share its line if both are short. */
export default function Banner({ message, hue = "amber", icon = "information-circle", children }) {
	const styles = useStyles(hue);
	return (
		<View style={styles.banner}>
			<View style={styles.message}>
				<Icon name={icon} hue={hue} />
				<Text variant="caption">{message}</Text>
			</View>
			{children ? (
				<Stack row wrap gap="xs" justify="flex-end" style={styles.actions}>
					{children}
				</Stack>
			) : null}
		</View>
	);
}

const useStyles = makeStyles(({ hues, radius, size, space }, hue) => ({
	banner: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: space.xs,
		padding: space.md,
		borderRadius: radius.md,
		borderWidth: size.hairline,
		borderColor: hues[hue].rim,
		backgroundColor: hues[hue].tint,
	},
	message: { flexDirection: "row", alignItems: "flex-start", gap: space.sm, maxWidth: "100%" },
	actions: { flexGrow: 1, maxWidth: "100%", marginVertical: -space.sm, marginRight: -space.xs },
}));
