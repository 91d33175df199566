import { formatDistance } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import {
	formatHourlyEquivalent,
	formatShift,
	formatWage,
	isOpenWithNoShift,
} from "../../utils/text/postText";
import { Fact, Stack, Text, View } from "../ui";

/**
 * Draws the three lines that every post card has: the shop and its distance, the title, and the pay
 * and hours.
 */
export default function PostLines({ post }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const equivalent = formatHourlyEquivalent(post);
	return (
		<Stack gap="xxs">
			<Stack row gap="sm" justify="space-between">
				<Text variant="caption" tone="secondary" numberOfLines={1} grow>
					{post.shopName}
				</Text>
				{post.distanceM !== undefined && (
					<Fact strong icon="navigate">
						{formatDistance(post.distanceM)}
					</Fact>
				)}
			</Stack>
			<Text variant="heading" numberOfLines={2}>
				{post.title}
			</Text>
			<View style={styles.terms}>
				<Text variant="label" tone="accent">
					{formatWage(post)}
					{equivalent && <Text variant="tiny" tone="secondary">{`\n${equivalent}`}</Text>}
				</Text>
				<Text variant="caption" tone="secondary">
					{isOpenWithNoShift(post) ? t("posts.badge.noShiftLeft") : formatShift(post)}
				</Text>
			</View>
		</Stack>
	);
}

const useStyles = makeStyles(({ space }) => ({
	terms: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: space.sm,
	},
}));
