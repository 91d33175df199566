import { loadFromFeatures } from "../../platform/featureFiles.js";

/**
 * Yields a user's download as pieces of one JSON text, with a page of rows in each. Each feature
 * says in its `ownData.js` what the download holds of its tables:
 * - `read` maps a table to a function of `(ctx, userId)` that yields lists of rows.
 * - `leftOut` lists the feature's other tables that name a user.
 * A test checks that every table that names a user is in one of the two.
 */
export async function* gatherOwnData(ctx, userId) {
	yield `{"madeAt":${JSON.stringify(ctx.clock.now())}`;
	for (const { read } of await loadFromFeatures("ownData.js"))
		for (const [table, readPages] of Object.entries(read)) {
			yield `,${JSON.stringify(table)}:[`;
			let comma = "";
			for await (const rows of readPages(ctx, userId)) {
				yield rows.length > 0 ? comma + rows.map((row) => JSON.stringify(row)).join() : "";
				if (rows.length > 0) comma = ",";
			}
			yield "]";
		}
	yield "}";
}
