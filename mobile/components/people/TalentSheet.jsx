import { Dialog } from "../ui";
import CandidateSummary from "./CandidateSummary";
import ProfileDetails from "./ProfileDetails";
import TalentAction, { hasTalentAction } from "./TalentAction";

/** Shows the whole of a visible profile, and what the owner can do about it. */
export default function TalentSheet({ talent, onOffer, onReview, onClose }) {
	const footer = hasTalentAction(talent, onOffer) && (
		<TalentAction whole {...{ talent, onOffer, onReview }} />
	);
	return (
		<Dialog sheet title={talent.displayName} footer={footer} onClose={onClose}>
			<CandidateSummary candidate={talent} />
			<ProfileDetails profile={talent} />
		</Dialog>
	);
}
