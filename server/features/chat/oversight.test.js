import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { makeChat, nextEvent, say } from "../../../tests/support/chat.js";
import { makePhoto } from "../../../tests/support/fixtures.js";
import { startTestServer } from "../../../tests/support/testServer.js";
import { transact } from "../../platform/context.js";
import { refreshThreadsOf, removeMessage } from "./oversight.js";

const server = await startTestServer();
after(server.close);
const timeout = 60_000;

async function startChat(t) {
	const chat = await makeChat(await server.signUp("owner"), await server.signUp("seeker"));
	const socket = await chat.seeker.connect();
	t.after(() => socket.close());
	return { ...chat, socket, room: `/threads/${chat.thread.id}` };
}

test(
	"a photo is sent once, opens only for the two, and goes when it is taken down",
	{ timeout },
	async (t) => {
		const { owner, seeker, thread, socket, room } = await startChat(t);
		const send = (photoUrl, clientId = randomUUID()) =>
			socket.emitWithAck("message:send", { threadId: thread.id, photoUrl, clientId });
		for (const unfit of [await makePhoto(owner, "chat"), await makePhoto(seeker, "resume")])
			assert.ok((await send(unfit)).error.fields.photoUrl);
		assert.ok((await send(null)).error.fields.body);

		const [url, clientId] = [await makePhoto(seeker, "chat"), randomUUID()];
		const opens = async (user) => (await user.send("GET", url.replace("/api", ""))).status;
		assert.equal(await opens(owner), 404);
		const [{ message }, again] = await Promise.all([send(url, clientId), send(url, clientId)]);
		assert.equal(again.message.id, message.id);
		const stranger = await server.signUp("owner");
		assert.deepEqual(
			await Promise.all([owner, seeker, stranger, server.nobody].map(opens)),
			[200, 200, 404, 401],
		);

		const told = nextEvent(socket, "thread:changed");
		await transact(server.ctx, (ctx) => removeMessage(ctx, message.id));
		assert.deepEqual(await told, { threadId: thread.id, seq: 1 });
		assert.deepEqual((await owner.get(room)).removedSeqs, [1]);
		assert.equal(await opens(owner), 404);
		assert.equal((await send(url, clientId)).message.photoUrl, null);
	},
);

test("an open room hears of a block, an unblock and a suspension", { timeout }, async (t) => {
	const { owner, seeker, thread, socket, room } = await startChat(t);
	async function stateAfter(change) {
		const told = nextEvent(socket, "thread:changed");
		await change();
		await told;
		const { readOnlyReason, blockedByMe } = await seeker.get(room);
		return [readOnlyReason, blockedByMe];
	}
	assert.deepEqual(await stateAfter(() => owner.put(`/blocks/${seeker.id}`)), ["blocked", false]);
	assert.equal((await owner.get(room)).blockedByMe, true);
	assert.deepEqual(await stateAfter(() => owner.delete(`/blocks/${seeker.id}`)), [null, false]);

	const { ctx } = server;
	await ctx.db
		.updateTable("users")
		.set({ suspendedAt: ctx.clock.now() })
		.where("id", "=", owner.id)
		.execute();
	assert.deepEqual(await stateAfter(() => refreshThreadsOf(ctx, owner.id)), ["suspended", false]);
	assert.equal((await say(socket, thread, "계세요?")).error.code, "blocked");
});
