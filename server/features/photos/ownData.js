import { rowsNaming } from "../../platform/ownData.js";

// The download lists each photo but not its image, which the user can open at the URL in the record
// that holds it.
export default {
	read: { photos: rowsNaming("photos", ["ownerId"], { without: ["fileId", "checkedAt"] }) },
};
