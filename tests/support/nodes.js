// A PostgreSQL of the test file's own, and the servers that share it. All end with the file.
import { after } from "node:test";
import { startPostgres } from "./postgresCluster.js";
import { startServerProcess } from "./serverProcess.js";

export const postgres = await startPostgres({ fsync: "off" });
const started = [];
after(async () => {
	await Promise.all(started.map((node) => node.stop("SIGKILL")));
	postgres.remove();
});

export async function startNode(env) {
	const node = await startServerProcess({ DATABASE_URL: postgres.url, ...env });
	started.push(node);
	return node;
}
