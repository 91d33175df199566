import { distanceBetween, fitChecklist, scoreMatch } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useResumes } from "../../hooks/talent/useResumes";
import { useTalentProfile } from "../../hooks/talent/useTalent";
import { useTranslation } from "../../src/locales/useTranslation";
import { today } from "../../utils/text/format";
import { Button, Panel, Text } from "../ui";
import FitChecklist from "../people/FitChecklist";
import MatchScore from "../people/MatchScore";

function hintFor(profile) {
	if (!profile) return "people.myFit.noProfile";
	return profile.visible ? "people.myFit.hint" : "people.myFit.hidden";
}

/**
 * Shows the seeker their own score and fit for a post, based on their profile and latest resume.
 */
export default function MyFit({ post }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { data: profile } = useTalentProfile();
	const resume = useResumes().data?.[0];
	if (profile === undefined) return null;
	const match = profile && scoreMatch(post, profile, distanceBetween(post, profile));

	return (
		<Panel title={t("people.myFit.title")} icon="checkmark-done">
			{match && <MatchScore score={Math.round(match.score)} parts={match.parts} />}
			{profile && <FitChecklist fit={fitChecklist(post, { profile, resume }, today())} />}
			<Text variant="caption" tone="secondary">
				{t(hintFor(profile))}
			</Text>
			<Button
				kind="quiet"
				label={profile ? t("people.profile.edit") : t("people.profile.create")}
				onPress={() => navigation.navigate("TalentProfile")}
			/>
		</Panel>
	);
}
