import { useTranslation } from "react-i18next";
import { formatRoughDistance } from "../../utils/peopleText";
import SaveCandidateButton from "../hiring/SaveCandidateButton";
import { SafetyMenu } from "../safety";
import { Avatar, Card, Fact, Stack, Text } from "../ui";
import FitChecklist from "./FitChecklist";
import MatchScore from "./MatchScore";

/** A seeker as an owner sees her: who and how far, then `children`, then how she suits the post. */
export default function CandidateCard({ candidate, hue, badges, actions, children }) {
	const { t } = useTranslation();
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
						<Fact strong icon="navigate">
							{formatRoughDistance(distanceM)}
						</Fact>
					)}
				</Stack>
				<Stack row gap="xxs">
					{isVisible && <SaveCandidateButton seekerId={seekerId} />}
					<SafetyMenu target={{ type: "user", id: seekerId }} userId={seekerId} />
				</Stack>
			</Stack>
			{badges}
			{scoreParts && <MatchScore score={score} parts={scoreParts} />}
			{fit && <FitChecklist fit={fit} />}
			{!isVisible && <Fact icon="eye-off-outline">{t("people.score.none")}</Fact>}
			{children}
		</Card>
	);
}
