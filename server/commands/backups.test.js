import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { fileURLToPath } from "node:url";
import { gunzipSync, gzipSync } from "node:zlib";
import { sql } from "kysely";
import { apiClient } from "../../tests/support/apiClient.js";
import { makePhoto } from "../../tests/support/fixtures.js";
import { scratchFolder } from "../../tests/support/scratchFolder.js";
import { startTestServer } from "../../tests/support/testServer.js";
import { writeBackup } from "../platform/database/backup.js";
import { restoreBackup } from "../platform/database/restore.js";
import { addSampleData } from "./sample/index.js";

/** These tables no longer exist, because later migrations moved their rows into other tables. */
const REPLACED_TABLES = ["departures", "health_reminders", "unannounced_posts"];

const [source, target] = [await startTestServer(), await startTestServer()];
after(() => Promise.all([source.close(), target.close()]));

async function contentsOf({ ctx }) {
	const db = ctx.db.withoutPlugins();
	const contents = {};
	const { rows: tables } = await sql`
		select tablename as name from pg_tables where schemaname = current_schema()
			and tablename !~ '^(kysely_|quota_uses$|socket_io_)'`.execute(db);
	for (const { name } of tables) {
		const query = sql`select to_jsonb(stored)::text as row from ${sql.id(name)} stored order by 1`;
		contents[name] = (await query.execute(db)).rows;
	}
	return contents;
}

async function signInAs(server, loginId) {
	const { token } = await server.nobody.post("/sign-in", { loginId, password: "sample-password" });
	return apiClient(server.url, token);
}

await addSampleData(source.ctx);
const owner = await signInAs(source, "sample-owner");
const photoUrl = await makePhoto(owner, "shop");
await owner.put("/device-token", { token: "a-device-token" });
const file = path.join(scratchFolder(), "whole.gz");
await writeBackup(source.ctx.db, file);

test("a restored backup holds every row of every table", async () => {
	await restoreBackup(target.ctx.db, file, { overwrite: false });
	const restored = await contentsOf(target);
	assert.deepEqual(restored, await contentsOf(source));
	for (const table of ["photos", "device_tokens", "posts", "applications", "messages", "listings"])
		assert.ok(restored[table].length > 0, table);

	const photoOn = ({ url }) => apiClient(url, owner.token).get(photoUrl.replace("/api", ""));
	assert.deepEqual(await photoOn(target), await photoOn(source));
});

test("a refused restore changes nothing", async () => {
	const before = await contentsOf(source);
	const whole = fs.readFileSync(file);
	const text = gunzipSync(whole).toString();
	for (const [bytes, overwrite, message] of [
		[whole, false, /already holds data/],
		[whole.subarray(0, Math.floor(whole.length / 2)), true, /not a whole backup/],
		[gzipSync(text.slice(0, text.lastIndexOf('{"table"'))), true, /not a whole backup/],
		[
			gzipSync(text.replace(/"migration":"[^"]+"/, '"migration":"999-future"')),
			true,
			/newer release/,
		],
		[gzipSync(text.replace('"table":"shops"', '"table":"stalls"')), true, /not a whole backup/],
		[
			gzipSync(text.replace('"headcount": ', '"headcount": "two", "was": ')),
			true,
			/Cannot restore/,
		],
	]) {
		const refused = path.join(scratchFolder(), "refused.gz");
		fs.writeFileSync(refused, bytes);
		await assert.rejects(restoreBackup(source.ctx.db, refused, { overwrite }), message);
		assert.deepEqual(await contentsOf(source), before);
	}
});

test("a file that cannot be read is not called damaged", () =>
	assert.rejects(
		restoreBackup(source.ctx.db, scratchFolder(), { overwrite: true }),
		/Cannot read/,
	));

test("a backup that cannot be written says so, and leaves no file", async (t) => {
	const folder = scratchFolder();
	const handle = await fs.promises.open(file);
	t.mock.method(Object.getPrototypeOf(handle), "sync", () => Promise.reject(new Error("ENOSPC")));
	await handle.close();
	await assert.rejects(writeBackup(source.ctx.db, path.join(folder, "new.gz")), /Cannot write/);
	assert.deepEqual(fs.readdirSync(folder), []);
	await assert.rejects(writeBackup(source.ctx.db, file), /already exists/);
});

/** Restores a release's backup over other data, checks its rows, and signs in as its sample owner. */
async function restoreRelease(release) {
	const backup = fileURLToPath(new URL(`fixtures/release-${release}.backup.gz`, import.meta.url));
	const counts = await restoreBackup(target.ctx.db, backup, { overwrite: true });
	const restored = await contentsOf(target);
	for (const [table, count] of Object.entries(counts))
		if (!REPLACED_TABLES.includes(table)) assert.equal(restored[table].length, count, table);
	return signInAs(target, "sample-owner");
}

test("a backup from release 0.2 restores with its hires and payslips", async () => {
	const owner = await restoreRelease("0.2");
	assert.ok((await owner.getAll("/me/hires")).some(({ terms }) => terms.hourlyWage === 12_000));
	const payslips = await owner.getAll("/me/payslips");
	assert.deepEqual(
		payslips.map(({ gross }) => gross),
		[62_000, 62_000],
	);
});

test("a backup from release 0.1 restores over other data", async () => {
	const owner = await restoreRelease("0.1");
	const [{ data, subject }] = await owner.getAll("/notices");
	assert.equal(subject.title, data.postTitle);
	const shops = await owner.getAll("/shops");
	assert.deepEqual(shops.map(({ name }) => name).sort(), ["샘플 모퉁이 커피", "샘플 한그릇 밥상"]);
	const photo = await owner.get(shops[0].photoUrls[0].replace("/api", ""));
	assert.equal(photo.toString("hex", 0, 3), "ffd8ff");
});
