import { transact } from "../../platform/context.js";
import { loadFromFeatures } from "../../platform/featureFiles.js";
import { endSessions } from "../../platform/sessions.js";

const EMPTIED_USER = {
	authSubject: null,
	passwordHash: null,
	recoveryCodeHash: null,
	displayName: "",
	phone: null,
	roles: [],
	activeRole: null,
	mutedTopics: [],
	suspendedAt: null,
};

/**
 * Each feature says in its `erasure.js` what happens to its rows when an account is deleted:
 * - `windUp` ends records one by one and tells the other side. `end(ctx, userId, record)` runs for
 *   each record that `list(ctx, userId)` gives.
 * - `prepare(ctx, userId)` runs next, while every feature's rows are still there.
 * - `rows` maps a table to its columns that name a user. A row that names this user is deleted, and
 *   the database refuses a new one. With `skipsDeleted`, it drops the new row without an error.
 * - `spared` lists the other columns that name a user, whose rows are kept or are deleted
 *   elsewhere.
 * A test checks that every reference to `users` is in either `rows` or `spared`.
 */
async function eraseRecords(ctx, userId) {
	const erasures = await loadFromFeatures("erasure.js");
	for (const { prepare } of erasures) await prepare?.(ctx, userId);
	for (const [table, columns] of erasures.flatMap(({ rows = {} }) => Object.entries(rows))) {
		await ctx.db
			.deleteFrom(table)
			.where((eb) => eb.or(columns.map((column) => eb(column, "=", userId))))
			.execute();
	}
}

async function windUpRecords(ctx, userId) {
	for (const { windUp } of await loadFromFeatures("erasure.js"))
		for (const record of (await windUp?.list(ctx, userId)) ?? [])
			await transact(ctx, (ctx) => windUp.end(ctx, userId, record));
}

export async function deleteAccount(ctx, userId) {
	// Each record is ended in a transaction of its own, since ending hundreds in one would hold up
	// everyone else. The deletion's own transaction then has to end only the records that have begun
	// meanwhile.
	await windUpRecords(ctx, userId);
	await transact(ctx, async (ctx) => {
		// This lock waits for any write that names the account, and later ones are refused: see
		// livingAccounts.js.
		await ctx.db.selectFrom("users").select("id").where("id", "=", userId).forUpdate().execute();
		await ctx.db
			.updateTable("users")
			.set({ ...EMPTIED_USER, deletedAt: ctx.clock.now() })
			.where("id", "=", userId)
			.execute();
		await endSessions(ctx, (eb) => eb("userId", "=", userId));
		await windUpRecords(ctx, userId);
		await eraseRecords(ctx, userId);
	});
}
