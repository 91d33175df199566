/**
 * Builds the `ctx` that every feature function takes first:
 * `{ db, clock, settings, log, afterCommit }`. `buildApp` then adds `limits`, `realtime` and
 * `locationLog`.
 */
export const createContext = (parts) => ({ ...parts, afterCommit: (effect) => effect() });

const DEADLOCK = "40P01";
const TRIES = 3;

/**
 * Runs `work` in a new transaction, or in the present one if there is one. Name its argument `ctx`
 * too, so that it hides the outer one: the embedded database has a single connection, and a query
 * on the outer context would wait for ever. Work that loses a deadlock, as a hire can when the
 * seeker is deleting the account, is run again. So anything that it does outside the database
 * belongs in `afterCommit`.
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
