import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { after, test } from "node:test";
import { gunzipSync, gzipSync } from "node:zlib";
import { scratchFolder } from "../../../tests/support/scratchFolder.js";
import { startTestServer } from "../../../tests/support/testServer.js";
import { restoreBackup } from "../../platform/database/restore.js";

const BACKUP = new URL("../../commands/fixtures/release-0.1-hires.backup.gz", import.meta.url);

const server = await startTestServer();
after(server.close);

test("an open post and a shop that the first release saved are screened, once", async () => {
	const lines = gunzipSync(fs.readFileSync(BACKUP)).toString().trim().split("\n").map(JSON.parse);
	const rows = lines.flat();
	const post = rows.find((row) => row.period === "long" && row.status === "open");
	const shop = rows.find((row) => "promoted" in row);
	server.clock.set(post.published_at);
	post.description = "보증금 10만원 선입금 필요";
	shop.intro = "토킹바";
	const file = path.join(scratchFolder(), "backup.gz");
	fs.writeFileSync(file, gzipSync(lines.map((line) => JSON.stringify(line)).join("\n")));
	const { db } = server.ctx;
	await restoreBackup(db, file, { overwrite: true });

	const idsIn = async (table, column) =>
		(await db.selectFrom(table).select(column).execute()).map((row) => row[column]).sort();
	await server.runTimers();
	for (const table of ["holds", "reviews"])
		assert.deepEqual(await idsIn(table, "targetId"), [post.id, shop.id].sort());
	assert.deepEqual(await idsIn("unscreened", "id"), []);
});
