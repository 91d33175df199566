import { kindsOnTab } from "../../utils/notices/looks";
import { markSeen, useUnreadNotices } from "./useNotices";
import { useUnreadMessages } from "../chat/useThreads";

/** `countOn(tab)` is the number on a tab's badge, and `clear(tab)` marks those notices as read. */
export function useTabBadges() {
	const unreadMessages = useUnreadMessages();
	const { byKind } = useUnreadNotices();
	const noticesOn = (tab) => kindsOnTab(tab).reduce((sum, kind) => sum + (byKind[kind] ?? 0), 0);
	return {
		countOn: (tab) => (tab === "Chats" ? unreadMessages : noticesOn(tab)),
		clear: (tab) => noticesOn(tab) > 0 && markSeen({ kinds: kindsOnTab(tab) }),
	};
}
