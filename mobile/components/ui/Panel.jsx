import { View } from "react-native";
import { makeStyles } from "../../src/styles/theming";
import Icon from "./Icon";
import Stack from "./Stack";
import Text from "./Text";

/** A plain group on a detail or settings screen. `action` sits at the end of its title. */
export default function Panel({ title, icon, action, gap = "md", children }) {
	const styles = useStyles();
	return (
		<View style={styles.panel}>
			{title ? (
				<Stack row gap="sm">
					{icon && <Icon name={icon} tone="accent" />}
					<Text role="heading" variant="label" grow>
						{title}
					</Text>
					{action}
				</Stack>
			) : null}
			<Stack gap={gap}>{children}</Stack>
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	panel: {
		gap: space.md,
		padding: space.lg,
		borderRadius: radius.lg,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
}));
