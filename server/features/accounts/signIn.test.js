import assert from "node:assert/strict";
import { once } from "node:events";
import { after, test } from "node:test";
import { DAY_MS, MINUTE_MS } from "@local-part-time-job/domain";
import { apiClient, PASSWORD } from "../../../tests/support/apiClient.js";
import { startTestServer } from "../../../tests/support/testServer.js";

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

test("a short password is wrong for an account, and too short for a new one", async () => {
	const { loginId } = await server.signUp();
	assert.equal((await signIn({ loginId, password: "wrong" })).status, 401);
	const { status, body } = await signIn({ loginId: "newcomer", password: "short", create: true });
	assert.deepEqual([status, Object.keys(body.error.fields)], [422, ["password"]]);
});

test("a request with no body may be labelled as a form, but a form's fields are refused", async () => {
	const user = await server.signUp("seeker");
	const form = { "content-type": "application/x-www-form-urlencoded" };
	const statusOf = async (...request) => (await user.send(...request, form)).status;
	assert.equal(await statusOf("PUT", "/me", { displayName: "민아" }), 422);
	assert.equal(await statusOf("POST", "/sign-out", undefined), 200);
	assert.equal(await statusOf("GET", "/me", undefined), 401);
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

const listStatus = async (user, query = "") =>
	(await user.send("GET", `/posts?lat=37.5&lng=127${query}`)).status;

test("reading only the nearby list keeps a session alive, and for no longer", async () => {
	const user = await server.signUp("seeker");
	const statuses = [];
	for (const days of [0, 89, 89, 90]) {
		server.clock.advance(days * DAY_MS);
		statuses.push(await listStatus(user));
	}
	assert.deepEqual(statuses, [200, 200, 200, 401]);
});

test("the nearby list refuses a session as soon as any node has ended it", async () => {
	for (const query of ["", "&category=cafe", "&q=barista"]) {
		const user = await server.signUp("seeker");
		assert.deepEqual([await listStatus(user, query), await listStatus(user, query)], [200, 200]);
		await server.ctx.db.deleteFrom("sessions").where("userId", "=", user.id).execute();
		assert.deepEqual([await listStatus(user, query), await listStatus(user, query)], [401, 401]);
	}
});

test("an ended session cannot go on spending its account's limit with bad searches", async () => {
	const user = await server.signUp("seeker");
	await user.post("/sign-out");
	await listStatus(user, "&radiusKm=2");
	assert.equal(await listStatus(user, "&radiusKm=2"), 401);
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

const NEW_PASSWORD = "a-new-password";
const statusOfMe = async ({ token }) =>
	(await apiClient(server.url, token).send("GET", "/me")).status;
const recover = (loginId, recoveryCode) =>
	server.nobody.send("POST", "/recover", { loginId, recoveryCode, newPassword: NEW_PASSWORD });

test("a new password needs the old one, and ends the other sessions and the old code", async () => {
	const { body: first } = await signIn({ loginId: "changer", create: true });
	const { body: second } = await signIn({ loginId: "changer" });
	assert.equal(second.recoveryCode, undefined);
	const change = (password) =>
		apiClient(server.url, second.token).send("PUT", "/me/password", {
			password,
			newPassword: NEW_PASSWORD,
		});

	assert.equal((await change("not-the-password")).status, 401);
	assert.equal(await statusOfMe(first), 200);

	const changed = await change(PASSWORD);
	assert.deepEqual([await statusOfMe(first), await statusOfMe(second)], [401, 200]);
	assert.equal((await signIn({ loginId: "changer" })).status, 401);
	assert.equal((await signIn({ loginId: "changer", password: NEW_PASSWORD })).status, 200);
	assert.equal((await recover("changer", first.recoveryCode)).status, 401);
	assert.equal((await recover("changer", changed.body.recoveryCode)).status, 200);
});

test("a recovery code works once, however it is copied, even on a locked account", async () => {
	const { body: first } = await signIn({ loginId: "forgetful", create: true });
	for (let tries = 0; tries < 11; tries++)
		await signIn({ loginId: "forgetful", password: "not-the-password" });
	const copied = first.recoveryCode
		.toLowerCase()
		.replaceAll("-", " ")
		.replaceAll("0", "O")
		.replaceAll("1", "l");

	const answers = await Promise.all([1, 2, 3].map(() => recover("Forgetful", copied)));
	assert.deepEqual(answers.map((answer) => answer.status).sort(), [200, 401, 401]);
	const { body: second } = answers.find((answer) => answer.status === 200);
	assert.deepEqual([await statusOfMe(first), await statusOfMe(second)], [401, 200]);
	assert.equal((await signIn({ loginId: "forgetful", password: NEW_PASSWORD })).status, 200);
	assert.equal((await recover("forgetful", second.recoveryCode)).status, 200);
});

test("a session alone cannot make a recovery code", async () => {
	const user = await server.signUp();
	const refused = await user.send("PUT", "/me/recovery-code", { password: "not-the-password" });
	assert.deepEqual([refused.status, refused.body.error.code], [401, "wrong_password"]);

	const replaced = await user.put("/me/recovery-code", { password: PASSWORD });
	const latest = await user.put("/me/recovery-code", { password: PASSWORD });
	assert.equal((await recover(user.loginId, replaced.recoveryCode)).status, 401);
	assert.equal((await recover(user.loginId, latest.recoveryCode)).status, 200);
});

test("requests that share a session look-up each get their own account", async () => {
	const [first, second] = [await server.signUp("seeker"), await server.signUp("owner")];
	const askAs = (token) =>
		server.app.inject({ url: "/api/me", headers: { authorization: `Bearer ${token}` } });
	const answers = await Promise.all([first.token, "unknown", second.token, first.token].map(askAs));
	assert.deepEqual(
		answers.map((answer) => answer.json().id ?? answer.statusCode),
		[first.id, 401, second.id, first.id],
	);
});

test("answers and refusals alike carry the security headers", async () => {
	for (const path of ["/health", "/me", "/nowhere"]) {
		const { headers } = await server.nobody.send("GET", path);
		assert.match(headers.get("content-security-policy"), /script-src 'self'/);
		assert.equal(headers.get("x-content-type-options"), "nosniff");
	}
});
