import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import pg from "pg";
import { freePort } from "./freePort.js";

function findPrograms() {
	const debian = "/usr/lib/postgresql";
	const versions = fs.existsSync(debian) ? fs.readdirSync(debian).sort().reverse() : [];
	const folders = [
		...versions.map((version) => path.join(debian, version, "bin")),
		...process.env.PATH.split(path.delimiter),
	];
	const folder = folders.find((candidate) => fs.existsSync(path.join(candidate, "initdb")));
	if (!folder) throw new Error("PostgreSQL 15 or later is needed: initdb is not on the PATH.");
	return folder;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
	if (process.getuid?.() !== 0) return {};
	const idOf = (flag) => Number(execFileSync("id", [flag, "postgres"], { encoding: "utf8" }));
	return { uid: idOf("-u"), gid: idOf("-g") };
}

/** A throwaway PostgreSQL on loopback, with `config` added to its settings. */
export async function startPostgres(config = {}) {
	const programs = findPrograms();
	const user = unprivilegedUser();
	const folder = fs.mkdtempSync(path.join(os.tmpdir(), "part-time-job-postgres-"));
	if (user.uid) fs.chownSync(folder, user.uid, user.gid);
	const run = (program, ...args) =>
		execFileSync(path.join(programs, program), ["-D", folder, ...args], { ...user, cwd: folder });

	run(
		"initdb",
		"--username=postgres",
		"--auth=trust",
		"--encoding=UTF8",
		"--no-locale",
		"--no-sync",
	);
	const port = await freePort();
	const lines = Object.entries({
		port,
		listen_addresses: "127.0.0.1",
		unix_socket_directories: "",
		...config,
	});
	fs.appendFileSync(
		path.join(folder, "postgresql.conf"),
		lines.map(([name, value]) => `${name} = '${value}'\n`).join(""),
	);

	const start = () => run("pg_ctl", "--wait", "--log", path.join(folder, "log"), "start");
	const stop = () => run("pg_ctl", "--wait", "--mode=fast", "stop");
	start();
	return {
		url: `postgres://postgres@127.0.0.1:${port}/postgres`,
		start,
		stop,
		remove() {
			stop();
			fs.rmSync(folder, { recursive: true });
		},
	};
}

/** The rows of one query, on a connection of its own. */
export async function queryOnce(url, text) {
	const client = new pg.Client(url);
	await client.connect();
	return (await client.query(text).finally(() => client.end())).rows;
}
