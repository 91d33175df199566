import { useReviewing } from "../../hooks/applications/useApplicants";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWhen } from "../../utils/text/format";
import { Button, Dialog } from "../ui";
import { CancelHireButton, WaitingOffer } from "./ApplicantActions";
import CandidateSummary from "./CandidateSummary";
import ProfileDetails from "./ProfileDetails";
import SentResume from "./SentResume";

/**
 * Shows how well a seeker fits, and all that they have shared with the owner: the resume of an
 * application, or the profile if there is only an offer.
 */
export default function ApplicantSheet({ card, onHire, onClose }) {
	const { t } = useTranslation();
	const { application, offer, profile, hire, displayName, standing } = card;
	const reviewing = useReviewing(card, onClose);
	const decision = (standing === "submitted" || standing === "reviewed") && (
		<>
			{standing === "submitted" && (
				<Button
					grow
					kind="quiet"
					label={t("people.applicants.review")}
					busy={reviewing.pending}
					onPress={reviewing.run}
				/>
			)}
			<Button grow label={t("people.applicants.hire")} onPress={() => onHire(card)} />
		</>
	);
	const footer =
		standing === "hired" && hire.canCancel ? <CancelHireButton hire={hire} /> : decision;
	const when = formatWhen((application ?? offer).createdAt);
	const met = t(application ? "people.mine.appliedOn" : "people.mine.offeredOn", { when });
	const summary = (
		<>
			<CandidateSummary candidate={card} note={met} />
			{offer?.status === "sent" && standing !== "offered" && <WaitingOffer card={card} />}
		</>
	);
	if (application)
		return (
			<SentResume application={{ ...application, profile, displayName }} {...{ footer, onClose }}>
				{summary}
			</SentResume>
		);
	return (
		<Dialog sheet title={displayName} {...{ footer, onClose }}>
			{summary}
			{profile && <ProfileDetails profile={profile} />}
		</Dialog>
	);
}
