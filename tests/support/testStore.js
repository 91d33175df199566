import { createHash, randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { PGlite } from "@electric-sql/pglite";
import { connectDatabase, postgresStore } from "../../server/platform/database/connect.js";
import { pgliteStore } from "../../server/platform/database/embedded.js";
import { MIGRATIONS } from "../../server/platform/database/migrate.js";
import { createLog } from "../../server/platform/log.js";
import { queryOnce } from "./postgresCluster.js";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** The files that decide what a newly migrated database holds. The lockfile pins PGlite. */
const SCHEMA_SOURCES = [
	"package-lock.json",
	"server/platform/database/migrate.js",
	"server/platform/database/ownObjects.js",
	...MIGRATIONS.map((name) => `server/migrations/${name}.sql`),
];

/**
 * Gives the path of a saved, migrated PGlite cluster, and makes it if its sources have changed.
 * Loading it takes a fraction of the time that creating and migrating a cluster takes.
 */
async function saveMigratedCluster() {
	const hash = createHash("sha256");
	for (const name of SCHEMA_SOURCES)
		hash.update(name).update(fs.readFileSync(path.join(ROOT, name)));
	const file = path.join(ROOT, "node_modules/.cache/clusters", `${hash.digest("hex")}.tar`);
	if (fs.existsSync(file)) return file;

	const pglite = await PGlite.create();
	const database = await connectDatabase(pgliteStore(pglite), createLog("error"));
	// Without a checkpoint, each copy would replay the migrations from the log when it opens.
	await database.pool.query("checkpoint");
	const archive = await (await pglite.dumpDataDir("none")).arrayBuffer();
	await database.close();

	// Other test files may be reading it, so it takes its name only once it is whole.
	const unfinished = `${file}.${randomUUID()}`;
	fs.mkdirSync(path.dirname(file), { recursive: true });
	fs.writeFileSync(unfinished, Buffer.from(archive));
	fs.renameSync(unfinished, file);
	return file;
}

export async function openStoreInMemory() {
	const loadDataDir = new Blob([fs.readFileSync(await saveMigratedCluster())]);
	return pgliteStore(await PGlite.create({ loadDataDir }));
}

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

/** Makes a migrated database on a PostgreSQL server for `openTestStore` to copy, and gives its URL. */
export async function createMigratedDatabaseOn(serverUrl) {
	const url = await createDatabaseOn(serverUrl);
	await (await connectDatabase(postgresStore(url), createLog("error"))).close();
	return url;
}

/** A migrated store with no data: in memory, or on the PostgreSQL that `npm run test:postgres` started. */
export async function openTestStore() {
	const { TEST_POSTGRES_URL: serverUrl, TEST_MIGRATED_URL: migratedUrl } = process.env;
	if (!serverUrl) return openStoreInMemory();
	return postgresStore(await createDatabaseOn(serverUrl, migratedUrl));
}
