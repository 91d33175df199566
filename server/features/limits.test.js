import assert from "node:assert/strict";
import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { after, beforeEach, test } from "node:test";
import { HOUR_MS, MINUTE_MS } from "@local-part-time-job/domain";
import { apiClient } from "../../tests/support/apiClient.js";
import { makeChat, until } from "../../tests/support/chat.js";
import { makeShop, photoForm } from "../../tests/support/fixtures.js";
import { startTestServer } from "../../tests/support/testServer.js";
import { storePhoto } from "./photos/photos.js";
import { COSTS, MOST_OPEN } from "../platform/limits.js";
import { QUOTAS, spendQuota } from "../platform/quotas.js";

const server = await startTestServer({ env: { RATE_LIMITS: "on" } });
after(server.close);
const { limits } = server.ctx;
const timeout = 60_000;
beforeEach(() => server.clock.advance(MINUTE_MS));

const statusOf = async (client, path) => (await client.send("GET", path)).status;

/** Begins a new minute, and spends all but `left` of the caller's calls. */
function leave(left, cost, caller) {
	server.clock.advance(MINUTE_MS);
	const most = COSTS[cost][caller.userId ? "account" : "address"];
	for (let spent = 0; spent < most - left; spent++) limits.spend(cost, caller);
}

test("each cost has its own limit, for each account, for a minute", async () => {
	const [owner, other] = [await server.signUp("owner"), await server.signUp("owner")];
	const pins = "/posts/pins?lat=37.5&lng=127";
	leave(1, "search", { userId: owner.id });
	assert.deepEqual([await statusOf(owner, pins), await statusOf(owner, pins)], [200, 429]);
	assert.deepEqual([await statusOf(owner, "/me"), await statusOf(other, pins)], [200, 200]);
	server.clock.advance(MINUTE_MS);
	assert.equal(await statusOf(owner, pins), 200);
});

test("no limit outlasts its time when the clock steps back", async () => {
	const user = await server.signUp("seeker");
	leave(0, "read", { userId: user.id });
	await spendQuota(server.ctx, "messages", user.id, QUOTAS.messages.most);
	assert.equal(await statusOf(user, "/me"), 429);
	await assert.rejects(spendQuota(server.ctx, "messages", user.id), /rate_limited/);

	server.clock.advance(MINUTE_MS - HOUR_MS);
	assert.equal(await statusOf(user, "/me"), 200);
	await spendQuota(server.ctx, "messages", user.id);
});

test("bad tokens are limited by address, and good ones from there still work", async () => {
	const [user, forger] = [await server.signUp("seeker"), apiClient(server.url, "made-up")];
	leave(1, "read", { address: "127.0.0.1" });
	assert.deepEqual([await statusOf(forger, "/me"), await statusOf(forger, "/me")], [401, 429]);
	await assert.rejects(forger.connect(), ({ data }) => data.code === "rate_limited");
	assert.equal(await statusOf(user, "/me"), 200);
});

test("an account's sockets are capped, and share one limit on events", { timeout }, async (t) => {
	const { seeker, thread } = await makeChat(
		await server.signUp("owner"),
		await server.signUp("seeker"),
	);
	const sockets = await Promise.all(Array.from({ length: MOST_OPEN.sockets }, seeker.connect));
	t.after(() => sockets.forEach((socket) => socket.close()));
	await assert.rejects(seeker.connect(), ({ data }) => data.code === "rate_limited");

	leave(1, "write", { userId: seeker.id });
	const read = (socket) => socket.emitWithAck("message:read", { threadId: thread.id, seq: 0 });
	assert.equal((await read(sockets[0])).ok, true);
	assert.equal((await read(sockets[1])).error.code, "rate_limited");

	sockets.pop().close();
	await until(
		() =>
			seeker.connect().then(
				(socket) => sockets.push(socket),
				() => false,
			),
		t.signal,
	);
});

test("a caller's burst waits its turn, and another caller does not wait behind it", async () => {
	const owner = await server.signUp("owner");
	const other = await server.signUp("owner");
	let release;
	const held = new Promise((resolve) => (release = resolve));
	const burst = Array.from({ length: 10 }, () =>
		limits.inTurn("write", { userId: owner.id }, () => held),
	);
	const order = [];
	const waiting = makeShop(owner).then(() => order.push("owner"));
	await makeShop(other).then(() => order.push("other"));
	await other.get("/me");
	assert.deepEqual(order, ["other"]);
	release();
	await Promise.all([...burst, waiting]);
});

test("answers that nobody reads do not use up their caller's turns", { timeout }, async (t) => {
	const owner = await server.signUp("owner");
	// The photo is larger than a connection's buffers, so the server cannot finish sending it.
	const jpeg = Buffer.alloc(12 * 1024 * 1024);
	const url = await storePhoto(server.ctx, { ownerId: owner.id, purpose: "shop", jpeg });
	const headers = { authorization: `Bearer ${owner.token}` };
	for (let opened = 0; opened < 3; opened++) {
		const request = http.get(server.url + url, { headers }).on("error", () => {});
		t.after(() => request.destroy());
		await once(request, "response");
	}
	assert.equal(await statusOf(owner, "/me"), 200);
});

/** An upload that the server has begun on, and that never ends. */
function stalledUpload({ token }) {
	const request = http.request(`${server.url}/api/photos`, {
		method: "POST",
		headers: {
			authorization: `Bearer ${token}`,
			"content-type": "multipart/form-data; boundary=x",
			"content-length": 4_000_000,
		},
	});
	request.on("error", () => {});
	request.write('--x\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc');
	return request;
}

test("uploads in flight are capped, and a dropped one frees its place", { timeout }, async (t) => {
	const owner = await server.signUp("owner");
	const hold = t.mock.method(limits, "hold");
	const upload = async () => (await owner.send("POST", "/photos", photoForm("shop"))).status;
	const stalled = Array.from({ length: MOST_OPEN.uploads }, () => stalledUpload(owner));
	await until(() => hold.mock.callCount() === MOST_OPEN.uploads, t.signal);
	assert.equal(await upload(), 429);
	assert.equal(await statusOf(owner, "/me"), 200);

	for (const request of stalled) request.destroy();
	await until(async () => (await upload()) === 201, t.signal);
});

test("a request that never finishes arriving is dropped", { timeout }, async (t) => {
	const listener = server.app.server;
	const { headersTimeout, requestTimeout } = listener;
	assert.deepEqual([headersTimeout, requestTimeout], [20_000, 60_000]);
	const owner = await server.signUp("owner");
	Object.assign(listener, { headersTimeout: 200, requestTimeout: 200 });
	t.after(() => Object.assign(listener, { headersTimeout, requestTimeout }));

	const start = "POST /api/sign-in HTTP/1.1\r\nhost: x\r\ncontent-type: application/json\r\n";
	const halves = [start, `${start}content-length: 99\r\n\r\n{"loginId"`].map((text) => {
		const socket = net.connect(new URL(server.url).port, "127.0.0.1").resume();
		socket.write(text);
		return once(socket, "close");
	});
	const [answer] = await once(stalledUpload(owner), "response");
	assert.equal(answer.statusCode, 408);
	await Promise.all(halves);
});

test("the operator is told once of X-Forwarded-For from a proxy that is not trusted", async (t) => {
	const warn = t.mock.method(server.ctx.log, "warn", () => {});
	const forwarded = { "x-forwarded-for": "203.0.113.9" };
	for (const headers of [{}, forwarded, forwarded])
		await server.nobody.send("GET", "/health", undefined, headers);
	assert.equal(warn.mock.callCount(), 1);
	assert.match(warn.mock.calls[0].arguments[0], /TRUSTED_PROXY/);
});
