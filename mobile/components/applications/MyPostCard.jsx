import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { latestTermsOf } from "../../hooks/applications/seenTerms";
import { useWithdrawal } from "../../hooks/applications/useApplications";
import { useTranslation } from "../../src/locales/useTranslation";
import { shownStanding, STATUS_HUES } from "../../utils/text/peopleText";
import { formatWorkDates } from "../../utils/text/postText";
import ChatButton, { chatOf } from "../people/ChatButton";
import { wasHired } from "../people/StatusBadges";
import PostLines from "../posts/PostLines";
import { Button, Card, Fact } from "../ui";
import OfferAnswers from "./OfferAnswers";
import StandingLines, { isAnswerable, isWaiting } from "./StandingLines";

function Withdraw({ postId }) {
	const { t } = useTranslation();
	const { pending, run } = useWithdrawal(postId);
	return (
		<Button grow kind="quiet" label={t("people.mine.withdraw")} busy={pending} onPress={run} />
	);
}

/** A hire's card has no buttons, since it opens the hire, where everything about it is done. */
function actionsFor(card) {
	const main =
		(isAnswerable(card) && <OfferAnswers card={card} />) ||
		(isWaiting(card) && <Withdraw postId={card.postId} />);
	return (
		main && (
			<>
				{!card.post.deleted && <ChatButton compact={isAnswerable(card)} {...chatOf(card)} />}
				{main}
			</>
		)
	);
}

/**
 * Shows one post that the seeker applied to or was offered. A tap opens the hire if there is one,
 * and otherwise the post, unless it has been deleted.
 */
function MyPostCard({ item: card }) {
	useTranslation();
	const navigation = useNavigation();
	const { post, hire } = card;
	const hasHire = wasHired(card);
	// An offer is accepted on the post's present terms, while an application shows the terms of the
	// day on which it was sent.
	const offered = isAnswerable(card) ? latestTermsOf(card) : post;
	const open = () =>
		hasHire
			? navigation.navigate("Hire", { id: hire.id })
			: navigation.navigate("PostDetail", { id: card.postId });
	return (
		<Card
			testID="my post"
			hue={STATUS_HUES[shownStanding(card)]}
			onPress={hasHire || !post.deleted ? open : undefined}
			actions={actionsFor(card)}
		>
			<StandingLines card={card}>
				<PostLines post={hasHire ? hire.terms : offered} />
				{!hasHire && <Fact icon="calendar-outline">{formatWorkDates(offered)}</Fact>}
			</StandingLines>
		</Card>
	);
}

export default memo(MyPostCard);
