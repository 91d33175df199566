import { rowsNaming } from "../../platform/ownData.js";

// Who has blocked the user is the other person's secret.
export default { read: { blocks: rowsNaming("blocks", ["blockerId"]) } };
