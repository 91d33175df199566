// This module owns the app's only socket, and refreshes the open screens when its events arrive.
import { NOTICE_KINDS, TOPICS } from "@local-part-time-job/domain";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { SERVER_URL } from "../src/config/server";
import { useHistoryStore } from "../src/stores/useHistoryStore";
import { useLiveStore } from "../src/stores/useLiveStore";
import { useOutboxStore } from "../src/stores/useOutboxStore";
import { onUserLeft } from "../src/stores/useSessionStore";
import { dropFiles, dropFilesExcept } from "../utils/device/unsentFiles";
import { gathered } from "../utils/timing/gathered";
import { createChatClient } from "./chat/chatClient";
import { createConnection } from "./chat/connection";
import { refreshTopics } from "./queryCache";
import { expireSession } from "./sessionService";
import { fetchMessages, uploadChatPhoto } from "./threadService";

/** Events are gathered for this long, so that a burst of them causes only one round of requests. */
const GATHER_MS = 150;

const listeners = new Set();

const photosIn = ({ unsent }) => unsent.flatMap(({ photo }) => photo?.uri ?? []);

// A photo's file goes when its message is sent or deleted, and when the user signs out.
useOutboxStore.subscribe((now, before) => {
	const gone = photosIn(before).filter((uri) => !photosIn(now).includes(uri));
	if (gone.length > 0) dropFiles(gone);
});

/**
 * Calls `handler(event, payload)` for each new message or notice. It returns a function that
 * unsubscribes.
 */
export function onServerEvent(handler) {
	listeners.add(handler);
	return () => listeners.delete(handler);
}

const changed = new Set();
const refreshChanged = gathered(() => {
	// A newer server may name topics that this release has no screen for.
	refreshTopics(TOPICS.filter((topic) => changed.has(topic)));
	changed.clear();
}, GATHER_MS);

function refreshSoon(topics) {
	topics.forEach((topic) => changed.add(topic));
	refreshChanged();
}
const refreshAll = () => refreshSoon(TOPICS);
const refreshThreads = () => refreshSoon(["threads"]);

function keepScreensFresh(connection) {
	// On the first connection the screens have only just loaded, so only the threads are refreshed.
	// After a break, any screen may have missed events.
	let hadBreak = false;
	for (const event of ["disconnect", "connect_error"])
		connection.on(event, () => (hadBreak = true));
	connection.on("connect", () => (hadBreak ? refreshAll() : refreshThreads()));
	connection.on("sync:needed", refreshAll);
	connection.on("data:changed", ({ topics }) => refreshSoon(topics));
	connection.on("notice:new", ({ kind }) =>
		refreshSoon(["notices", ...(NOTICE_KINDS[kind]?.changes ?? TOPICS)]),
	);
}

/** Connects with a session's token, until the function that it returns is called. */
export function goLive(token) {
	const connection = createConnection({
		url: SERVER_URL,
		token,
		onSessionEnded: () => expireSession(token),
	});
	const chat = createChatClient({
		connection,
		outboxStore: useOutboxStore,
		historyStore: useHistoryStore,
		fetchMessages,
		uploadPhoto: uploadChatPhoto,
		onChange: refreshThreads,
	});
	keepScreensFresh(connection);
	for (const event of ["connect", "disconnect"])
		connection.on(event, () => useLiveStore.setState({ isConnected: connection.isConnected() }));
	for (const event of ["message:new", "notice:new"])
		connection.on(event, (payload) => listeners.forEach((handler) => handler(event, payload)));

	function followNetwork() {
		if (!onlineManager.isOnline()) connection.close();
		else if (!connection.isConnected()) connection.open();
	}
	const stops = [
		onlineManager.subscribe(followNetwork),
		focusManager.subscribe(followNetwork),
		chat.stop,
	];
	useLiveStore.setState({ chat });
	// An earlier user, or a page that was closed at the wrong moment, may have left files behind.
	dropFilesExcept(photosIn(useOutboxStore.getState()));
	followNetwork();

	return () => {
		stops.forEach((stop) => stop());
		useLiveStore.setState({ chat: null });
	};
}

// The chat is stopped at once, because React unmounts a moment later, and in that moment a message
// could be written to the emptied stores.
onUserLeft(() => useLiveStore.getState().chat?.stop());
