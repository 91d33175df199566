// These tests run the outbox and the history on an in-process emitter, where each failure can be
// placed exactly.
import assert from "node:assert/strict";
import { EventEmitter } from "node:events";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import { createStore } from "zustand/vanilla";
import { createChatClient } from "../../mobile/services/chat/chatClient.js";
import { hasFailed } from "../../mobile/services/chat/outbox.js";
import { until } from "../support/chat.js";

const timeout = 20_000;
const numbers = (from, to) => Array.from({ length: to - from + 1 }, (_, i) => String(from + i));

/** Two clients in thread "t". A phone's `answers` are given, in turn, in place of real ones. */
function startPair(t) {
	const stored = [];
	const phones = [];

	function accept(draft) {
		const seq = stored.filter(({ threadId }) => threadId === draft.threadId).length + 1;
		const message = { ...draft, seq };
		stored.push(message);
		for (const { events, hears } of phones) if (hears()) events.emit("message:new", message);
		return { ok: true, message };
	}

	function startPhone() {
		const events = new EventEmitter();
		const outboxStore = createStore(() => ({ unsent: [] }));
		const historyStore = createStore(() => ({ threads: {} }));
		const phone = {
			events,
			isOnline: true,
			isDeaf: false,
			failingFetches: 0,
			answers: [],
			tries: [],
			hears: () => phone.isOnline && !phone.isDeaf,
			unsent: () => outboxStore.getState().unsent,
			shown: () => (historyStore.getState().threads.t ?? []).map(({ body }) => body),
			write: (body, threadId = "t") => phone.chat.send({ threadId, body, clientId: body }),
			reconnect() {
				phone.isOnline = true;
				events.emit("connect");
			},
		};
		phone.chat = createChatClient({
			outboxStore,
			historyStore,
			onChange() {},
			pauseMs: 0,
			connection: {
				on: (event, handler) => events.on(event, handler),
				isConnected: () => phone.isOnline,
				close: () => (phone.isOnline = false),
				async ask(event, draft) {
					if (event !== "message:send") return { ok: true };
					phone.tries.push(draft.body);
					await pause();
					return phone.answers.shift() ?? accept(draft);
				},
			},
			async fetchMessages(threadId, { cursor, afterSeq = cursor, limit }) {
				if (phone.failingFetches-- > 0) throw new Error("No answer");
				const items =
					afterSeq === undefined ? stored.slice(-limit) : stored.slice(afterSeq, afterSeq + limit);
				const last = items.at(-1)?.seq;
				return { items, nextCursor: last < stored.length ? last : null };
			},
		});
		phone.chat.openRoom("t");
		phones.push(phone);
		return phone;
	}

	return {
		a: startPhone(),
		b: startPhone(),
		bodies: () => stored.map(({ body }) => body),
		settle: (isDone) => until(isDone, t.signal),
	};
}

const REFUSED = { ok: false, error: { code: "unavailable" } };
const TIMED_OUT = { ok: false, cut: false };
const CUT = { ok: false, cut: true };

test(
	"a message written as the link returns does not overtake the queue",
	{ timeout },
	async (t) => {
		const { a, b, settle } = startPair(t);
		a.isOnline = false;
		numbers(1, 10).forEach((body) => a.write(body));
		await pause(20);
		assert.deepEqual([a.tries, a.unsent().some(hasFailed)], [[], false]);
		a.reconnect();
		a.write("11");
		await settle(() => a.unsent().length === 0);
		assert.deepEqual([a.shown(), b.shown()], [numbers(1, 11), numbers(1, 11)]);
	},
);

test(
	"three failed tries while connected fail a thread's queue, other threads go on, and a retry keeps the order",
	{ timeout },
	async (t) => {
		const { a, bodies, settle } = startPair(t);
		a.answers = [REFUSED, TIMED_OUT, REFUSED];
		a.write("1");
		a.write("2");
		a.write("elsewhere", "other");
		await settle(() => bodies().length === 1);
		assert.deepEqual(a.tries, ["1", "1", "1", "elsewhere"]);
		assert.deepEqual(a.unsent().map(hasFailed), [true, true]);

		a.reconnect();
		assert.equal(a.tries.length, 4);
		a.chat.retry("t");
		await settle(() => a.unsent().length === 0);
		assert.deepEqual(bodies(), ["elsewhere", "1", "2"]);
	},
);

test("a try that the link cut short is not a failure", { timeout }, async (t) => {
	const { a, bodies, settle } = startPair(t);
	a.answers = [REFUSED, CUT, CUT, REFUSED, CUT];
	a.write("1");
	await settle(() => a.unsent().every(hasFailed));
	assert.deepEqual(bodies(), ["1"]);
});

test(
	"an open room catches up after a reconnect, over several pages and a failed fetch",
	{ timeout },
	async (t) => {
		const { a, b, settle } = startPair(t);
		a.write("1");
		await settle(() => b.shown().length === 1);
		b.isOnline = false;
		numbers(2, 130).forEach((body) => a.write(body));
		await settle(() => a.unsent().length === 0);
		b.failingFetches = 1;
		b.reconnect();
		await settle(() => b.shown().length === 130);
		assert.deepEqual(b.shown(), numbers(1, 130));
	},
);

for (const [cue, give] of Object.entries({
	"a jump in seq": ({ a }) => a.write("3"),
	"sync:needed": ({ b }) => b.events.emit("sync:needed", {}),
	"thread:changed": ({ b }) => b.events.emit("thread:changed", { threadId: "t", seq: 2 }),
})) {
	test(`a message missed while connected is fetched on ${cue}`, { timeout }, async (t) => {
		const { a, b, settle } = startPair(t);
		a.write("1");
		await settle(() => b.shown().length === 1);
		b.isDeaf = true;
		a.write("2");
		await settle(() => a.unsent().length === 0);
		b.isDeaf = false;
		give({ a, b });
		await settle(() => b.shown().includes("2"));
		assert.deepEqual(b.shown(), a.shown());
	});
}

test("an answer that comes after sign-out is not stored", { timeout }, async (t) => {
	const { a, b, settle } = startPair(t);
	a.write("1");
	a.chat.stop();
	await settle(() => b.shown().length === 1);
	assert.deepEqual(a.shown(), []);
});
