// The embedded database has one connection, so only PostgreSQL can deadlock.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { sql } from "kysely";
import { deleteAccount } from "../../server/features/accounts/deletion.js";
import { transact } from "../../server/platform/context.js";
import { statusOf } from "../support/apiClient.js";
import { makePost, makeResume, makeShop } from "../support/fixtures.js";
import { startTestServer } from "../support/testServer.js";

const server = await startTestServer();
after(server.close);

test("two transactions that deadlock both finish, and each has its effect once", async () => {
	const lock = (ctx, key) => sql`select pg_advisory_xact_lock(${key})`.execute(ctx.db);
	const [tries, effects] = [[], []];
	let release;
	const bothHoldOne = new Promise((resolve) => (release = resolve));
	const lockInOrder = (first, second) =>
		transact(server.ctx, async (ctx) => {
			ctx.afterCommit(() => effects.push(first));
			await lock(ctx, first);
			if (tries.push(first) === 2) release();
			await bothHoldOne;
			await lock(ctx, second);
		});

	await Promise.all([lockInOrder(1, 2), lockInOrder(2, 1)]);
	assert.deepEqual([tries.length > 2, effects.sort()], [true, [1, 2]]);
});

async function untilWaitingForLocks(count) {
	const waiting = sql`select from pg_stat_activity
		where datname = current_database() and wait_event_type = 'Lock'`;
	while ((await waiting.execute(server.ctx.db)).rows.length < count) await setTimeout(10);
}

test("reading and applying to a post do not deadlock with its owner's leaving", async () => {
	const [owner, seeker] = [await server.signUp("owner"), await server.signUp("seeker")];
	const path = `/posts/${(await makePost(owner, await makeShop(owner))).id}`;
	const resume = await makeResume(seeker);

	let statuses;
	await transact(server.ctx, async (ctx) => {
		await sql`select from users where id = ${owner.id} for update`.execute(ctx.db);
		statuses = Promise.all([
			statusOf(seeker, "GET", path),
			statusOf(server.nobody, "PUT", `${path}/link-view`, { visitorId: randomUUID() }),
			statusOf(seeker, "POST", `${path}/applications`, { resumeId: resume.id }),
		]);
		await untilWaitingForLocks(3);
		// This fails if a request that waits for the owner has already locked the post.
		await sql`select from posts where owner_id = ${owner.id} for update nowait`.execute(ctx.db);
		await deleteAccount(ctx, owner.id);
	});
	assert.deepEqual(await statuses, [200, 200, 404]);
});
