export default {
	rows: {
		savedCandidates: ["seekerId", "ownerId"],
		hiringBudgets: ["ownerId"],
		postActivity: ["ownerId"],
	},
};
