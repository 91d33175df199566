import assert from "node:assert/strict";
import { after, test } from "node:test";
import { DAY_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { makePost, makeShop } from "../../../tests/support/fixtures.js";
import { startTestServer } from "../../../tests/support/testServer.js";
import { sweepNotices } from "../notices/inbox.js";
import { closeEndedPosts, closeUnderpaidPosts } from "./closing.js";

const server = await startTestServer();
after(server.close);
const { ctx } = server;
const owner = await server.signUp("owner");

const count = async (rows) =>
	(await sql`select count(*) from ${sql.raw(rows)}`.execute(ctx.db)).rows[0].count;

/** Checks that one step leaves some of a backlog, and that a round of the timers clears it. */
async function assertBatched(step, rows) {
	const before = await count(rows);
	await step(ctx);
	const left = await count(rows);
	assert.ok(left > 0 && left < before, `${left} of ${before}`);
	await server.runTimers();
	assert.equal(await count(rows), 0);
}

test("a backlog of posts is closed a batch at a time", async () => {
	const shop = await makeShop(owner);
	for (let made = 0; made < 110; made++) await makePost(owner, shop);
	const open = "posts where status = 'open'";

	await ctx.db.updateTable("posts").set({ hourlyWage: 5000 }).execute();
	await assertBatched(closeUnderpaidPosts, open);
	assert.equal(await count("notices where kind = 'post_closed_by_wage'"), 110);

	await ctx.db
		.updateTable("posts")
		.set({ status: "open", closesAt: new Date(0) })
		.execute();
	await assertBatched(closeEndedPosts, open);
});

test("old notices are swept a batch at a time", async () => {
	await sql`
		insert into notices (user_id, kind, data, created_at)
		select ${owner.id}, 'case_opened', '{}', ${ctx.clock.now()} from generate_series(1, 4500)`.execute(
		ctx.db,
	);
	server.clock.advance(91 * DAY_MS);
	await assertBatched(sweepNotices, "notices");
});
