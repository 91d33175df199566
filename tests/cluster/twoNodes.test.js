// These tests run two real servers on a PostgreSQL of their own, since some of them stop it.
import assert from "node:assert/strict";
import { test } from "node:test";
import pg from "pg";
import { QUOTAS } from "../../server/platform/quotas.js";
import { apiClient, PASSWORD, signUp } from "../support/apiClient.js";
import { makeChat, nextEvent, say, until } from "../support/chat.js";
import { assertNothingLost, startPhone } from "../support/chatPhone.js";
import { makePost, makeResume, makeShop } from "../support/fixtures.js";
import { postgres, startNode } from "../support/nodes.js";
import { queryOnce } from "../support/postgresCluster.js";

const timeout = 120_000;

const query = (text) => queryOnce(postgres.url, text);

const RELAYS = "from pg_stat_activity where query like 'LISTEN%'";

let nodes;

/**
 * An owner on the first node and a seeker on the second. Each moves to the other node if its own is
 * down.
 */
async function startChat(t) {
	const chat = await makeChat(
		await signUp(nodes[0].url, "owner"),
		await signUp(nodes[1].url, "seeker"),
	);
	const urlFor = (index) => () => (nodes[index] ?? nodes[1 - index]).url;
	const phones = await Promise.all(
		[chat.owner, chat.seeker].map((user, index) => startPhone(t, user, chat.thread, urlFor(index))),
	);
	return { ...chat, phones };
}

async function talk(phones, rounds) {
	for (let round = 0; round < rounds; round++) {
		for (const phone of phones) phone.write();
		await Promise.all(phones.map((phone) => phone.sendDownTo(5)));
	}
}

test("nodes that start together on an empty database all come up", { timeout }, async () => {
	nodes = await Promise.all([startNode(), startNode()]);
	for (const { url } of nodes) assert.deepEqual(await apiClient(url).get("/health"), { ok: true });
});

test("a notice made on one node reaches a socket on the other", { timeout }, async (t) => {
	const owner = await signUp(nodes[0].url, "owner");
	const seeker = await signUp(nodes[1].url, "seeker");
	const post = await makePost(owner, await makeShop(owner));
	const resume = await makeResume(seeker);
	const socket = await owner.connect();
	t.after(() => socket.close());
	const heard = nextEvent(socket, "notice:new");
	await seeker.post(`/posts/${post.id}/applications`, { resumeId: resume.id, confirmsAdult: true });
	assert.deepEqual([await heard], (await owner.get("/notices")).items);
});

test("killing a node in the middle of a chat loses nothing", { timeout }, async (t) => {
	const { phones } = await startChat(t);
	await talk(phones, 50);
	const killed = nodes[0].stop("SIGKILL");
	nodes[0] = null;
	await talk(phones, 50);
	await killed;
	await assertNothingLost(t, phones);
	nodes[0] = await startNode();
});

test(
	"a sign-out on one node closes that session's sockets on the other",
	{ timeout },
	async (t) => {
		const { owner, phones } = await startChat(t);
		await apiClient(nodes[1].url, owner.token).post("/sign-out");
		await until(() => phones[0].isSignedOut, t.signal);
		assert.equal((await owner.send("GET", "/me")).status, 401);
	},
);

test(
	"a message and a sign-out made while the relay is down both take effect",
	{ timeout },
	async (t) => {
		const { owner, seeker, thread } = await startChat(t);
		const bystander = await signUp(nodes[0].url, "seeker");
		const sockets = await Promise.all([owner, seeker, bystander].map((user) => user.connect()));
		t.after(() => sockets.forEach((socket) => socket.close()));
		const reader = await startPhone(t, seeker, thread, () => nodes[1].url);
		const [told, dropped] = [
			nextEvent(sockets[1], "sync:needed"),
			nextEvent(sockets[2], "disconnect"),
		];

		await query(`select pg_terminate_backend(pid, 5000) ${RELAYS}`);
		await say(sockets[0], thread, "중계가 끊긴 사이");
		await apiClient(nodes[1].url, bystander.token).post("/sign-out");

		await told;
		assert.equal(await dropped, "io server disconnect");
		await until(() => reader.shown().length === 1, t.signal);
		await until(async () => (await query(`select ${RELAYS}`)).length === 2, t.signal);
	},
);

test(
	"without its database a node answers 503, and then recovers with nothing lost",
	{ timeout },
	async (t) => {
		const { owner, phones } = await startChat(t);
		await talk(phones, 10);
		postgres.stop();
		for (const path of ["/health", "/threads"]) {
			const { status, body } = await owner.send("GET", path);
			assert.deepEqual([status, body.error.code], [503, "unavailable"]);
		}
		// This phone has to reconnect too, and its handshakes are refused while the database is down.
		phones[0].link.cut();
		for (const phone of phones) phone.write();
		await until(() => phones[1].unsent().every(({ failures }) => failures > 0), t.signal);

		postgres.start();
		await talk(phones, 10);
		await assertNothingLost(t, phones);
		assert.equal((await owner.send("GET", "/health")).status, 200);
		assert.equal(phones[0].isSignedOut, false);
	},
);

test(
	"on SIGTERM a node finishes what it has begun, and its clients move over",
	{ timeout },
	async (t) => {
		const { owner, thread, phones } = await startChat(t);
		const other = await makeChat(owner, await signUp(nodes[0].url, "seeker"));
		const socket = await owner.connect();
		t.after(() => socket.close());

		// A lock holds a message and a request inside the node while the signal arrives.
		const holder = new pg.Client(postgres.url);
		await holder.connect();
		await holder.query("begin; lock table threads");
		const begun = [say(socket, other.thread, "끝까지"), owner.send("GET", `/threads/${thread.id}`)];
		const held = "select from pg_locks where relation = 'threads'::regclass and not granted";
		await until(async () => (await query(held)).length >= 2, t.signal);
		const [leaving] = nodes;
		nodes[0] = null;
		const exited = leaving.stop("SIGTERM");
		const isRefusing = () => owner.connect().then((late) => late.close() && false, Boolean);
		await until(isRefusing, t.signal);
		await holder.end();

		const [acknowledgement, response] = await Promise.all(begun);
		assert.deepEqual([acknowledgement.ok, response.status, await exited], [true, 200, 0]);
		await talk(phones, 10);
		await assertNothingLost(t, phones);
	},
);

test(
	"a timer's work is done once, and wrong passwords count across nodes",
	{ timeout },
	async (t) => {
		const { owner } = await makeChat(
			await signUp(nodes[1].url, "owner"),
			await signUp(nodes[1].url, "seeker"),
		);
		// Timers run at start-up, and this minimum wage is above the post's, so a timer closes the post.
		const env = { MINIMUM_HOURLY_WAGE: "20000", RATE_LIMITS: "on" };
		const pair = await Promise.all([startNode(env), startNode(env)]);

		const signIn = (turn, password) =>
			apiClient(pair[turn % 2].url).send("POST", "/sign-in", { loginId: owner.loginId, password });
		for (let turn = 0; turn < QUOTAS.passwordTries.most; turn++)
			assert.equal((await signIn(turn, "not-the-password")).status, 401);
		for (const turn of [0, 1]) assert.equal((await signIn(turn, PASSWORD)).status, 429);

		await until(async () => (await owner.get("/notices/unread")).count > 0, t.signal);
		await Promise.all(pair.map((node) => node.stop()));
		assert.deepEqual((await owner.get("/notices/unread")).byKind, { post_closed_by_wage: 1 });
	},
);
