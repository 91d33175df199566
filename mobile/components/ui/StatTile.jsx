import { LinearGradient } from "expo-linear-gradient";
import { makeStyles, useTheme } from "../../src/styles/theming";
import Icon from "./Icon";
import Text from "./Text";

/** Shows one count or total on a dashboard. Tiles in the same row share its width equally. */
export default function StatTile({ icon, label, value, hue = "amber" }) {
	const { hues, colors } = useTheme();
	const styles = useStyles();
	return (
		<LinearGradient
			colors={[hues[hue].tint, colors.card]}
			start={{ x: 0, y: 0 }}
			end={{ x: 1, y: 1 }}
			style={[styles.tile, { borderColor: hues[hue].rim }]}
		>
			<Icon name={icon} hue={hue} />
			<Text variant="title">{value}</Text>
			<Text variant="caption" tone="secondary">
				{label}
			</Text>
		</LinearGradient>
	);
}

const useStyles = makeStyles(({ radius, size, space }) => ({
	tile: {
		flex: 1,
		alignSelf: "stretch",
		gap: space.xxs,
		padding: space.md,
		borderRadius: radius.lg,
		borderWidth: size.hairline,
	},
}));
