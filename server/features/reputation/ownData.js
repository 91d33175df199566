import { rowsNaming } from "../../platform/ownData.js";

// Tags that others gave to the user's shops are left out, because an owner must never learn who
// gave which.
export default {
	read: {
		shopTags: rowsNaming("shopTags", ["seekerId"]),
		praise: rowsNaming("praise", ["seekerId", "ownerId"]),
	},
};
