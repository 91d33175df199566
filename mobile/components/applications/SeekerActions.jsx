import HireButton from "../hires/HireButton";
import CallButton from "../people/CallButton";
import ChatButton from "../people/ChatButton";
import { wasHired } from "../people/StatusBadges";
import ApplyButton from "./ApplyButton";
import OfferAnswers from "./OfferAnswers";
import { isAnswerable } from "./StandingLines";

function mainActionFor(post, card) {
	if (card && wasHired(card)) return <HireButton hire={card.hire} />;
	if (card && isAnswerable(card)) return <OfferAnswers card={card} />;
	// A seeker who has accepted an offer does not need to apply.
	if (card?.offer?.status === "accepted" && !card.application) return null;
	return <ApplyButton post={post} standing={card?.application && card.standing} />;
}

/** The footer of a post's screen for any signed-in user other than its owner. */
export default function SeekerActions({ post, card }) {
	const main = mainActionFor(post, card);
	return (
		<>
			<CallButton phone={post.phone} />
			<ChatButton compact={Boolean(main)} contextType="job" contextId={post.id} />
			{main}
		</>
	);
}
