/**
 * What every feature function takes first: `{ db, clock, settings, log, afterCommit }`, and once
 * serving, `limits` and `realtime`.
 */
export const createContext = (parts) => ({ ...parts, afterCommit: (effect) => effect() });

const DEADLOCK = "40P01";
const TRIES = 3;

/**
 * Runs `work` in one transaction, or in the present one. Name its argument `ctx` too: the embedded
 * database has a single connection, so using the outer context inside would wait for ever.
 *
 * Work that loses a deadlock, as a hire can to the seeker deleting the account, runs again. So
 * whatever it does outside the database belongs in `afterCommit`.
 */
export async function transact(ctx, work, triesLeft = TRIES) {
	if (ctx.db.isTransaction) return work(ctx);
	const effects = [];
	try {
		const result = await ctx.db
			.transaction()
			.execute((db) => work({ ...ctx, db, afterCommit: (effect) => effects.push(effect) }));
		for (const effect of effects) effect();
		return result;
	} catch (error) {
		if (error.code !== DEADLOCK || triesLeft === 1) throw error;
		return transact(ctx, work, triesLeft - 1);
	}
}
