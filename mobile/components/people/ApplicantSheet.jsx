import { useTranslation } from "react-i18next";
import { useReviewing } from "../../hooks/applications/useApplicants";
import { Button, Dialog } from "../ui";
import ProfileDetails from "./ProfileDetails";
import SentResume from "./SentResume";

/** All that an applicant has shown the owner: the resume, or for an offer the profile. */
export default function ApplicantSheet({ card, onClose }) {
	const { t } = useTranslation();
	const { application, profile, displayName, standing } = card;
	const reviewing = useReviewing(card, onClose);
	const footer = standing === "submitted" && (
		<Button
			grow
			label={t("people.applicants.review")}
			busy={reviewing.pending}
			onPress={reviewing.run}
		/>
	);
	if (application)
		return (
			<SentResume application={{ ...application, profile, displayName }} {...{ footer, onClose }} />
		);
	return (
		<Dialog sheet title={displayName} {...{ footer, onClose }}>
			<ProfileDetails profile={profile} />
		</Dialog>
	);
}
