/** Makes one account's writes take turns until the transaction ends, for rules that no row holds. */
export const lockAccount = (ctx, userId) =>
	ctx.db.selectFrom("users").select("id").where("id", "=", userId).forNoKeyUpdate().execute();

/** How many rows of a table an account has. Racing requests count one after another, so a limit holds. */
export async function countOwned(ctx, table, userId, column = "ownerId") {
	await lockAccount(ctx, userId);
	const { count } = await ctx.db
		.selectFrom(table)
		.select((eb) => eb.fn.countAll().as("count"))
		.where(column, "=", userId)
		.executeTakeFirst();
	return count;
}
