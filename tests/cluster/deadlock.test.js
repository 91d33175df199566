// The embedded database has one connection, so only PostgreSQL can deadlock.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { sql } from "kysely";
import { transact } from "../../server/platform/context.js";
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
