import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect, useMemo, useState, useSyncExternalStore } from "react";
import { lastBeforeGap } from "../../services/chat/history";
import { hasFailed } from "../../services/chat/outbox";
import { useHistoryStore } from "../../src/stores/useHistoryStore";
import { useLiveStore } from "../../src/stores/useLiveStore";
import { useOutboxStore } from "../../src/stores/useOutboxStore";
import { useUser } from "../../src/stores/useSessionStore";
import { roomLines } from "../../utils/text/chatText";
import { dismissAlerts } from "../../utils/device/systemAlerts";

const isAppInFront = () => focusManager.isFocused();

/**
 * While the room is the front screen, this keeps its history complete. While the app is in front
 * too, it marks the messages up to `unreadSeq` as read.
 */
function usePresence(threadId, unreadSeq) {
	const chat = useLiveStore((live) => live.chat);
	const isOnTop = useIsFocused();
	const isInSight = useSyncExternalStore(focusManager.subscribe, isAppInFront) && isOnTop;

	useEffect(() => (isOnTop ? chat?.openRoom(threadId) : undefined), [chat, threadId, isOnTop]);

	useEffect(() => {
		if (!isInSight || !unreadSeq) return;
		chat?.markRead(threadId, unreadSeq);
		dismissAlerts([threadId]);
	}, [chat, threadId, unreadSeq, isInSight]);
}

/** Returns a function that puts a message, `{ body }` or `{ photo }`, in the outbox. */
export function useSendMessage(threadId) {
	const chat = useLiveStore((live) => live.chat);
	return (content) => chat.send({ threadId, ...content, clientId: randomUUID() });
}

/**
 * Returns a thread's lines, newest first, and the actions on them. While the user has scrolled away
 * from the end, new messages from the other person are held back. They stay unread, and do not
 * shift the lines that are being read.
 */
export function useRoom({ id: threadId, peerReadSeq, lastSeq, removedSeqs }) {
	const userId = useUser()?.id;
	const { chat, isConnected } = useLiveStore();
	const messages = useHistoryStore((history) => history.threads[threadId]);
	const outbox = useOutboxStore((store) => store.unsent);
	const [isLoadingOlder, setLoadingOlder] = useState(false);

	const [heldAfter, setHeldAfter] = useState(null);
	const newestSeq = messages?.at(-1)?.seq ?? 0;
	const setAtEnd = (isAtEnd) => setHeldAfter((held) => (isAtEnd ? null : (held ?? newestSeq)));
	const shownUpTo = heldAfter ?? Infinity;

	const allLines = useMemo(() => {
		const unsent = outbox
			.filter((draft) => draft.threadId === threadId)
			.map((draft) => ({ ...draft, state: hasFailed(draft) ? "failed" : "sending" }));
		return roomLines({ messages: messages ?? [], unsent, userId, peerReadSeq, removedSeqs });
	}, [messages, outbox, threadId, userId, peerReadSeq, removedSeqs]);
	const lines = useMemo(
		() => allLines.filter(({ isMine, seq }) => isMine || seq <= shownUpTo),
		[allLines, shownUpTo],
	);

	// A read mark covers every earlier message, so it must stop short of any message that has not
	// arrived.
	const readUpTo = Math.min(shownUpTo, lastBeforeGap(messages ?? [])?.seq ?? 0);
	const unread = messages?.filter(
		({ senderId, readAt, seq }) => senderId !== userId && !readAt && seq <= readUpTo,
	);
	usePresence(threadId, unread?.at(-1)?.seq);

	const hasOlder = messages?.[0]?.seq > 1;
	async function loadOlder() {
		if (!hasOlder || isLoadingOlder || !isConnected) return;
		setLoadingOlder(true);
		// A failure needs no message, because the button for earlier messages stays for another try.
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
	return {
		lines,
		setAtEnd,
		unseen: allLines.length - lines.length,
		missingAtEnd: newestSeq > 0 ? lastSeq - newestSeq : 0,
		isLoaded,
		isConnected,
		hasOlder,
		isLoadingOlder,
		loadOlder,
		...actions,
	};
}
