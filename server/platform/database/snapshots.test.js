import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { gunzipSync } from "node:zlib";
import fc from "fast-check";
import { sql } from "kysely";
import { scratchFolder } from "../../../tests/support/scratchFolder.js";
import { openStoreInMemory } from "../../../tests/support/testStore.js";
import { createLog } from "../log.js";
import { writeBackup } from "./backup.js";
import { connectDatabase } from "./connect.js";
import { betweenWrites } from "./snapshots.js";

const { db, close } = await connectDatabase(await openStoreInMemory(), createLog("error"));
after(close);
const folder = scratchFolder();
const run = (query) => query.execute(db);

const addPeople = (count) => sql`
	with added as (
		insert into users (display_name, created_at)
		select repeat('가', 60), '2027-01-01' from generate_series(1, ${count}::int) returning id)
	insert into sessions select id::text, id, '2027-01-01' from added`;
const some = (digit) => sql`(select id from users where id::text like ${`${digit.toString(16)}%`})`;

const CHANGES = [
	(digit) => addPeople(10 * digit),
	(digit) => sql`update users set display_name = display_name || 'x' where id in ${some(digit)}`,
	(digit) => sql`update sessions set used_at = used_at + '1 day' where user_id in ${some(digit)}`,
	(digit) => sql`
		with ended as (delete from sessions where user_id in ${some(digit)})
		delete from users where id in ${some(digit)}`,
	// This frees the places of deleted rows for new ones.
	() => sql`vacuum users, sessions`,
];

async function backedUpLines(options) {
	const file = path.join(folder, randomUUID());
	await writeBackup(db, file, options);
	return gunzipSync(fs.readFileSync(file)).toString().split("\n").sort();
}

test("a backup between writes holds exactly what one would have held at its start", async () => {
	const change = fc.tuple(fc.constantFrom(...CHANGES), fc.nat(15));
	for (const changes of fc.sample(fc.array(change, { minLength: 15 }), { seed: 14, numRuns: 3 })) {
		await run(addPeople(1200));
		const expected = await backedUpLines();

		// A change goes in ahead of each of the backup's own reads of these tables.
		const writes = [];
		const within = (db, read) =>
			betweenWrites(db, (snapshot) =>
				read({
					...snapshot,
					rowsOf(table, where) {
						const [make, digit] = changes[writes.length] ?? [];
						if (make && /^(users|sessions)$/.test(table.name)) writes.push(run(make(digit)));
						return snapshot.rowsOf(table, where);
					},
				}),
			);
		assert.deepEqual(await backedUpLines({ within }), expected);
		await Promise.all(writes);
		assert.ok(writes.length >= 6);
		assert.notDeepEqual(await backedUpLines(), expected);
	}
});

test("only one such backup runs at a time, and none leaves anything in the database", async () => {
	await betweenWrites(db, () =>
		assert.rejects(backedUpLines({ within: betweenWrites }), /another is under way/),
	);
	const { rows } = await run(sql`select from pg_trigger where tgname = 'keep_for_backup'`);
	assert.equal(rows.length, 0);
});
