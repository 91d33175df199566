import { rowsNaming } from "../../platform/ownData.js";

export default {
	read: {
		talentProfiles: rowsNaming("talentProfiles", ["userId"]),
		resumes: rowsNaming("resumes", ["userId"]),
	},
};
