import { makeStyles, useTheme } from "../../src/styles/theming";
import { View } from "./host";
import Icon from "./Icon";
import Text from "./Text";

/** A tinted circle with the first letter of `name`, or an `icon`. */
export default function Avatar({ name, icon = "person", hue = "amber" }) {
	const { hues } = useTheme();
	const styles = useStyles();
	return (
		<View aria-hidden style={[styles.avatar, { backgroundColor: hues[hue].tint }]}>
			{name ? (
				<Text variant="heading" hue={hue}>
					{[...name][0]}
				</Text>
			) : (
				<Icon name={icon} size="lg" hue={hue} />
			)}
		</View>
	);
}

const useStyles = makeStyles(({ radius, size }) => ({
	avatar: {
		width: size.avatar,
		height: size.avatar,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.full,
	},
}));
