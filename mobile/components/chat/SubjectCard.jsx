import { lazy, Suspense } from "react";
import { useOffer } from "../../hooks/useOffers";
import { StatusBadge } from "../people/StatusBadges";
import { Stack, useKeyboardState } from "../ui";
import PinnedJob from "./PinnedJob";
import PinnedResume from "./PinnedResume";

const ListingChatCard = lazy(() => import("../premises/ListingChatCard"));

function OfferedJob({ thread }) {
	const { data: offer } = useOffer(thread.contextId);
	return <PinnedJob thread={thread} badge={offer && <StatusBadge record={offer} />} />;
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
	if (contextType === "offer") return <OfferedJob thread={thread} />;
	return (
		<Stack gap="xxs">
			<PinnedJob thread={thread} />
			{contextType === "application" && <PinnedResume applicationId={contextId} />}
		</Stack>
	);
}
