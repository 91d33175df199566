import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { useMyOfferOf } from "../../hooks/applications/useOffers";
import { showToast } from "../../src/stores/useToastStore";
import ApplyButton from "./ApplyButton";
import OfferAnswers from "./OfferAnswers";
import ChatButton from "../people/ChatButton";
import { IconButton } from "../ui";

/** Job detail's footer for anyone but its owner. Whoever holds an offer has no need to apply. */
export default function SeekerActions({ post }) {
	const { t } = useTranslation();
	const { data: offer } = useMyOfferOf(post.id);
	const [isWaiting, isAccepted] = [offer?.status === "sent", offer?.status === "accepted"];
	// A tablet has no dialler, so the number is shown instead.
	const call = () => openURL(`tel:${post.phone}`).catch(() => showToast("info", post.phone));
	return (
		<>
			{post.phone && (
				<IconButton filled icon="call-outline" label={t("posts.call")} onPress={call} />
			)}
			<ChatButton compact={!isAccepted} contextType="job" contextId={post.id} />
			{isWaiting && <OfferAnswers id={offer.id} />}
			{!isWaiting && !isAccepted && <ApplyButton post={post} />}
		</>
	);
}
