import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";
import Icon from "./Icon";
import Text from "./Text";

/**
 * Says why a list or screen has nothing to show. `children` are the buttons for what to do next.
 */
export default function EmptyState({ icon, title, hint, children }) {
	const styles = useStyles();
	return (
		<View style={styles.empty}>
			<View style={styles.emblem}>
				<Icon name={icon} size="xl" />
			</View>
			<Text variant="heading" center>
				{title}
			</Text>
			{hint ? (
				<Text tone="secondary" center>
					{hint}
				</Text>
			) : null}
			{children}
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	empty: {
		alignItems: "center",
		gap: space.md,
		paddingVertical: space.xxxl,
		paddingHorizontal: space.lg,
	},
	emblem: {
		width: size.emblem,
		height: size.emblem,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.full,
		backgroundColor: colors.raised,
	},
}));
