/**
 * How many rows of `table` an owner has, for a limit on them. Call it inside the transaction that
 * adds one: racing requests take turns at her account's row, so the limit holds.
 */
export async function countOwned(ctx, table, ownerId) {
	await ctx.db
		.selectFrom("users")
		.select("id")
		.where("id", "=", ownerId)
		.forNoKeyUpdate()
		.execute();
	const { count } = await ctx.db
		.selectFrom(table)
		.select((eb) => eb.fn.countAll().as("count"))
		.where("ownerId", "=", ownerId)
		.executeTakeFirst();
	return count;
}
