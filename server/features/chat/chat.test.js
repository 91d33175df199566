import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { nextEvent, say } from "../../../tests/support/chat.js";
import { connect, opening, server, startChat } from "../../../tests/support/chatScene.js";
import { QUOTAS, spendQuota } from "../../platform/quotas.js";
import { notify } from "../notices/notify.js";

const seqsOf = ({ items }) => items.map(({ seq }) => seq);

test("a message reaches both sides, counts as unread, and its read mark is passed on", async (t) => {
	const { owner, seeker, thread, path, ownerSocket, seekerSocket } = await startChat(t);
	const arrivals = [ownerSocket, seekerSocket].map((socket) => nextEvent(socket, "message:new"));
	const { message } = await say(seekerSocket, thread, "  닭갈비 ".normalize("NFD"));
	assert.deepEqual(await Promise.all(arrivals), [message, message]);
	assert.deepEqual([message.body, message.seq, message.senderId], ["닭갈비", 1, seeker.id]);
	await say(seekerSocket, thread, "ㅋ");

	const [row] = (await owner.get("/threads")).items;
	assert.deepEqual([row.unreadCount, row.lastMessageBody, row.isHost], [2, "ㅋ", true]);
	assert.deepEqual(await owner.get("/threads/unread"), { count: 2 });
	assert.deepEqual(await seeker.get("/threads/unread"), { count: 0 });

	for (const [seq, upTo] of [
		[1, 1],
		[99, 2],
	]) {
		ownerSocket.emit("message:read", { threadId: thread.id, seq });
		const mark = await nextEvent(seekerSocket, "message:read");
		assert.deepEqual(mark, { threadId: thread.id, seq: upTo });
		assert.equal((await seeker.get(path)).peerReadSeq, upTo);
		assert.equal((await owner.get(path)).unreadCount, 2 - upTo);
	}
});

test("empty, invisible and overlong messages are refused, and strangers get nothing", async (t) => {
	const { thread, path, seekerSocket } = await startChat(t);
	for (const body of ["", " \n", "\u3164", "닭".repeat(1001), "a\0", 7])
		assert.ok((await say(seekerSocket, thread, body)).error.fields.body);
	assert.ok((await say(seekerSocket, thread, "네", "not-an-id")).error.fields.clientId);
	assert.ok((await say(seekerSocket, thread, "닭".repeat(1000).normalize("NFD"))).ok);

	const stranger = await server.signUp("seeker");
	const socket = await connect(t, stranger);
	const payload = { threadId: thread.id, seq: 1, body: "네", clientId: randomUUID() };
	for (const event of ["thread:join", "message:send", "message:read"])
		assert.equal((await socket.emitWithAck(event, payload)).error.code, "not_found");
	for (const route of [path, `${path}/messages`])
		assert.equal((await stranger.send("GET", route)).status, 404);
});

test("racing sends leave no gap, and racing resends leave one copy", async (t) => {
	const { seeker, thread, path, ownerSocket, seekerSocket } = await startChat(t);
	const otherPhone = await connect(t, seeker);
	const rounds = await Promise.all(
		Array.from({ length: 10 }, () => randomUUID()).map((clientId) =>
			Promise.all([
				say(seekerSocket, thread, "같은 글", clientId),
				say(otherPhone, thread, "같은 글", clientId),
				say(ownerSocket, thread, "답장", clientId),
			]),
		),
	);
	for (const [first, again, reply] of rounds) {
		assert.deepEqual(again, first);
		assert.notEqual(reply.message.id, first.message.id);
	}
	assert.deepEqual(
		seqsOf(await seeker.get(`${path}/messages`, { limit: 100 })),
		Array.from({ length: 20 }, (_, index) => index + 1),
	);
});

test("a resend is not announced again, but points the other side to the first copy", async (t) => {
	const { thread, ownerSocket, seekerSocket } = await startChat(t);
	const first = nextEvent(ownerSocket, "message:new");
	await say(seekerSocket, thread, "한 번만");
	const { clientId } = await first;
	const pointer = nextEvent(ownerSocket, "thread:changed");
	await say(seekerSocket, thread, "한 번만", clientId);
	assert.deepEqual(await pointer, { threadId: thread.id, seq: 1 });
	assert.equal(ownerSocket.heard.filter(({ event }) => event === "message:new").length, 1);
});

test("a long thread pages backwards from its end, and forwards from any seq", async (t) => {
	const { owner, seeker, thread, path } = await startChat(t);
	await sql`
		insert into messages (thread_id, sender_id, seq, client_id, body, created_at)
		select ${thread.id}, ${seeker.id}, seq, gen_random_uuid(), '네', ${server.clock.now()}
		from generate_series(1, 250) as seq`.execute(server.ctx.db);
	const page = (query) => owner.get(`${path}/messages`, { limit: 3, ...query });

	const latest = await page();
	assert.deepEqual(seqsOf(latest), [248, 249, 250]);
	assert.deepEqual(seqsOf(await page({ cursor: latest.nextCursor })), [245, 246, 247]);
	const oldest = await page({ beforeSeq: 3 });
	assert.deepEqual([seqsOf(oldest), oldest.nextCursor], [[1, 2], null]);
	const forwards = await owner.getAll(`${path}/messages`, { afterSeq: 0, limit: 100 });
	assert.deepEqual(
		forwards.map(({ seq }) => seq),
		Array.from({ length: 250 }, (_, index) => index + 1),
	);
	for (const query of ["afterSeq=-1", "afterSeq=99999999999", "cursor=nonsense"])
		assert.equal((await owner.send("GET", `${path}/messages?${query}`)).status, 422);
});

test("a block silences both sides until it is lifted, but a resend is still acknowledged", async (t) => {
	const { owner, seeker, post, thread, path, ownerSocket, seekerSocket } = await startChat(t);
	const { message } = await say(seekerSocket, thread, "안녕하세요");
	await owner.put(`/blocks/${seeker.id}`);
	for (const socket of [ownerSocket, seekerSocket])
		assert.equal((await say(socket, thread, "네")).error.code, "blocked");
	assert.equal((await opening(seeker, "job", post.id)).status, 403);
	assert.equal((await seeker.get(path)).readOnlyReason, "blocked");
	assert.deepEqual(
		(await say(seekerSocket, thread, "안녕하세요", message.clientId)).message,
		message,
	);
	await owner.delete(`/blocks/${seeker.id}`);
	assert.equal((await say(seekerSocket, thread, "네")).message.seq, 2);
});

test("a deleted account's messages stay, from a deleted user, in a read-only thread", async (t) => {
	const { owner, seeker, thread, path, ownerSocket, seekerSocket } = await startChat(t);
	await say(seekerSocket, thread, "남는 글");
	await seeker.delete("/me");
	const { peer, readOnlyReason } = await owner.get(path);
	assert.deepEqual([peer.deleted, peer.displayName, readOnlyReason], [true, "", "deleted"]);
	assert.equal((await owner.get(`${path}/messages`)).items[0].body, "남는 글");
	assert.equal((await say(ownerSocket, thread, "계세요?")).error.code, "thread_closed");
});

test("sending too fast is refused until the minute is over", async (t) => {
	const { seeker, thread, seekerSocket } = await startChat(t);
	server.clock.advance(0);
	await spendQuota(server.ctx, "messages", seeker.id, QUOTAS.messages.most);
	assert.equal((await say(seekerSocket, thread, "네")).error.code, "rate_limited");
	server.clock.advance(QUOTAS.messages.windowMs);
	assert.ok((await say(seekerSocket, thread, "네")).ok);
});

test("a device token follows whoever signed in last, and goes with that user's session", async () => {
	const [first, second] = [await server.signUp("seeker"), await server.signUp("seeker")];
	const stored = () =>
		server.ctx.db.selectFrom("deviceTokens").select(["userId", "token"]).execute();
	await Promise.all(["old", "older"].map((token) => first.put("/device-token", { token })));
	await first.put("/device-token", { token: "phone" });
	await second.put("/device-token", { token: "phone" });
	assert.deepEqual(await stored(), [{ userId: second.id, token: "phone" }]);
	await second.post("/sign-out");
	assert.deepEqual(await stored(), []);
});

test("notices arrive live, are read by id, by kind or all at once, and go after 90 days", async (t) => {
	const [seeker, stranger] = [await server.signUp("seeker"), await server.signUp("seeker")];
	const live = nextEvent(await connect(t, seeker), "notice:new");
	for (const kind of [
		"offer_taken_back",
		"application_decided",
		"application_decided",
		"offer_hired",
	]) {
		server.clock.advance(1000);
		await notify(server.ctx, [seeker.id], kind, { postId: randomUUID(), postTitle: "홀 서빙" });
	}
	const first = (await seeker.getAll("/notices", { limit: 3 })).at(-1);
	assert.deepEqual(await live, first);

	await stranger.put("/notices/read", { id: first.id });
	assert.equal((await seeker.get("/notices/unread")).count, 4);
	assert.deepEqual(await seeker.put("/notices/read", { id: first.id }), {
		count: 3,
		byKind: { application_decided: 2, offer_hired: 1 },
	});
	assert.equal((await seeker.put("/notices/read", { kinds: ["application_decided"] })).count, 1);
	assert.equal((await seeker.put("/notices/read", {})).count, 0);

	// The seeker's session is used halfway through, so that it does not expire.
	server.clock.advance(45 * DAY_MS);
	await seeker.get("/me");
	server.clock.advance(45 * DAY_MS - 1);
	await server.runTimers();
	assert.deepEqual(
		(await seeker.get("/notices")).items.map(({ kind }) => kind),
		["offer_hired"],
	);
});
