import { lazy, Suspense } from "react";
import { useOffer } from "../../hooks/applications/useOffers";
import { StatusBadge } from "../people/StatusBadges";
import { Stack, useKeyboardState } from "../ui";
import PinnedPost from "./PinnedPost";
import PinnedResume from "./PinnedResume";

const ListingChatCard = lazy(() => import("../listings/ListingChatCard"));

function OfferedPost({ thread }) {
	const { data: offer } = useOffer(thread.contextId);
	return <PinnedPost thread={thread} badge={offer && <StatusBadge record={offer} />} />;
}

/** What the chat is about. It gives its room to the messages while the keyboard is up. */
export default function SubjectCard({ thread }) {
	const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
	const { contextType, contextId } = thread;
	if (isTyping) return null;
	if (contextType === "premises")
		return (
			<Suspense>
				<ListingChatCard thread={thread} />
			</Suspense>
		);
	if (contextType === "offer") return <OfferedPost thread={thread} />;
	return (
		<Stack gap="xxs">
			<PinnedPost thread={thread} />
			{contextType === "application" && <PinnedResume applicationId={contextId} />}
		</Stack>
	);
}
