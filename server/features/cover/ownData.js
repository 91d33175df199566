import { rowsNaming } from "../../platform/ownData.js";

export default { read: { askBackRefusals: rowsNaming("askBackRefusals", ["seekerId"]) } };
