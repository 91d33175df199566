import { makeStyles, useTheme } from "../../src/styles/theming";
import { View } from "./host";
import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";

/** A tinted note within a screen. `children` are its actions, if any. */
export default function Banner({ message, hue = "amber", icon = "information-circle", children }) {
	const { hues } = useTheme();
	const styles = useStyles();
	return (
		<View style={[styles.banner, { backgroundColor: hues[hue].tint, borderColor: hues[hue].rim }]}>
			<Stack row gap="sm" align="flex-start">
				<Icon name={icon} hue={hue} />
				<Text variant="caption" grow>
					{message}
				</Text>
			</Stack>
			{children ? (
				<Stack row wrap gap="xs" justify="flex-end" style={styles.actions}>
					{children}
				</Stack>
			) : null}
		</View>
	);
}

const useStyles = makeStyles(({ radius, size, space }) => ({
	actions: { marginVertical: -space.sm, marginRight: -space.xs },
	banner: { gap: space.xs, padding: space.md, borderRadius: radius.md, borderWidth: size.hairline },
}));
