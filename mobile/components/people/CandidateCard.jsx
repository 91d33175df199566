import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles } from "../../src/styles/theming";
import { formatRoughDistance } from "../../utils/text/peopleText";
import SharedTrackRecord from "../reputation/SharedTrackRecord";
import { SafetyMenu } from "../safety";
import { Card, Stack, Text } from "../ui";
import SaveCandidateButton from "./SaveCandidateButton";
import ScoreButton from "./ScoreButton";

/**
 * Shows the owner a seeker's name, distance and score, above `children`. `badges` go beside the
 * name, and `note` follows the distance.
 */
export default function CandidateCard({ candidate, hue, badges, note, actions, children }) {
	useTranslation();
	const styles = useStyles();
	const { seekerId, displayName, distanceM, scoreParts, fit } = candidate;
	const isVisible = distanceM !== null;
	const caption = [isVisible && formatRoughDistance(distanceM), note].filter(Boolean).join(" · ");
	return (
		<Card testID="candidate" hue={hue} actions={actions}>
			<View style={styles.heading}>
				<Stack gap="xxs" style={styles.who}>
					<Stack row wrap gap="xs">
						<Text variant="heading" numberOfLines={2}>
							{displayName}
						</Text>
						{badges}
					</Stack>
					{caption ? (
						<Text variant="caption" tone="secondary">
							{caption}
						</Text>
					) : null}
				</Stack>
				<View style={styles.tools}>
					{(scoreParts || fit?.length > 0) && <ScoreButton candidate={candidate} />}
					{isVisible && <SaveCandidateButton seekerId={seekerId} />}
					<SafetyMenu target={{ type: "user", id: seekerId }} userId={seekerId} />
				</View>
			</View>
			<SharedTrackRecord seekerId={seekerId} />
			{children}
		</Card>
	);
}

const useStyles = makeStyles(({ space, type }) => ({
	heading: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: space.xs,
		marginTop: -space.xs,
	},
	// With large text on a narrow phone, the tools move to a line of their own.
	who: { flexGrow: 1, flexShrink: 1, flexBasis: 6 * type.heading.fontSize },
	tools: { flexDirection: "row", marginRight: -space.md },
}));
