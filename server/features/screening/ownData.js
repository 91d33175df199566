import { rowsNaming } from "../../platform/ownData.js";

export default { read: { reviews: rowsNaming("reviews", ["authorId"]) } };
