import { useTranslation } from "react-i18next";
import { useReviewing } from "../../hooks/applications/useApplicants";
import { Button, Dialog } from "../ui";
import ProfileDetails from "./ProfileDetails";
import SentResume from "./SentResume";

/**
 * Shows all that a seeker has shared with the owner: the resume of an application, or the profile
 * if there is only an offer.
 */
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
