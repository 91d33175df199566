import { rowsNaming } from "../../platform/ownData.js";

export default {
	// A report's author and excerpt could name a concealed seller.
	read: { reports: rowsNaming("reports", ["reporterId"], { without: ["authorId", "excerpt"] }) },
	// It would tell of reports against the user, and so of those who made them.
	leftOut: ["operatorLog"],
};
