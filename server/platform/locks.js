import { sql } from "kysely";

/**
 * Takes a lock on a name until the transaction ends. It suits a rule that has no row of its own to
 * lock, such as a limit on a count.
 */
export const lockNamed = (ctx, name) =>
	sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(ctx.db);
