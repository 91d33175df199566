// Nothing in this folder imports React Native, so the reliability tests can run it in Node against
// a server that they kill.
import { createHistory } from "./history.js";
import { createOutbox } from "./outbox.js";
import { createReadMarks } from "./readMarks.js";

/**
 * Runs one user's chat over a connection. Unsent messages wait in `outboxStore`, and those that the
 * server has stored are kept in `historyStore`. `onChange(threadId)` is called whenever a thread's
 * unread count, read mark or state may have changed.
 */
export function createChatClient({
	connection,
	outboxStore,
	historyStore,
	fetchMessages,
	uploadPhoto,
	onChange,
	pauseMs = 1000,
}) {
	const openRooms = new Set();
	const behind = new Set();
	const catchingUp = new Set();

	const history = createHistory({ store: historyStore, fetchMessages });
	const outbox = createOutbox({
		store: outboxStore,
		connection,
		uploadPhoto,
		onSent: receive,
		onRefused: onChange,
		pauseMs,
	});
	const readMarks = createReadMarks({ store: outboxStore, connection });

	/**
	 * Fetches what an open room is missing. Only one fetch runs for a room at a time, and it is
	 * repeated if it failed or if more news arrived in the meantime.
	 */
	async function catchUp(threadId) {
		behind.add(threadId);
		if (catchingUp.has(threadId)) return;
		catchingUp.add(threadId);
		while (behind.delete(threadId) && openRooms.has(threadId) && connection.isConnected()) {
			await history.catchUp(threadId).catch(({ status }) => {
				if (status !== 404) behind.add(threadId);
				return new Promise((resolve) => setTimeout(resolve, pauseMs));
			});
		}
		catchingUp.delete(threadId);
	}

	function receive(message) {
		history.add(message.threadId, [message]);
		if (history.hasGap(message.threadId)) catchUp(message.threadId);
		onChange(message.threadId);
	}

	function enter(threadId) {
		connection.ask("thread:join", { threadId });
		catchUp(threadId);
	}

	connection.on("connect", () => openRooms.forEach(enter));
	connection.on("sync:needed", () => openRooms.forEach((threadId) => catchUp(threadId)));
	connection.on("message:new", receive);
	connection.on("message:read", ({ threadId }) => onChange(threadId));
	connection.on("thread:changed", ({ threadId, seq }) => {
		if (seq) catchUp(threadId);
		onChange(threadId);
	});

	return {
		send: outbox.send,
		retry: outbox.retry,
		discard: outbox.remove,
		loadOlder: history.loadOlder,
		markRead: readMarks.add,
		isOpen: (threadId) => openRooms.has(threadId),

		/** Keeps a thread's history complete until the function that it returns is called. */
		openRoom(threadId) {
			openRooms.add(threadId);
			enter(threadId);
			return () => openRooms.delete(threadId);
		},

		/** Stops all writing to the stores, which may soon belong to another user. */
		stop() {
			outbox.stop();
			readMarks.stop();
			history.stop();
			connection.close();
		},
	};
}
