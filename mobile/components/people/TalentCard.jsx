import { CATALOGUE } from "@local-part-time-job/domain";
import { memo } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { describeAvailability, describeTrades, STATUS_HUES } from "../../utils/text/peopleText";
import { Badge } from "../ui";
import CandidateCard from "./CandidateCard";
import TalentAction, { hasTalentAction } from "./TalentAction";

export const seekerIdOf = (talent) => talent.seekerId;

/** Shows a visible profile in Talent search or among a post's recommendations. */
function TalentCard({ item: talent, onOpen, onOffer, onReview }) {
	const { t } = useTranslation();
	const { applicationStatus, offerStatus } = talent;
	const badges = (applicationStatus || offerStatus) && (
		<>
			{applicationStatus && (
				<Badge
					label={t(
						["withdrawn", "hired", "rejected"].includes(applicationStatus)
							? `people.status.${applicationStatus}`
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
	return (
		<CandidateCard
			candidate={talent}
			hue={CATALOGUE[talent.categories[0]].hue}
			badges={badges}
			note={!talent.scoreParts && describeAvailability(talent)}
			lines={[describeTrades(talent)]}
			onPress={() => onOpen(talent.seekerId)}
			actions={
				hasTalentAction(talent, onOffer) && <TalentAction {...{ talent, onOffer, onReview }} />
			}
		/>
	);
}

export default memo(TalentCard);
