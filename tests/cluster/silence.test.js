import assert from "node:assert/strict";
import { test } from "node:test";
import { sql } from "kysely";
import { connectDatabase, postgresStore } from "../../server/platform/database/connect.js";
import { createLog } from "../../server/platform/log.js";
import { describeFailure } from "../../server/platform/refusals.js";
import { createDatabaseOn } from "../support/testStore.js";
import { startLink } from "../support/unreliableLink.js";

test(
	"a database connection that goes silent gives a 503 and is replaced, but slow work is left to finish",
	{ timeout: 60_000 },
	async (t) => {
		const url = await createDatabaseOn(process.env.TEST_POSTGRES_URL);
		const link = await startLink(() => url);
		const throughLink = Object.assign(new URL(url), { port: new URL(link.url).port }).href;
		const log = createLog("silent");
		const { db, close } = await connectDatabase(
			{ ...postgresStore(throughLink), silenceMs: 1000 },
			log,
		);
		t.after(() => close().finally(link.close));

		await sql`select pg_sleep(2.5)`.execute(db);
		link.dropAnswers(120_000);
		const failure = await sql`select`.execute(db).catch((error) => error);
		assert.equal(describeFailure(failure, "en", log).status, 503);
		assert.deepEqual((await sql`select 1 as one`.execute(db)).rows, [{ one: 1 }]);
	},
);
