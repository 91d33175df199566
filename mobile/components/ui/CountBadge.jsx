import { makeStyles } from "../../src/styles/theming";
import { View } from "./host";
import Text from "./Text";

export const cappedCount = (count) => (count > 99 ? "99+" : count);

export default function CountBadge({ count }) {
	const styles = useStyles();
	return (
		<View style={styles.badge}>
			<Text variant="tiny" tone="onDanger">
				{cappedCount(count)}
			</Text>
		</View>
	);
}

const useStyles = makeStyles(({ gradients, radius, size, space }) => ({
	badge: {
		minWidth: size.count,
		minHeight: size.count,
		paddingHorizontal: space.xs,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: radius.full,
		backgroundColor: gradients.danger[0],
	},
}));
