import { loadFromFeatures } from "../../platform/featureFiles.js";

/**
 * Each feature says in its `ownData.js` what a user's download holds of its tables:
 *
 * - `read` maps a table to `(ctx, userId) => rows`
 * - `leftOut` lists its other tables that name a user. A test checks that each is in one of the two
 */
export async function gatherOwnData(ctx, userId) {
	const data = { madeAt: ctx.clock.now() };
	for (const { read } of await loadFromFeatures("ownData.js"))
		for (const [table, readRows] of Object.entries(read)) data[table] = await readRows(ctx, userId);
	return data;
}
