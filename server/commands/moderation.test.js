import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { signUp } from "../../testing/apiClient.js";
import { GANGNAM, makePost, makeShop } from "../../testing/fixtures.js";
import { CLI, startServerProcess } from "../../testing/serverProcess.js";
import { createDatabaseOn } from "../../testing/testStore.js";

test("an operator acts on reports while the server runs, and after it stops", async (t) => {
	const postgres = process.env.TEST_POSTGRES_URL;
	const env = {
		DATA_DIR: fs.mkdtempSync(path.join(os.tmpdir(), "moderation-")),
		...(postgres && { DATABASE_URL: await createDatabaseOn(postgres) }),
	};
	const server = await startServerProcess(env);
	t.after(() => server.stop().then(() => fs.rmSync(env.DATA_DIR, { recursive: true })));
	const command = async (...words) =>
		(await promisify(execFile)(process.execPath, [CLI, ...words], { env })).stdout;

	const [owner, seeker] = [await signUp(server.url, "owner"), await signUp(server.url, "seeker")];
	const shop = await makeShop(owner, { businessNumber: "1234567891" });
	const [scam, honest] = [await makePost(owner, shop), await makePost(owner, shop)];
	const report = (post) =>
		seeker.post("/reports", { targetType: "post", targetId: post.id, reason: "scam" });
	const listed = async () => (await seeker.get("/posts", GANGNAM)).items.map((post) => post.id);

	assert.equal((await report(scam)).id, (await report(scam)).id);
	assert.match(await command("take-down", "post", scam.id), /Reports closed: 1/);
	assert.deepEqual(await listed(), [honest.id]);

	await command("check-business", shop.id, "123-45-67891");
	assert.equal((await seeker.get(`/shops/${shop.id}`)).businessChecked, true);

	await command("suspend", owner.loginId);
	assert.deepEqual([await listed(), (await owner.send("GET", "/me")).status], [[], 401]);
	await command("reinstate", owner.id);
	assert.deepEqual(await listed(), [honest.id]);

	await report(honest);
	await server.stop();
	assert.match(await command("reports"), new RegExp(`post ${honest.id}[^]*Open reports: 1\\.`));
});
