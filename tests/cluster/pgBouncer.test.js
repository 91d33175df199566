import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { sql } from "kysely";
import { connectDatabase, postgresStore } from "../../server/platform/database/connect.js";
import { createLog } from "../../server/platform/log.js";
import { signUp } from "../support/apiClient.js";
import { makeChat, nextEvent, sayOnce, until } from "../support/chat.js";
import { freePort } from "../support/freePort.js";
import { queryOnce } from "../support/postgresCluster.js";
import { scratchFolder } from "../support/scratchFolder.js";
import { startServerProcess } from "../support/serverProcess.js";
import { createDatabaseOn } from "../support/testStore.js";

const env = { PATH: `${process.env.PATH}:/usr/sbin` };
const skip = spawnSync("pgbouncer", ["--version"], { env }).status !== 0 && "no pgbouncer here";

/** PgBouncer with its default settings, in front of a new database. Gives `{ url, stop }`. */
async function startPgBouncer(signal) {
	const url = new URL(await createDatabaseOn(process.env.TEST_POSTGRES_URL));
	const [folder, port] = [scratchFolder(), await freePort()];
	fs.chmodSync(folder, 0o755);
	const file = path.join(folder, "pgbouncer.ini");
	const lines = [
		"[databases]",
		`* = host=${url.hostname} port=${url.port} user=${url.username}`,
		"[pgbouncer]",
		"listen_addr = 127.0.0.1",
		`listen_port = ${port}`,
		"unix_socket_dir =",
		"auth_type = any",
	];
	fs.writeFileSync(file, `${lines.join("\n")}\n`, { mode: 0o644 });
	const asUser = process.getuid() === 0 ? ["--user", "postgres"] : [];
	const child = spawn("pgbouncer", [...asUser, file], { env, stdio: "ignore" });
	const exited = once(child, "exit");
	url.port = port;
	await until(() => queryOnce(url.href, "select").catch(() => false), signal);
	return { url: url.href, stop: () => child.kill("SIGQUIT") && exited };
}

test("two nodes work through PgBouncer", { skip, timeout: 120_000 }, async (t) => {
	const { url, stop } = await startPgBouncer(t.signal);
	const open = [];
	t.after(() => Promise.all(open.map((close) => close())).finally(stop));

	const { db, close } = await connectDatabase(
		{ ...postgresStore(url), silenceMs: 1000 },
		createLog("error"),
	);
	open.push(close);
	const { rows } = await sql`select current_setting('jit') as jit from pg_sleep(2.5)`.execute(db);
	assert.deepEqual(rows, [{ jit: "off" }]);

	const nodes = await Promise.all([1, 2].map(() => startServerProcess({ DATABASE_URL: url })));
	open.push(...nodes.map((node) => node.stop));
	const { owner, seeker, thread } = await makeChat(
		await signUp(nodes[0].url, "owner"),
		await signUp(nodes[1].url, "seeker"),
	);
	const socket = await owner.connect();
	open.push(() => socket.close());
	const arrival = nextEvent(socket, "message:new");
	await sayOnce(seeker, thread, "안녕하세요");
	assert.equal((await arrival).body, "안녕하세요");
});
