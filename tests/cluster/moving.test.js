// These tests move from the embedded database to PostgreSQL, by the commands in docs/backups.md.
import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";
import { apiClient, signUp } from "../support/apiClient.js";
import { makeChat, sayOnce } from "../support/chat.js";
import { GANGNAM, makePhoto, makeShop } from "../support/fixtures.js";
import { queryOnce } from "../support/postgresCluster.js";
import { scratchFolder } from "../support/scratchFolder.js";
import { commandOutput, runCommand, startServerProcess } from "../support/serverProcess.js";
import { createDatabaseOn } from "../support/testStore.js";

const postgresUrl = process.env.TEST_POSTGRES_URL;

test("an embedded install moves to a PostgreSQL that holds another program's table", async (t) => {
	const embedded = { DATA_DIR: scratchFolder() };
	const postgres = { DATABASE_URL: await createDatabaseOn(postgresUrl) };
	const [move, later] = ["move.gz", "later.gz"].map((name) => path.join(embedded.DATA_DIR, name));
	await queryOnce(postgres.DATABASE_URL, "create table ledger as select 'kept' as entry");

	const old = await startServerProcess(embedded);
	t.after(() => old.stop());
	const { owner, seeker, thread } = await makeChat(
		await signUp(old.url, "owner"),
		await signUp(old.url, "seeker"),
	);
	await sayOnce(seeker, thread, "옮기기 전\u2028이에요");
	const photoUrl = await makePhoto(owner, "shop");
	await makeShop(owner, { photoUrls: [photoUrl] });
	const photo = photoUrl.replace("/api", "");
	const seenBy = (user) =>
		Promise.all([
			...["/me", "/threads", `/threads/${thread.id}/messages`, photo].map((at) => user.get(at)),
			user.get("/posts", GANGNAM),
		]);
	const before = await seenBy(seeker);
	const [records] = /\d+ records/.exec(await commandOutput(embedded, "backup", move));

	assert.match(await commandOutput(postgres, "restore", move), new RegExp(records));
	const moved = await startServerProcess(postgres);
	t.after(() => moved.stop());
	const stillSignedIn = apiClient(moved.url, seeker.token);
	assert.deepEqual(await seenBy(stillSignedIn), before);
	assert.equal((await sayOnce(stillSignedIn, thread, "옮긴 뒤")).seq, 2);

	await commandOutput(postgres, "backup", later);
	await moved.stop();
	assert.match((await runCommand(postgres, "restore", later)).stderr, /Add --overwrite/);
	await queryOnce(postgres.DATABASE_URL, "create view wages as select hourly_wage from posts");
	const overwrite = ["restore", later, "--overwrite"];
	assert.match((await runCommand(postgres, ...overwrite)).stderr, /view wages depends on/);
	await queryOnce(postgres.DATABASE_URL, "drop view wages");
	await commandOutput(postgres, ...overwrite);
	assert.deepEqual(await queryOnce(postgres.DATABASE_URL, "table ledger"), [{ entry: "kept" }]);
});

test("a database that cannot hold Hangul is refused", async () => {
	await queryOnce(postgresUrl, "create database latin template template0 encoding 'LATIN1'");
	const DATABASE_URL = new URL("latin", postgresUrl).href;
	await assert.rejects(startServerProcess({ DATABASE_URL }), /encoded as UTF8. .* as LATIN1/);
});
