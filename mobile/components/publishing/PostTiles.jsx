import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { usePostSummary } from "../../hooks/posts/usePosts";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { Tappable, Text } from "../ui";

/**
 * Each view of an owner's posts has a `filter` that lists it, and a `figure` that names its count
 * in the summary.
 */
export const POST_VIEWS = {
	open: { filter: { status: "open" }, figure: "openCount", hue: "green" },
	toReview: { filter: { toReview: true }, figure: "newApplicantCount", hue: "amber" },
	draft: { filter: { status: "draft" }, figure: "draftCount", hue: "sky" },
	closed: { filter: { status: "closed" }, figure: "closedCount", hue: "slate" },
};

/**
 * Shows the dashboard's counts of posts. Tapping one filters the list, and tapping it again clears
 * the filter.
 */
export default function PostTiles({ shopId, view, onChoose }) {
	const { t } = useTranslation();
	const { hues } = useTheme();
	const styles = useStyles();
	const summary = usePostSummary(shopId).data;
	if (!view && summary && Object.values(summary).every((count) => count === 0)) return null;

	return (
		<View role="radiogroup" aria-label={t("publishing.statusFilter")} style={styles.tiles}>
			{Object.entries(POST_VIEWS).map(([name, { figure, hue }]) => {
				const [label, value] = [t(`publishing.views.${name}`), summary?.[figure] ?? "–"];
				const isChosen = name === view;
				return (
					<Tappable
						key={name}
						role="radio"
						label={`${label} ${value}`}
						aria-checked={isChosen}
						onPress={() => onChoose(isChosen ? null : name)}
						style={[
							styles.tile,
							isChosen && { borderColor: hues[hue].solid, backgroundColor: hues[hue].tint },
						]}
					>
						<Text variant="title" tone="secondary" hue={value > 0 ? hue : undefined}>
							{value}
						</Text>
						<Text variant="tiny" tone={isChosen ? "text" : "secondary"} center>
							{label}
						</Text>
					</Tappable>
				);
			})}
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	tiles: { flexDirection: "row", gap: space.sm },
	tile: {
		flex: 1,
		alignItems: "center",
		paddingVertical: space.sm,
		borderRadius: radius.lg,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
}));
