import assert from "node:assert/strict";
import fs from "node:fs";
import { after, test } from "node:test";
import { sql } from "kysely";
import { startTestServer } from "../../../tests/support/testServer.js";
import { dropOwnObjects, markingWhatIsMade } from "./ownObjects.js";
import { dataTables } from "./tables.js";

const server = await startTestServer();
after(() => server.close());
const db = server.ctx.db.withoutPlugins();

const run = (text) => sql.raw(text).execute(db);
const backedUp = async () => (await dataTables(db)).map(({ name }) => name);

test("the tables of release 0.1, which it did not mark, are still backed up", async () => {
	const all = await backedUp();
	for (const name of ["users", "posts", "listing_marks"])
		await run(`comment on table ${name} is null`);
	await run(
		fs.readFileSync(new URL("../../migrations/016-own-objects.sql", import.meta.url), "utf8"),
	);
	assert.deepEqual(await backedUp(), all);
});

test("a table is ours however a migration words it, and another program's is left alone", async () => {
	await run("create table theirs (id int)");
	const before = await backedUp();
	await markingWhatIsMade(db, () =>
		run(`create table if not exists first (id serial); CREATE   TABLE "Second one" (id int);
			select 1 as id into third; do $$ begin execute 'create ' || 'table fourth ()'; end $$`),
	);
	const added = (await backedUp()).filter((name) => !before.includes(name));
	assert.deepEqual(added.sort(), ["Second one", "first", "fourth", "third"]);

	await dropOwnObjects(db);
	const { rows } = await run(`
		select relname::text as name from pg_class
		where relnamespace = current_schema()::regnamespace and relname !~ '^kysely_'
		union all select proname from pg_proc where pronamespace = current_schema()::regnamespace`);
	assert.deepEqual(rows, [{ name: "theirs" }]);
});
