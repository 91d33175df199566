import { rowsNaming } from "../../platform/ownData.js";

// The records that hold a photo give its address.
export default {
	read: { photos: rowsNaming("photos", ["ownerId"], { without: ["fileId", "checkedAt"] }) },
};
