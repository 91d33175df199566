import { rowsNaming } from "../../platform/ownData.js";

export default {
	read: {
		posts: rowsNaming("posts", ["ownerId"]),
		postViews: rowsNaming("postViews", ["viewerId"]),
	},
};
