import { makeStyles } from "../../src/styles/theming";
import { Icon, Stack, Tappable, Text } from "../ui";

/** One row of the card pinned to the top of a room. It is disabled when it has no `onPress`. */
export default function PinnedRow({ icon, title, titleLines = 1, detail, badge, label, onPress }) {
	const styles = useStyles();
	return (
		<Tappable label={label} disabled={!onPress} onPress={onPress} style={styles.row}>
			<Icon name={icon} tone="accent" />
			<Stack grow gap="xxs">
				<Stack row gap="xs" justify="space-between">
					<Text variant="label" numberOfLines={titleLines}>
						{title}
					</Text>
					{badge}
				</Stack>
				{detail && (
					<Text variant="caption" tone="secondary" numberOfLines={2}>
						{detail}
					</Text>
				)}
			</Stack>
			{onPress && <Icon name="chevron-forward" size="sm" />}
		</Tappable>
	);
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: space.sm,
		paddingHorizontal: space.md,
		paddingVertical: space.sm,
		borderRadius: radius.md,
		backgroundColor: colors.raised,
	},
}));
