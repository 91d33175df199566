// This module runs the app's own connection, outbox and history in Node, behind a link that a test
// can break.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { createStore } from "zustand/vanilla";
import { createChatClient } from "../../mobile/services/chat/chatClient.js";
import { createConnection } from "../../mobile/services/chat/connection.js";
import { apiClient } from "./apiClient.js";
import { until } from "./chat.js";
import { startLink } from "./unreliableLink.js";

export const PATIENCE = { ackMs: 300, retryMs: 20, longestRetryMs: 100 };

const asStored = (state) => createStore(() => JSON.parse(JSON.stringify(state)));

/**
 * Starts a phone for `user` with the thread's room open. It connects to the server at
 * `serverUrl()`.
 */
export async function startPhone(t, user, { id: threadId }, serverUrl) {
	const link = await startLink(serverUrl);
	const api = apiClient(link.url, user.token);
	const written = [];
	let app;

	function launch(outbox, history) {
		const [outboxStore, historyStore] = [outbox, history].map(asStored);
		const connection = createConnection({
			url: link.url,
			token: user.token,
			onSessionEnded: () => (phone.isSignedOut = true),
			patience: PATIENCE,
		});
		const chat = createChatClient({
			connection,
			outboxStore,
			historyStore,
			fetchMessages: (id, query) => api.get(`/threads/${id}/messages`, query),
			onChange() {},
			pauseMs: PATIENCE.retryMs,
		});
		chat.openRoom(threadId);
		connection.open();
		app = { chat, connection, outboxStore, historyStore };
	}

	const phone = {
		user,
		link,
		written,
		isSignedOut: false,
		isConnected: () => app.connection.isConnected(),
		unsent: () => app.outboxStore.getState().unsent,
		shown: () => app.historyStore.getState().threads[threadId] ?? [],

		write() {
			written.push(`${user.id} ${written.length + 1}`);
			app.chat.send({ threadId, body: written.at(-1), clientId: randomUUID() });
		},

		/** Waits until no more than `most` messages are unsent, retrying any that have failed. */
		sendDownTo: (most) =>
			until(() => {
				app.chat.retry(threadId);
				return phone.unsent().length <= most;
			}, t.signal),

		/** Ends the app with no warning, and opens it again on what it had stored. */
		restart() {
			const stored = [app.outboxStore.getState(), app.historyStore.getState()];
			link.cut();
			app.chat.stop();
			launch(...stored);
		},

		async scrollToTop() {
			while (phone.shown()[0].seq > 1) await app.chat.loadOlder(threadId);
		},
	};

	launch({ unsent: [] }, { threads: {} });
	t.after(() => {
		app.chat.stop();
		link.close();
	});
	await until(phone.isConnected, t.signal);
	return phone;
}

/**
 * Waits for the phones to finish sending, and checks that each shows every message once and in
 * order.
 */
export async function assertNothingLost(t, phones) {
	const total = phones.reduce((sum, { written }) => sum + written.length, 0);
	await Promise.all(phones.map((phone) => phone.sendDownTo(0)));
	for (const phone of phones) {
		await until(() => {
			const [first, last] = [phone.shown()[0], phone.shown().at(-1)];
			return last?.seq >= total && phone.shown().length === last.seq - first.seq + 1;
		}, t.signal);
		await phone.scrollToTop();
		assert.equal(phone.shown().length, total);
		for (const { user, written } of phones) {
			const theirs = phone.shown().filter(({ senderId }) => senderId === user.id);
			assert.deepEqual(
				theirs.map(({ body }) => body),
				written,
			);
		}
	}
	assert.deepEqual(...phones.map((phone) => phone.shown().map(({ id }) => id)));
}
