import { useNavigation } from "@react-navigation/native";
import { useApplicantCounts } from "../../hooks/applications/useApplicants";
import { useTranslation } from "../../src/locales/useTranslation";
import { totalOf } from "../people/ApplicantChoices";
import { Button, Stack, Text } from "../ui";

/** Links to everyone who has applied, at `shopId` or at any shop. */
export function ApplicantsLink({ shopId, kind }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { data: counts } = useApplicantCounts({ shopId });
	if (!counts || totalOf(counts.byStanding) === 0) return null;
	return (
		<Button
			kind={kind}
			label={t("people.applicants.all")}
			onPress={() => navigation.navigate("Applicants", shopId && { shopId })}
		/>
	);
}

export default function PostsHeading({ shopId }) {
	const { t } = useTranslation();
	return (
		<Stack row wrap gap="xs" justify="space-between">
			<Text role="heading" variant="heading">
				{t("publishing.mine")}
			</Text>
			<ApplicantsLink kind="link" shopId={shopId} />
		</Stack>
	);
}
