import { lazy, Suspense } from "react";
import { useOffer } from "../../hooks/applications/useOffers";
import { StatusBadge } from "../people/StatusBadges";
import { Stack, useKeyboardState } from "../ui";
import PinnedAppointment from "./PinnedAppointment";
import PinnedHire from "./PinnedHire";
import PinnedPost from "./PinnedPost";
import PinnedResume from "./PinnedResume";

const ListingChatCard = lazy(() => import("../listings/ListingChatCard"));

function OfferedPost({ thread }) {
	const { data: offer } = useOffer(thread.contextId);
	return <PinnedPost thread={thread} badge={offer && <StatusBadge record={offer} />} />;
}

function Subject({ thread }) {
	const { contextType, contextId, hireId } = thread;
	if (contextType === "premises")
		return (
			<Suspense>
				<ListingChatCard thread={thread} />
			</Suspense>
		);
	const Post = hireId ? PinnedHire : contextType === "offer" ? OfferedPost : PinnedPost;
	return (
		<>
			<Post thread={thread} />
			{contextType === "application" && !hireId && <PinnedResume applicationId={contextId} />}
		</>
	);
}

/**
 * The card that says what the chat is about. It is hidden while the keyboard is up, to leave room
 * for the messages.
 */
export default function SubjectCard({ thread }) {
	const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
	return (
		<Stack gap="xxs">
			{!isTyping && <Subject thread={thread} />}
			<PinnedAppointment thread={thread} isHidden={isTyping} />
		</Stack>
	);
}
