import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { sql } from "kysely";
import { scratchFolder } from "../../../tests/support/scratchFolder.js";
import { createLog } from "../log.js";
import { openDatabase } from "./connect.js";
import { tidyAll } from "./upkeep.js";

const dataDir = scratchFolder();

const open = (create = false) => openDatabase({ dataDir }, createLog("error"), { create });

test("only some commands create a database", () => assert.rejects(open(), /There is no database/));

test("every commit reaches fsync, and upkeep runs", async (t) => {
	const { db, close } = await open(true);
	const fsync = t.mock.method(fs, "fsyncSync");
	for (let commits = 1; commits <= 20; commits++) {
		await db.insertInto("users").values({ createdAt: new Date() }).execute();
		assert.ok(fsync.mock.callCount() >= commits);
	}
	await tidyAll(db);
	await close();
});

test("a folder in use is refused until it is closed", async () => {
	const first = await open();
	await assert.rejects(open(), /Another process is using/);
	await first.close();
	await (await open()).close();
});

test("data from a newer release is refused", async () => {
	const { db, close } = await open();
	await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(
		db,
	);
	await close();
	await assert.rejects(open(), /newer release/);

	fs.writeFileSync(path.join(dataDir, "database", "PG_VERSION"), "20\n");
	await assert.rejects(open(), /PostgreSQL 20/);
});
