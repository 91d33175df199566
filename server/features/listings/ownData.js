import { rowsNaming } from "../../platform/ownData.js";

export default {
	read: {
		listings: rowsNaming("listings", ["ownerId"]),
		listingMarks: rowsNaming("listingMarks", ["userId"]),
	},
};
