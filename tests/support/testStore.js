import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { PGlite } from "@electric-sql/pglite";
import { postgresStore } from "../../server/platform/database/connect.js";
import { pgliteStore } from "../../server/platform/database/embedded.js";
import { queryOnce } from "./postgresCluster.js";

const EMPTY_CLUSTER = new URL("../../node_modules/.cache/empty-cluster.tar", import.meta.url);

/** Loading a saved empty cluster is several times faster than making one. */
async function inMemory() {
	if (fs.existsSync(EMPTY_CLUSTER))
		return PGlite.create({ loadDataDir: new Blob([fs.readFileSync(EMPTY_CLUSTER)]) });
	const pglite = await PGlite.create();
	const unfinished = new URL(randomUUID(), EMPTY_CLUSTER);
	fs.mkdirSync(new URL(".", EMPTY_CLUSTER), { recursive: true });
	fs.writeFileSync(unfinished, Buffer.from(await (await pglite.dumpDataDir("none")).arrayBuffer()));
	fs.renameSync(unfinished, EMPTY_CLUSTER);
	return pglite;
}

export const openStoreInMemory = async () => pgliteStore(await inMemory());

/** Makes a database on a PostgreSQL server, empty or a copy of another, and gives its URL. */
export async function createDatabaseOn(serverUrl, originalUrl) {
	const original = originalUrl ? new URL(originalUrl).pathname.slice(1) : "template1";
	const name = `test_${randomUUID().replaceAll("-", "")}`;
	await queryOnce(
		serverUrl,
		`create database ${name} template ${original}${originalUrl ? " strategy file_copy" : ""}`,
	);
	return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** An empty store: in memory, or on the PostgreSQL that `npm run test:postgres` started. */
export async function openTestStore() {
	const serverUrl = process.env.TEST_POSTGRES_URL;
	return serverUrl ? postgresStore(await createDatabaseOn(serverUrl)) : openStoreInMemory();
}
