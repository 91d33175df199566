import { APPLICANT_STANDINGS } from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useApplicantCounts } from "../../hooks/applications/useApplicants";
import { Panel, Row } from "../ui";

/** The dashboard's link to everyone who has applied, at `shopId` or at any shop. */
export default function ApplicantsLink({ shopId }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const byStanding = useApplicantCounts({ shopId }).data?.byStanding ?? {};
	const isPresent = (standing) => byStanding[standing] > 0;
	if (!APPLICANT_STANDINGS.some(isPresent)) return null;
	return (
		<Panel>
			<Row
				icon="people"
				label={t("people.applicants.all")}
				hint={["submitted", "reviewed", "hired"]
					.filter(isPresent)
					.map((standing) => `${t(`people.status.${standing}`)} ${byStanding[standing]}`)
					.join(" · ")}
				onPress={() => navigation.navigate("Applicants", shopId && { shopId })}
			/>
		</Panel>
	);
}
