import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { apiClient } from "../../testing/apiClient.js";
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
