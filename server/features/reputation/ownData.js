import { rowsNaming } from "../../platform/ownData.js";

// A shop's owner never learns who gave which tag.
export default {
	read: {
		shopTags: rowsNaming("shopTags", ["seekerId"]),
		praise: rowsNaming("praise", ["seekerId", "ownerId"]),
	},
};
