import { lazy, Suspense } from "react";
import { useApplication } from "../../hooks/applications/useApplications";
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

/** A post that has closed is not marked so for the person who got the job. */
function AppliedPost({ thread }) {
	const isHired = useApplication(thread.contextId).data?.status === "hired";
	return (
		<Stack gap="xxs">
			<PinnedPost thread={thread} badge={isHired ? false : undefined} />
			<PinnedResume applicationId={thread.contextId} />
		</Stack>
	);
}

/** What the chat is about. It gives its room to the messages while the keyboard is up. */
export default function SubjectCard({ thread }) {
	const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
	const { contextType } = thread;
	if (isTyping) return null;
	if (contextType === "premises")
		return (
			<Suspense>
				<ListingChatCard thread={thread} />
			</Suspense>
		);
	if (contextType === "offer") return <OfferedPost thread={thread} />;
	if (contextType === "application") return <AppliedPost thread={thread} />;
	return <PinnedPost thread={thread} />;
}
