import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";
import Icon from "./Icon";
import Text from "./Text";

/** A plain group on a detail or settings screen. `action` sits at the end of its title. */
export default function Panel({ title, icon, action, gap = "md", children }) {
	const styles = useStyles(gap);
	return (
		<View style={styles.panel}>
			{title ? (
				<View style={styles.title}>
					{icon && <Icon name={icon} tone="accent" />}
					<Text role="heading" variant="label" grow>
						{title}
					</Text>
					{action}
				</View>
			) : null}
			{children}
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }, gap) => ({
	panel: {
		gap: space[gap],
		padding: space.lg,
		borderRadius: radius.lg,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	title: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		// The space beneath the title is the same whatever the gap between the children.
		marginBottom: space.md - space[gap],
	},
}));
