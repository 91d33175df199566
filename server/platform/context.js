/**
 * What every feature function takes first: `{ db, clock, settings, log, afterCommit }`, and once
 * serving, `realtime`.
 */
export const createContext = (parts) => ({ ...parts, afterCommit: (effect) => effect() });

/**
 * Runs `work` in one transaction, or in the present one. Name its argument `ctx` too: the embedded
 * database has a single connection, so using the outer context inside would wait for ever.
 */
export async function transact(ctx, work) {
	if (ctx.db.isTransaction) return work(ctx);
	const effects = [];
	const result = await ctx.db
		.transaction()
		.execute((db) => work({ ...ctx, db, afterCommit: (effect) => effects.push(effect) }));
	for (const effect of effects) effect();
	return result;
}
