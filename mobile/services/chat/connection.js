import { io } from "socket.io-client";

const PATIENCE = { ackMs: 10_000, retryMs: 1000, longestRetryMs: 10_000 };

/**
 * Creates a socket that keeps reconnecting until the server says that its session has ended. It
 * starts closed. `open()` connects at once, without waiting for any back-off.
 */
export function createConnection({ url, token, onSessionEnded, patience = PATIENCE }) {
	const socket = io(url, {
		transports: ["websocket"],
		forceNew: true,
		autoConnect: false,
		// Browsers cannot set headers on a WebSocket, so the token is sent as `auth` too.
		extraHeaders: { authorization: `Bearer ${token}` },
		auth: { token },
		reconnectionDelay: patience.retryMs,
		reconnectionDelayMax: patience.longestRetryMs,
	});
	let retry;

	function close() {
		clearTimeout(retry);
		socket.disconnect();
	}

	// Socket.IO reconnects after a lost link, but not once the server has turned it away.
	function retryIfTurnedAway() {
		if (!socket.active) retry = setTimeout(() => socket.connect(), patience.retryMs);
	}
	socket.on("disconnect", (reason) => reason === "io server disconnect" && retryIfTurnedAway());
	socket.on("connect_error", ({ data }) =>
		data?.code === "unauthorized" ? onSessionEnded() : retryIfTurnedAway(),
	);

	function open() {
		close();
		socket.connect();
	}

	return {
		open,
		close,
		isConnected: () => socket.connected,
		on: (event, handler) => socket.on(event, handler),

		/**
		 * Resolves to the server's acknowledgement, or to `{ ok: false, cut }` if none came. `cut` means
		 * that the connection was down or had dropped, and not that the server was slow.
		 */
		async ask(event, payload) {
			if (!socket.connected) return { ok: false, cut: true };
			const { id } = socket;
			try {
				return await socket.timeout(patience.ackMs).emitWithAck(event, payload);
			} catch {
				const cut = socket.id !== id;
				// A connection can die without closing, for example when the train enters a tunnel. After a
				// timeout it is therefore replaced with a new one.
				if (!cut) open();
				return { ok: false, cut };
			}
		},
	};
}
