import { rowsNaming } from "../../platform/ownData.js";

export default {
	// A report's author and excerpt are left out, because they could identify a concealed seller.
	read: { reports: rowsNaming("reports", ["reporterId"], { without: ["authorId", "excerpt"] }) },
	// The log is left out, because it would reveal reports against the user, and so who made them.
	leftOut: ["operatorLog"],
};
