import { ActivityIndicator, StyleSheet } from "react-native";
import { makeStyles, useTheme } from "../../src/styles/theming";
import Gradient from "./Gradient";
import Icon from "./Icon";
import { memoControl } from "./memoControl";
import Tappable from "./Tappable";
import Text from "./Text";

const KINDS = {
	primary: { gradient: "accent", tone: "onAccent" },
	danger: { gradient: "danger", tone: "onDanger" },
	quiet: { tone: "text" },
	link: { tone: "accent" },
	dashed: { tone: "accent" },
};

/**
 * With `grow` the button stretches to share its row. With `busy` it shows a spinner and ignores
 * taps.
 */
function Button({ label, icon, kind = "primary", grow, busy, disabled, ...props }) {
	const { gradients, colors } = useTheme();
	const styles = useStyles();
	const { gradient, tone } = KINDS[kind];

	return (
		<Tappable
			label={label}
			disabled={disabled || busy}
			aria-busy={busy}
			style={[styles.button, styles[kind], grow ? styles.grow : gradient && styles.roomy]}
			{...props}
		>
			{gradient && <Gradient colors={gradients[gradient]} style={StyleSheet.absoluteFill} />}
			{busy ? (
				<ActivityIndicator aria-hidden color={colors[tone]} />
			) : (
				icon && <Icon name={icon} tone={tone} />
			)}
			<Text variant="label" tone={tone} center>
				{label}
			</Text>
		</Tappable>
	);
}

export default memoControl(Button);

const useStyles = makeStyles(({ colors, gradients, radius, size, space }) => ({
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: space.sm,
		maxWidth: "100%",
		minHeight: size.control,
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderRadius: radius.lg,
		overflow: "hidden",
	},
	grow: { flexGrow: 1, flexShrink: 1 },
	roomy: { paddingHorizontal: space.xl },
	primary: { backgroundColor: gradients.accent[0] },
	danger: { backgroundColor: gradients.danger[0] },
	quiet: { backgroundColor: colors.raised, borderWidth: size.hairline, borderColor: colors.border },
	link: { minHeight: size.touch, paddingHorizontal: space.sm },
	dashed: { borderWidth: size.hairline, borderStyle: "dashed", borderColor: colors.outline },
}));
