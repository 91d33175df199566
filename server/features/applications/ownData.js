import { rowsNaming } from "../../platform/ownData.js";

// Applications to the user's own posts are left out, because they are the applicants' data.
export default { read: { applications: rowsNaming("applications", ["seekerId"]) } };
