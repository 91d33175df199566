import { rowsNaming } from "../../platform/ownData.js";

// Photos are left out, because the downloaded records that hold them give their addresses.
export default {
	read: { photos: rowsNaming("photos", ["ownerId"], { without: ["fileId", "checkedAt"] }) },
};
