import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { hasFailed } from "../../services/chat/outbox";
import { useHistoryStore } from "../../src/stores/useHistoryStore";
import { useLiveStore } from "../../src/stores/useLiveStore";
import { useOutboxStore } from "../../src/stores/useOutboxStore";
import { useUser } from "../../src/stores/useSessionStore";
import { roomLines } from "../../utils/text/chatText";
import { dismissAlerts } from "../../utils/device/systemAlerts";

const isAppInFront = () => focusManager.isFocused();

/** While the room is on top it is kept complete, and what is on the screen counts as read. */
function usePresence(threadId, unreadSeq) {
	const { chat, isConnected } = useLiveStore();
	const isOnTop = useIsFocused();
	const isInSight = useSyncExternalStore(focusManager.subscribe, isAppInFront) && isOnTop;

	useEffect(() => (isOnTop ? chat?.openRoom(threadId) : undefined), [chat, threadId, isOnTop]);

	useEffect(() => {
		if (!isInSight || !isConnected || !unreadSeq) return;
		chat?.markRead(threadId, unreadSeq);
		dismissAlerts([threadId]);
	}, [chat, threadId, unreadSeq, isInSight, isConnected]);
}

export function useSendMessage(threadId) {
	const chat = useLiveStore((live) => live.chat);
	return (body) => chat.send({ threadId, body, clientId: randomUUID() });
}

/** A thread's lines, newest first, and what can be done with them. */
export function useRoom({ id: threadId, peerReadSeq, lastSeq }) {
	const userId = useUser()?.id;
	const { chat, isConnected } = useLiveStore();
	const messages = useHistoryStore((history) => history.threads[threadId]);
	const outbox = useOutboxStore((store) => store.unsent);
	const [isLoadingOlder, setLoadingOlder] = useState(false);

	const lines = useMemo(() => {
		const unsent = outbox
			.filter((draft) => draft.threadId === threadId)
			.map((draft) => ({ ...draft, state: hasFailed(draft) ? "failed" : "sending" }));
		return roomLines({ messages: messages ?? [], unsent, userId, peerReadSeq });
	}, [messages, outbox, threadId, userId, peerReadSeq]);

	const unread = messages?.filter(({ senderId, readAt }) => senderId !== userId && !readAt);
	usePresence(threadId, unread?.at(-1)?.seq);

	const hasOlder = messages?.[0]?.seq > 1;
	async function loadOlder() {
		if (!hasOlder || isLoadingOlder || !isConnected) return;
		setLoadingOlder(true);
		// If it fails, the button for earlier messages is still there.
		await chat.loadOlder(threadId).catch(() => {});
		setLoadingOlder(false);
	}

	const actions = useMemo(
		() => ({
			retry: () => chat.retry(threadId),
			discard: (clientId) => chat.discard(clientId),
		}),
		[chat, threadId],
	);

	const isLoaded = messages !== undefined || lastSeq === 0;
	return { lines, isLoaded, isConnected, hasOlder, isLoadingOlder, loadOlder, ...actions };
}
