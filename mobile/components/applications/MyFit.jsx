import { distanceBetween, fitChecklist, scoreMatch } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useResumes } from "../../hooks/talent/useResumes";
import { useTalentProfile } from "../../hooks/talent/useTalent";
import { useTranslation } from "../../src/locales/useTranslation";
import { today } from "../../utils/text/format";
import FitChecklist from "../people/FitChecklist";
import MatchScore from "../people/MatchScore";
import { Button, Fold, Panel, Row, Text } from "../ui";

/**
 * Shows the seeker their own score for a post, based on their profile and latest resume. A tap
 * shows its parts and the post's requirements.
 */
export default function MyFit({ post }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { data: profile } = useTalentProfile();
	const resume = useResumes().data?.[0];
	if (profile === undefined) return null;

	const row = { icon: "checkmark-done", label: t("people.myFit.title") };
	const editProfile = () => navigation.navigate("TalentProfile");
	if (!profile)
		return (
			<Panel>
				<Row {...row} hint={t("people.myFit.noProfile")} onPress={editProfile} />
			</Panel>
		);

	const match = scoreMatch(post, profile, distanceBetween(post, profile));
	const score = Math.round(match.score);
	const fit = fitChecklist(post, { profile, resume }, today());
	const met = fit.filter(({ state }) => state === "met").length;
	return (
		<Panel>
			<Fold {...row} hint={t("people.myFit.summary", { score, met, all: fit.length })}>
				<MatchScore score={score} parts={match.parts} />
				<FitChecklist fit={fit} />
				<Text variant="caption" tone="secondary">
					{t(profile.visible ? "people.myFit.hint" : "people.myFit.hidden")}
				</Text>
				<Button kind="link" label={t("people.profile.edit")} onPress={editProfile} />
			</Fold>
		</Panel>
	);
}
