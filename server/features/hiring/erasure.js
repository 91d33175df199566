export default {
	rows: {
		savedCandidates: ["seekerId", "ownerId"],
		departures: ["seekerId"],
		hiringBudgets: ["ownerId"],
	},
};
