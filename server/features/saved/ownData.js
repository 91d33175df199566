import { rowsNaming } from "../../platform/ownData.js";

export default {
	read: {
		savedPosts: rowsNaming("savedPosts", ["userId"]),
		savedSearches: rowsNaming("savedSearches", ["userId"]),
	},
};
