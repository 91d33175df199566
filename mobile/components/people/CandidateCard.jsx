import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatRoughDistance } from "../../utils/text/peopleText";
import SharedTrackRecord from "../reputation/SharedTrackRecord";
import { Card, Icon, Text, View } from "../ui";

/**
 * Shows a seeker's name, score and distance in an owner's list. `badges` go beside the name, and
 * `note` follows the distance. Each of `lines` is cut to one line, because a tap opens the rest.
 * Other props go to the Card.
 */
export default function CandidateCard({ candidate, badges, note, lines, ...card }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { seekerId, displayName, distanceM, score, scoreParts, fit } = candidate;
	const facts = [
		distanceM !== null && formatRoughDistance(distanceM),
		fit?.length > 0 &&
			t("people.fit.share", {
				met: fit.filter(({ state }) => state === "met").length,
				all: fit.length,
			}),
		note,
	];
	return (
		<Card testID="candidate" {...card}>
			<View style={styles.heading}>
				<View style={styles.who}>
					<Text variant="heading" numberOfLines={2}>
						{displayName}
					</Text>
					{badges}
				</View>
				{scoreParts && (
					<Text variant="heading" tone="accent" style={styles.score}>
						{t("people.score.points", { score })}
					</Text>
				)}
			</View>
			<View style={styles.body}>
				<View style={styles.lines}>
					<Text variant="caption" tone="secondary">
						{facts.filter(Boolean).join(" · ")}
					</Text>
					{lines.map((line, index) =>
						line ? (
							<Text key={index} variant="caption" numberOfLines={1}>
								{line}
							</Text>
						) : null,
					)}
				</View>
				<Icon name="chevron-forward" />
			</View>
			<SharedTrackRecord seekerId={seekerId} />
		</Card>
	);
}

const useStyles = makeStyles(({ space }) => ({
	heading: { flexDirection: "row", alignItems: "flex-start", gap: space.xs },
	who: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: space.sm,
		rowGap: space.xs,
	},
	score: { flexShrink: 0 },
	body: { flexDirection: "row", alignItems: "center", marginVertical: -space.xs },
	lines: { flex: 1, gap: space.xxs },
}));
