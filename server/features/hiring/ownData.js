import { rowsNaming } from "../../platform/ownData.js";

export default {
	read: {
		savedCandidates: rowsNaming("savedCandidates", ["ownerId"]),
		hiringBudgets: rowsNaming("hiringBudgets", ["ownerId"]),
		postActivity: rowsNaming("postActivity", ["ownerId"]),
	},
};
