import { makeStyles, useTheme } from "../../src/styles/theming";
import { Stack, Tappable } from "../ui";

/** A row of the chat list or the inbox. It has an amber border while it is unread. */
export default function InboxRow({ avatar, isUnread, onPress, children }) {
	const { hues } = useTheme();
	const styles = useStyles();
	return (
		<Tappable onPress={onPress} style={[styles.row, isUnread && { borderColor: hues.amber.rim }]}>
			{avatar}
			<Stack grow gap="xxs">
				{children}
			</Stack>
		</Tappable>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		padding: space.md,
		borderRadius: radius.xl,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
}));
