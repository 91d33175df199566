import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { makeStyles } from "../../src/styles/theming";
import { formatRoughDistance } from "../../utils/text/peopleText";
import SaveCandidateButton from "./SaveCandidateButton";
import { SafetyMenu } from "../safety";
import { Avatar, Card, Fact, Stack, Text } from "../ui";
import FitChecklist from "./FitChecklist";
import MatchScore from "./MatchScore";

/** A seeker as an owner sees her: who, how far and how she suits the post, above `children`. */
export default function CandidateCard({ candidate, hue, badges, actions, children }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const { seekerId, displayName, distanceM, score, scoreParts, fit } = candidate;
	const isVisible = distanceM !== null;
	return (
		<Card testID="candidate" hue={hue} actions={actions}>
			<Stack row gap="sm">
				<Avatar name={displayName} hue={hue} />
				<Stack grow gap="xxs">
					<Text variant="heading" numberOfLines={2}>
						{displayName}
					</Text>
					{isVisible && (
						<Text variant="caption" tone="accent">
							{formatRoughDistance(distanceM)}
						</Text>
					)}
				</Stack>
				<View style={styles.tools}>
					{isVisible && <SaveCandidateButton seekerId={seekerId} />}
					<SafetyMenu target={{ type: "user", id: seekerId }} userId={seekerId} />
				</View>
			</Stack>
			{badges}
			{scoreParts && <MatchScore score={score} parts={scoreParts} />}
			{fit && <FitChecklist fit={fit} />}
			{!isVisible && <Fact icon="eye-off-outline">{t("people.score.none")}</Fact>}
			{children && (
				<Stack gap="sm" style={fit && styles.ownWords}>
					{children}
				</Stack>
			)}
		</Card>
	);
}

const useStyles = makeStyles(({ colors, size, space }) => ({
	tools: { flexDirection: "row", marginLeft: -space.sm, marginRight: -space.md },
	ownWords: {
		marginTop: space.xs,
		paddingTop: space.md,
		borderTopWidth: size.hairline,
		borderTopColor: colors.border,
	},
}));
