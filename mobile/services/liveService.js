// The one socket of the whole app, and what its events do to the open screens.
import { focusManager, onlineManager } from "@tanstack/react-query";
import { SERVER_URL } from "../src/config/server";
import { useHistoryStore } from "../src/stores/useHistoryStore";
import { useLiveStore } from "../src/stores/useLiveStore";
import { useOutboxStore } from "../src/stores/useOutboxStore";
import { onUserLeft } from "../src/stores/useSessionStore";
import { gathered } from "../utils/timing/gathered";
import { createChatClient } from "./chat/chatClient";
import { createConnection } from "./chat/connection";
import { queryClient, refreshScreens } from "./queryCache";
import { expireSession } from "./sessionService";
import { fetchMessages } from "./threadService";

/** A burst of events costs one round of requests. */
const GATHER_MS = 150;

const listeners = new Set();

/** Calls `handler(event, payload)` for each event from the server. Gives a function that stops. */
export function onServerEvent(handler) {
	listeners.add(handler);
	return () => listeners.delete(handler);
}

const refreshAll = gathered(refreshScreens, GATHER_MS);
const refreshThreads = gathered(
	() => queryClient.invalidateQueries({ queryKey: ["threads"] }),
	GATHER_MS,
);

function keepScreensFresh(connection) {
	// At launch the screens have only just loaded. After any break they may have missed events.
	let hadBreak = false;
	for (const event of ["disconnect", "connect_error"])
		connection.on(event, () => (hadBreak = true));
	connection.on("connect", () => (hadBreak ? refreshAll() : refreshThreads()));
	for (const event of ["notice:new", "data:changed", "sync:needed"])
		connection.on(event, refreshAll);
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
	followNetwork();

	return () => {
		stops.forEach((stop) => stop());
		useLiveStore.setState({ chat: null });
	};
}

// React unmounts a moment later, and in that moment a message could reach the emptied stores.
onUserLeft(() => useLiveStore.getState().chat?.stop());
