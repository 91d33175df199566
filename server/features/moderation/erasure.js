// Open reports against an account are kept after it is deleted, so that deleting it cannot wipe out
// a complaint.
async function forgetSettledMatters(ctx, userId) {
	await ctx.db
		.deleteFrom("reports")
		.where("authorId", "=", userId)
		.where("closedAt", "is not", null)
		.execute();
	await ctx.db
		.updateTable("operatorLog")
		.set({ note: "" })
		.where("authorId", "=", userId)
		.execute();
}

export default {
	prepare: forgetSettledMatters,
	spared: { reports: ["authorId", "reporterId"], operatorLog: ["authorId", "operatorId"] },
};
