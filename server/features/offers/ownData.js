import { rowsNaming } from "../../platform/ownData.js";

export default { read: { offers: rowsNaming("offers", ["seekerId", "ownerId"]) } };
