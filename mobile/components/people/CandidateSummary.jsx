import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatRoughDistance } from "../../utils/text/peopleText";
import { SafetyMenu } from "../safety";
import { Stack, Text } from "../ui";
import FitChecklist from "./FitChecklist";
import MatchScore from "./MatchScore";
import SaveCandidateButton from "./SaveCandidateButton";

/**
 * Heads a candidate's sheet with the distance and a `note`, the parts of the score, and the post's
 * requirements. A seeker with no visible profile has no score, but the resume can still meet some
 * requirements.
 */
export default function CandidateSummary({ candidate, note }) {
	useTranslation();
	const styles = useStyles();
	const { seekerId, distanceM, score, scoreParts, fit } = candidate;
	const isVisible = distanceM !== null;
	return (
		<>
			<Stack row gap="xxs" style={styles.tools}>
				<Text variant="caption" tone="secondary" grow>
					{[isVisible && formatRoughDistance(distanceM), note].filter(Boolean).join(" · ")}
				</Text>
				{isVisible && <SaveCandidateButton seekerId={seekerId} />}
				<SafetyMenu target={{ type: "user", id: seekerId }} userId={seekerId} />
			</Stack>
			{scoreParts && <MatchScore score={score} parts={scoreParts} />}
			{fit?.length > 0 && <FitChecklist fit={fit} />}
		</>
	);
}

const useStyles = makeStyles(({ space }) => ({
	tools: { marginRight: -space.sm, marginBottom: -space.md },
}));
