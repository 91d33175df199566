import { searchersOf } from "./searches.js";

export default { audiences: { saved_search: searchersOf } };
