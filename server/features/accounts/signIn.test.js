import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@local-part-time-job/domain";
import { PASSWORD } from "../../../testing/apiClient.js";
import { startTestServer } from "../../../testing/testServer.js";

const server = await startTestServer({ env: { RATE_LIMITS: "on" } });
after(server.close);

const signIn = (body, headers) =>
	server.nobody.send("POST", "/sign-in", { password: PASSWORD, ...body }, headers);

test("an unknown ID is 404 until it is created, and then ignores case and outer spaces", async () => {
	const unknown = await signIn({ loginId: "Mina2027" });
	assert.deepEqual([unknown.status, unknown.body.error.code], [404, "unknown_account"]);

	const created = await signIn({ loginId: "Mina2027", create: true });
	const again = await signIn({ loginId: "  ＭINA2027 " });
	assert.deepEqual([created.status, again.status], [201, 200]);
	assert.equal(again.body.user.id, created.body.user.id);
});

test("racing sign-ups make one account", async () => {
	const answers = await Promise.all(
		[1, 2, 3].map(() => signIn({ loginId: "racer", create: true })),
	);
	assert.deepEqual(answers.map((answer) => answer.status).sort(), [200, 200, 201]);
	assert.equal(new Set(answers.map((answer) => answer.body.user.id)).size, 1);
});

test("ten wrong passwords lock the account for a quarter of an hour", async () => {
	const { loginId } = await server.signUp();
	for (let tries = 0; tries < 10; tries++) {
		assert.equal((await signIn({ loginId, password: "not-the-password" })).status, 401);
	}
	assert.equal((await signIn({ loginId })).status, 429);
	server.clock.advance(15 * MINUTE_MS);
	assert.equal((await signIn({ loginId })).status, 200);
});

test("a refusal names its field, in the language asked for", async () => {
	const { status, body } = await signIn(
		{ loginId: "abc" },
		{ "accept-language": "en-GB,ko;q=0.8" },
	);
	assert.equal(status, 422);
	assert.deepEqual(body.error.fields, { loginId: "Use at least 4 characters." });
});

test("a session lasts 90 days from its last use", async () => {
	const user = await server.signUp("seeker");
	for (const [days, status] of [
		[89, 200],
		[89, 200],
		[90, 401],
	]) {
		server.clock.advance(days * DAY_MS);
		assert.equal((await user.send("GET", "/me")).status, status);
	}
});

test("signing out ends the session and its socket", async () => {
	const user = await server.signUp("seeker");
	const disconnected = once(await user.connect(), "disconnect");
	await user.post("/sign-out");
	await disconnected;
	assert.equal((await user.send("GET", "/me")).status, 401);
	await assert.rejects(user.connect(), (error) => error.data.code === "unauthorized");
});

test("choosing a role adds it, and a change keeps the fields it does not carry", async () => {
	const user = await server.signUp("seeker", { phone: "+82 10 1234 5678" });
	const { roles, activeRole, phone } = await user.put("/me", { activeRole: "owner" });
	assert.deepEqual(
		{ roles, activeRole, phone },
		{ roles: ["seeker", "owner"], activeRole: "owner", phone: "010-1234-5678" },
	);
});
