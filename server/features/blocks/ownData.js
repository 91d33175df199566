import { rowsNaming } from "../../platform/ownData.js";

// Blocks made against the user are left out, because they are the other person's secret.
export default { read: { blocks: rowsNaming("blocks", ["blockerId"]) } };
