import { CATALOGUE } from "@local-part-time-job/domain";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { STATUS_HUES } from "../../utils/text/peopleText";
import { Badge, Button } from "../ui";
import CandidateCard from "./CandidateCard";
import ProfileDetails from "./ProfileDetails";

export const seekerIdOf = (talent) => talent.seekerId;

const isInTheRunning = ({ applicationStatus, offerStatus }) =>
	offerStatus === "accepted" || ["submitted", "reviewed", "hired"].includes(applicationStatus);

/**
 * Shows a visible profile in Talent search or among a post's recommendations. `onOffer` adds a
 * button that sends an offer. If the seeker has already applied or accepted, a button calls
 * `onReview` to open the screen where the owner decides.
 */
function TalentCard({ item: talent, onOffer, onReview }) {
	const { t } = useTranslation();
	const { applicationStatus, offerStatus } = talent;
	const badges = (applicationStatus || offerStatus) && (
		<>
			{applicationStatus && (
				<Badge
					label={t(
						applicationStatus === "withdrawn"
							? "people.status.withdrawn"
							: "people.recommended.applied",
					)}
					hue={STATUS_HUES[applicationStatus]}
				/>
			)}
			{offerStatus && (
				<Badge
					label={t("people.recommended.offered", { status: t(`people.status.${offerStatus}`) })}
					hue={STATUS_HUES[offerStatus]}
				/>
			)}
		</>
	);
	const review = isInTheRunning(talent) && (
		<Button grow label={t("publishing.applicants")} onPress={onReview} />
	);
	const offer = onOffer && !offerStatus && (
		<Button
			grow
			kind="quiet"
			icon="paper-plane"
			label={t("people.offer.action")}
			onPress={() => onOffer(talent)}
		/>
	);
	return (
		<CandidateCard
			candidate={talent}
			hue={CATALOGUE[talent.categories[0]].hue}
			badges={badges}
			actions={
				(offer || review) && (
					<>
						{offer}
						{review}
					</>
				)
			}
		>
			<ProfileDetails profile={talent} />
		</CandidateCard>
	);
}

export default memo(TalentCard);
