import { makeStyles } from "../../src/styles/theming";
import Stack from "./Stack";
import Text from "./Text";

/**
 * A ruled row of a comparison. Its label sits above its cells, so that three fit across a phone.
 */
export default function TableRow({ label, children }) {
	const styles = useStyles();
	return (
		<Stack gap="xxs" style={styles.row}>
			<Text variant="caption" tone="secondary">
				{label}
			</Text>
			{children}
		</Stack>
	);
}

const useStyles = makeStyles(({ colors, size, space }) => ({
	row: { paddingTop: space.sm, borderTopWidth: size.hairline, borderTopColor: colors.border },
}));
