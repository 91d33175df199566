import { rowsNaming } from "../../platform/ownData.js";

export default {
	read: {
		holds: rowsNaming("holds", ["authorId"]),
		operators: rowsNaming("operators", ["userId"]),
	},
};
