// These tests kill the real server on its embedded database, or let its disk fill up.
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as pause } from "node:timers/promises";
import fc from "fast-check";
import { apiClient, signUp } from "../support/apiClient.js";
import { until } from "../support/chat.js";
import { makePost, makeShop } from "../support/fixtures.js";
import { scratchFolder } from "../support/scratchFolder.js";
import { CLI, startServerProcess } from "../support/serverProcess.js";

const env = { DATA_DIR: scratchFolder() };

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
		const failingDisk = import.meta.resolve("../support/failingDisk.js");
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
