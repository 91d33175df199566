import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useOfferHire } from "../../hooks/applications/useApplicants";
import { formatWhen } from "../../utils/text/format";
import { shownStatus, STATUS_HUES } from "../../utils/text/peopleText";
import { Button } from "../ui";
import CandidateCard from "./CandidateCard";
import ChatButton from "./ChatButton";
import ProfileDetails from "./ProfileDetails";
import StatusBadges from "./StatusBadges";

function Decisions({ offer: { id, hiredAt } }) {
	const { t } = useTranslation();
	const hire = useOfferHire(id);
	return (
		<>
			<ChatButton compact={!hiredAt} contextType="offer" contextId={id} />
			<Button
				grow
				kind={hiredAt ? "quiet" : "primary"}
				label={hiredAt ? t("people.applicants.undo") : t("people.applicants.hire")}
				disabled={hire.pending}
				onPress={() => hire.run(!hiredAt)}
			/>
		</>
	);
}

function SentOfferCard({ item: offer }) {
	const { t } = useTranslation();
	return (
		<CandidateCard
			candidate={offer}
			hue={STATUS_HUES[shownStatus(offer)]}
			badges={
				<StatusBadges
					record={offer}
					note={t("people.mine.offeredOn", { when: formatWhen(offer.createdAt) })}
				/>
			}
			actions={offer.status === "accepted" && <Decisions offer={offer} />}
		>
			{offer.profile && <ProfileDetails profile={offer.profile} />}
		</CandidateCard>
	);
}

export default memo(SentOfferCard);
