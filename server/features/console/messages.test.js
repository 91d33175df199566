import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { addDays, DAY_MS, koreanDate } from "@local-part-time-job/domain";
import { makeChat } from "../../../tests/support/chat.js";
import { makePhoto } from "../../../tests/support/fixtures.js";
import { startTestServer } from "../../../tests/support/testServer.js";
import { hideContent, restoreContent, setOperator } from "../moderation/operator.js";

const server = await startTestServer();
after(server.close);
const [operator, owner, seeker] = await Promise.all(
	["seeker", "owner", "seeker"].map((role) => server.signUp(role)),
);
await setOperator(server.ctx, { account: operator.id });
const { thread } = await makeChat(owner, seeker);
const room = `/threads/${thread.id}`;

const lastMessage = async () => (await seeker.getAll(`${room}/messages`)).at(-1);

test("a hidden photo opens only for the operator, and is restored or removed for good", async () => {
	const photoUrl = await makePhoto(owner, "chat");
	const socket = await owner.connect();
	await socket.emitWithAck("message:send", {
		threadId: thread.id,
		photoUrl,
		clientId: randomUUID(),
	});
	socket.close();
	const sent = await lastMessage();
	const opens = () =>
		Promise.all(
			[seeker, operator].map(async (user) => (await user.send("GET", photoUrl.slice(4))).status),
		);
	assert.deepEqual(await opens(), [200, 404]);

	const report = { targetType: "message", targetId: sent.id, reason: "abuse" };
	const path = `/console/cases/${(await seeker.post("/reports", report)).id}`;
	const decide = (action) => operator.put(path, { action, reason: "abuse" });
	assert.deepEqual([(await operator.get(path)).photoUrl, await opens()], [photoUrl, [200, 200]]);

	assert.equal((await decide("hide")).photoUrl, photoUrl);
	server.clock.advance(2 * DAY_MS);
	await server.runTimers();
	assert.deepEqual([(await lastMessage()).removed, await opens()], [true, [404, 200]]);
	assert.equal((await owner.getAll("/me/holds"))[0].targetId, sent.id);

	assert.equal((await decide("restore")).photoUrl, null);
	assert.deepEqual([await lastMessage(), await opens()], [sent, [200, 404]]);

	await decide("hide");
	assert.deepEqual((await decide("remove")).actions, ["suspend"]);
	assert.equal((await owner.send("GET", photoUrl.slice(4))).status, 404);
	assert.deepEqual(await owner.getAll("/me/holds"), []);
});

test("an appointment's place comes back with its message, even if it was hidden twice", async () => {
	const when = { date: addDays(koreanDate(server.clock.now()), 1), time: "14:00" };
	await owner.post(`${room}/appointments`, { kind: "interview", ...when, place: "2층 사무실" });
	const sent = await lastMessage();
	const target = { type: "message", id: sent.id, reason: "scam" };
	const place = async () => (await seeker.get(room)).appointment.place;

	await hideContent(server.ctx, target);
	await hideContent(server.ctx, target);
	assert.equal(await place(), "");
	await restoreContent(server.ctx, target);
	assert.deepEqual([await lastMessage(), await place()], [sent, "2층 사무실"]);
});
