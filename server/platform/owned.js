/**
 * Locks an account until the transaction ends, so that its writes run one after another. It
 * protects rules that span rows, such as a limit on their number.
 */
export const lockAccount = (ctx, userId) =>
	ctx.db.selectFrom("users").select("id").where("id", "=", userId).forNoKeyUpdate().execute();

/**
 * Counts an account's rows in a table. It locks the account first, so simultaneous requests cannot
 * both see room under a limit.
 */
export async function countOwned(ctx, table, userId, column = "ownerId") {
	await lockAccount(ctx, userId);
	const { count } = await ctx.db
		.selectFrom(table)
		.select((eb) => eb.fn.countAll().as("count"))
		.where(column, "=", userId)
		.executeTakeFirst();
	return count;
}
