/** Makes one seeker's writes take turns, for rules that no row of hers exists yet to hold. */
export const lockSeeker = (ctx, userId) =>
	ctx.db.selectFrom("users").select("id").where("id", "=", userId).forNoKeyUpdate().execute();
