import { rowsNaming } from "../../platform/ownData.js";

export default { read: { shops: rowsNaming("shops", ["ownerId"]) } };
