import { rowsNaming } from "../../platform/ownData.js";

export default { read: { consents: rowsNaming("consents", ["userId"]) } };
