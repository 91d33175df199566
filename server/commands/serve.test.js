import assert from "node:assert/strict";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import net from "node:net";
import path from "node:path";
import { test } from "node:test";
import { apiClient } from "../../tests/support/apiClient.js";
import { scratchFolder } from "../../tests/support/scratchFolder.js";
import { CLI, runCommand, startServerProcess } from "../../tests/support/serverProcess.js";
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
		{ ...env, PORT: "eighty", RATE_LIMITS: "no", TRUSTED_PROXY: "0.0.0.0/0", LOG_LEVEL: "WARN\r" },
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

test("a DATA_DIR that cannot be a folder is named in plain words", async () => {
	const { code, stderr } = await runCommand({ DATA_DIR: CLI }, "serve", "--api-only");
	assert.equal(code, 1);
	assert.match(stderr, /^Bad setting DATA_DIR: .*\n$/);
});

test("a database address that cannot be used is named in plain words", async () => {
	for (const rest of ["user:p%aa@127.0.0.1/jobs", "127.0.0.1/jobs?sslrootcert=missing.pem"]) {
		const { code, stderr } = await runCommand({ DATABASE_URL: `postgres://${rest}` }, "reports");
		assert.equal(code, 1);
		assert.match(stderr, /^Cannot reach the database at DATABASE_URL: .*\n$/);
	}
});

test("a busy port is named in plain words", async (t) => {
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

test("in a folder that others can open, the data is private and their files are left", async () => {
	const within = (...parts) => path.join(env.DATA_DIR, ...parts);
	const own = ["database", "control"];
	for (const folder of ["", ...own]) fs.chmodSync(within(folder), 0o755);
	fs.writeFileSync(within("control", "notes.txt"), "kept");
	await (await startServerProcess(env)).stop();
	for (const folder of own) assert.equal(fs.statSync(within(folder)).mode & 0o777, 0o700);
	assert.equal(fs.readFileSync(within("control", "notes.txt"), "utf8"), "kept");
});

test(
	"a request that stalls does not keep the server from stopping",
	{ timeout: 60_000 },
	async (t) => {
		const server = await startServerProcess(env);
		t.after(() => server.stop("SIGKILL"));
		const headers = {
			"content-type": "application/json",
			"content-length": 99,
			expect: "100-continue",
		};
		const stalled = http.request(`${server.url}/api/sign-in`, { method: "POST", headers });
		await once(
			stalled.on("error", () => {}),
			"continue",
		);
		assert.equal(await server.stop(), 0);
	},
);
