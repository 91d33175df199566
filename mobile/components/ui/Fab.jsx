import { LinearGradient } from "expo-linear-gradient";
import { makeStyles, useTheme } from "../../src/styles/theming";
import Icon from "./Icon";
import Tappable from "./Tappable";
import Text from "./Text";

/** A screen's floating main action. Lists leave room for it at their foot. */
export default function Fab({ label, icon = "add", onPress }) {
	const { gradients } = useTheme();
	const styles = useStyles();
	return (
		<Tappable label={label} onPress={onPress} style={styles.fab}>
			<LinearGradient
				colors={gradients.accent}
				start={{ x: 0, y: 0 }}
				end={{ x: 1, y: 1 }}
				style={styles.face}
			>
				<Icon name={icon} size="lg" tone="onAccent" />
				<Text variant="label" tone="onAccent">
					{label}
				</Text>
			</LinearGradient>
		</Tappable>
	);
}

const useStyles = makeStyles(({ gradients, radius, shadows, size, space }) => ({
	fab: {
		position: "absolute",
		right: space.lg,
		bottom: space.lg,
		borderRadius: radius.full,
		backgroundColor: gradients.accent[0],
		boxShadow: shadows.glow,
	},
	face: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.xs,
		minHeight: size.fab,
		paddingLeft: space.lg,
		paddingRight: space.xl,
		borderRadius: radius.full,
	},
}));
