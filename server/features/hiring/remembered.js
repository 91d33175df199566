// Costing a hire takes far longer than asking whether its rows have changed. So each result is kept
// in memory with the version of the rows that it came from, and no write has to clear anything.
import { sql } from "kysely";
import { LruMap } from "toad-cache";

const RESULTS_KEPT = 20_000;

/**
 * Each server has its own cache, since results depend on its rates and tests run several servers in
 * one process.
 */
const caches = new WeakMap();

function cacheOf({ settings }) {
	if (!caches.has(settings)) caches.set(settings, new LruMap(RESULTS_KEPT));
	return caches.get(settings);
}

/** A row's version is the number of the transaction that last wrote it. */
export const versionOf = (table) => sql`${sql.table(table)}.xmin::text`;

export function recall(ctx, key, version) {
	const known = cacheOf(ctx).get(key);
	return known?.version === version ? known.result : undefined;
}

/**
 * Caches a result and gives it back. Nothing is cached within a transaction, which could write a
 * row twice under the same version.
 */
export function remember(ctx, key, version, result) {
	if (!ctx.db.isTransaction) cacheOf(ctx).set(key, { version, result });
	return result;
}
