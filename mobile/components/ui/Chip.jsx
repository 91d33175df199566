import { View } from "react-native";
import { makeStyles, useTheme } from "../../src/styles/theming";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

/** A small pill inside a thumb-sized target. `name` replaces the label for screen readers. */
export default function Chip({
	label,
	name = label,
	icon,
	endIcon,
	hue = "amber",
	chosen,
	role = "checkbox",
	onPress,
}) {
	const { hues } = useTheme();
	const styles = useStyles();
	const shownHue = chosen ? hue : undefined;
	return (
		<Tappable
			role={role}
			label={name}
			aria-checked={role === "button" ? undefined : Boolean(chosen)}
			onPress={onPress}
			style={styles.target}
		>
			<View
				style={[
					styles.chip,
					chosen && { backgroundColor: hues[hue].tint, borderColor: hues[hue].solid },
				]}
			>
				{icon && <Icon name={icon} size="sm" hue={shownHue} />}
				<Text variant="caption" tone="secondary" hue={shownHue}>
					{label}
				</Text>
				{endIcon && <Icon name={endIcon} size="sm" hue={shownHue} />}
			</View>
		</Tappable>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	target: { justifyContent: "center", maxWidth: "100%", paddingVertical: space.xs },
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.xs,
		minHeight: size.chip,
		paddingHorizontal: space.md,
		borderRadius: radius.full,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.raised,
	},
}));
