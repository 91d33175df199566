import { memo } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { describeTrades, shownStanding, STATUS_HUES } from "../../utils/text/peopleText";
import { formatHireDates } from "../../utils/text/termsText";
import ApplicantActions, { hasActions } from "./ApplicantActions";
import CandidateCard from "./CandidateCard";
import { summariseResume } from "./ResumeHeading";
import StatusBadges, { wasHired } from "./StatusBadges";

/**
 * Shows one seeker on one post, whether they applied or were sent an offer. `showsPost` adds the
 * post's title, for a list that covers several posts.
 */
function ApplicantCard({ item: card, showsPost, onOpen, onHire }) {
	const { t } = useTranslation();
	const { application, profile, post } = card;
	const background = application
		? `${summariseResume(t, application.resume)} · ${application.resume.title}`
		: profile && describeTrades(profile);
	return (
		<CandidateCard
			candidate={card}
			hue={STATUS_HUES[shownStanding(card)]}
			badges={<StatusBadges card={card} />}
			note={wasHired(card) && formatHireDates(card.hire)}
			lines={[showsPost && `${post.title} · ${post.shopName}`, background]}
			onPress={() => onOpen(card.id)}
			actions={hasActions(card) && <ApplicantActions card={card} onHire={onHire} />}
		/>
	);
}

export default memo(ApplicantCard);
