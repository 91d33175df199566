import { lazy, Suspense } from "react";
import ApplicationSummary from "../applications/ApplicationSummary";
import { useKeyboardState } from "../ui";
import PinnedJob from "./PinnedJob";

const ListingChatCard = lazy(() => import("../premises/ListingChatCard"));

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

	const hasResume = contextType === "application";
	return (
		<>
			<PinnedJob thread={thread} brief={hasResume} />
			{hasResume && <ApplicationSummary id={contextId} />}
		</>
	);
}
