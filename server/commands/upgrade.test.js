// A real data folder is too large to keep, so this lays one out as release 0.1 did: its own
// migrations, with none of today's marks, and the rows of a backup that it wrote.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { Kysely, Migrator, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { scratchFolder } from "../../tests/support/scratchFolder.js";
import { writeBackup } from "../platform/database/backup.js";
import { openDatabase } from "../platform/database/connect.js";
import { openEmbeddedStore } from "../platform/database/embedded.js";
import { MIGRATIONS } from "../platform/database/migrate.js";
import { createLog } from "../platform/log.js";

const read = (file) => fs.readFileSync(new URL(file, import.meta.url));
const lines = gunzipSync(read("fixtures/release-0.1.backup.gz"))
	.toString()
	.trim()
	.split("\n")
	.map(JSON.parse);

async function writeFirstReleaseFolder(dataDir) {
	const store = await openEmbeddedStore(dataDir, { create: true });
	const db = new Kysely({ dialect: new PostgresDialect({ pool: new pg.Pool(store.poolOptions) }) });
	const migrations = MIGRATIONS.filter((name) => name <= lines[0].migration).map((name) => [
		name,
		{ up: (db) => sql.raw(`${read(`../migrations/${name}.sql`)}`).execute(db) },
	]);
	const provider = { getMigrations: async () => Object.fromEntries(migrations) };
	assert.ifError((await new Migrator({ db, provider }).migrateToLatest()).error);

	let table;
	for (const line of lines) {
		if (line.table) table = sql.id(line.table);
		if (!Array.isArray(line)) continue;
		const columns = sql.join(Object.keys(line[0]).map((column) => sql.id(column)));
		await sql`insert into ${table} (${columns})
			select ${columns} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(line)})`.execute(
			db,
		);
	}
	await db.destroy();
	await store.close();
}

test("a data folder of release 0.1 opens, and its next backup holds every record", async (t) => {
	const dataDir = scratchFolder();
	await writeFirstReleaseFolder(dataDir);
	const { db, close } = await openDatabase({ dataDir }, createLog("error"), { create: false });
	t.after(close);

	const counts = await writeBackup(db, path.join(scratchFolder(), "backup.gz"));
	const { counts: released } = lines.at(-1);
	for (const table of [
		"users",
		"photos",
		"shops",
		"posts",
		"applications",
		"messages",
		"listings",
	]) {
		assert.ok(released[table] > 0, table);
		assert.equal(counts[table], released[table], table);
	}
	assert.equal(counts.photo_files, released.photos);
});
