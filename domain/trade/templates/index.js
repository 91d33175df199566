import cafe from "./cafe.js";
import chef from "./chef.js";
import cook from "./cook.js";
import delivery from "./delivery.js";
import hall from "./hall.js";
import other from "./other.js";
import restaurant from "./restaurant.js";

/**
 * Ready-made posts, by category. Each holds post fields, with `title` and `description` as
 * `{ ko, en }`; a short one also says how many `days` it runs. None names a wage or a date.
 */
export const TEMPLATES = { restaurant, kitchen_chef: chef, cook, hall, cafe, delivery, other };
