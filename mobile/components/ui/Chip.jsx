import { makeStyles, useTheme } from "../../src/styles/theming";
import { View } from "./host";
import Icon from "./Icon";
import { memoControl } from "./memoControl";
import Tappable from "./Tappable";
import Text from "./Text";

/**
 * A small pill inside a thumb-sized target. `name` replaces the label for screen readers, and
 * `even` chips share their row equally.
 */
function Chip({
	label,
	name = label,
	icon,
	endIcon,
	hue = "amber",
	chosen,
	even,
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
			style={[styles.target, even && styles.evenTarget]}
		>
			<View
				style={[
					styles.chip,
					even && styles.evenChip,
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

export default memoControl(Chip);

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	target: { justifyContent: "center", maxWidth: "100%", paddingVertical: space.xs },
	evenTarget: { flex: 1, paddingHorizontal: space.xxs },
	evenChip: { paddingHorizontal: 0 },
	chip: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.xs,
		minHeight: size.chip,
		paddingHorizontal: space.md,
		paddingVertical: space.xs,
		borderRadius: radius.full,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.raised,
	},
}));
