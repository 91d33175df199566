// Open reports against an account outlive it, or leaving would wipe out a complaint.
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
