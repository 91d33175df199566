import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import fc from "fast-check";
import { apiClient, signUp } from "../../testing/apiClient.js";
import { makePost, makeShop } from "../../testing/fixtures.js";
import { until } from "../../testing/chat.js";
import { scratchFolder } from "../../testing/scratchFolder.js";
import { CLI, runCommand, startServerProcess } from "../../testing/serverProcess.js";
import { VERSION } from "../platform/version.js";

const env = { DATA_DIR: scratchFolder() };

test("--help lists the commands and settings, --version the version, and a slip is caught", async () => {
	const [help, version, slip] = await Promise.all(
		["--help", "--version", "bakup"].map((word) => runCommand({}, word)),
	);
	assert.match(help.stdout, /serve[^]*backup[^]*restore[^]*DATABASE_URL/);
	assert.equal(version.stdout, `${VERSION}\n`);
	assert.match(slip.stderr, /Did you mean backup/);
});

test("a bad setting is named in plain words", async () => {
	const { code, stderr } = await runCommand(
		{ ...env, PORT: "eighty", RATE_LIMITS: "no", TRUSTED_PROXY: "nearby", LOG_LEVEL: "WARN\r" },
		"serve",
		"--api-only",
	);
	assert.equal(code, 1);
	assert.deepEqual(stderr.match(/^Bad setting \w+/gm), [
		"Bad setting PORT",
		"Bad setting RATE_LIMITS",
		"Bad setting TRUSTED_PROXY",
	]);
});

test("so is a data folder that cannot be one", async () => {
	const { code, stderr } = await runCommand({ DATA_DIR: CLI }, "serve", "--api-only");
	assert.equal(code, 1);
	assert.match(stderr, /^Bad setting DATA_DIR: .*\n$/);
});

test("so is a busy port", async (t) => {
	const squatter = net.createServer().listen(0, "127.0.0.1");
	t.after(() => squatter.close());
	await once(squatter, "listening");
	const { port } = squatter.address();
	const { code, stderr } = await runCommand({ ...env, PORT: port }, "serve", "--api-only");
	assert.deepEqual(
		[code, stderr],
		[1, `Port ${port} is busy. Stop what is using it, or set another PORT.\n`],
	);
});

test("a second server on the same folder is refused, and the first carries on", async () => {
	const first = await startServerProcess(env);
	await assert.rejects(startServerProcess(env), /exited with 1: Another process is using/);
	assert.deepEqual(await apiClient(first.url).get("/health"), { ok: true });
	assert.equal(await first.stop(), 0);
});

test("every acknowledged record survives 20 kills during writes", async (t) => {
	let server = await startServerProcess(env);
	t.after(() => server.stop());
	const { token } = await signUp(server.url, "owner");
	const shop = await makeShop(apiClient(server.url, token));
	const acknowledged = [];

	async function writeUntilKilled(onFirst) {
		const owner = apiClient(server.url, token);
		for (;;) {
			// fetch fails with a TypeError once the server is gone; a refusal would fail the test.
			const post = await makePost(owner, shop, { status: "draft" }).catch((error) =>
				assert.ok(error instanceof TypeError, error),
			);
			if (!post) return;
			acknowledged.push(post.id);
			onFirst();
		}
	}

	for (const delayMs of fc.sample(fc.integer({ min: 0, max: 60 }), { seed: 20, numRuns: 20 })) {
		let writers;
		await new Promise(
			(started) =>
				(writers = Promise.all([1, 2, 3, 4].map(() => writeUntilKilled(started))).finally(started)),
		);
		await pause(delayMs);
		await server.stop("SIGKILL");
		await writers;
		server = await startServerProcess(env);
	}

	const stored = await apiClient(server.url, token).getAll("/me/posts", { limit: 100 });
	const storedIds = new Set(stored.map((post) => post.id));
	assert.ok(acknowledged.length >= 20);
	assert.deepEqual(
		acknowledged.filter((id) => !storedIds.has(id)),
		[],
	);
});

test(
	"on a full disk no write is acknowledged, the server stops, and it starts again",
	{ timeout: 120_000 },
	async (t) => {
		const failingDisk = import.meta.resolve("../../testing/failingDisk.js");
		let token;
		for (const call of ["writeSync", "fsyncSync"]) {
			const server = await startServerProcess({ ...env, FAILING_CALL: call }, [
				"--import",
				failingDisk,
				CLI,
				"serve",
				"--api-only",
			]);
			t.after(() => server.stop("SIGKILL"));
			token ??= (await signUp(server.url, "owner", { displayName: "디스크가 차기 전" })).token;
			const owner = apiClient(server.url, token);
			assert.equal((await owner.get("/me")).displayName, "디스크가 차기 전");

			process.kill(server.pid, "SIGUSR2");
			await until(() => server.output.includes("The disk is now full."), t.signal);
			await assert.rejects(owner.put("/me", { displayName: "디스크가 찬 뒤" }));
			assert.equal(await server.exited, 1);
			assert.match(server.output.join("\n"), /Check that its disk has room/);
		}
	},
);
