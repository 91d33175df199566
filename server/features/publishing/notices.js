import { sameDayAudience } from "./announce.js";

export default { audiences: { same_day_post: sameDayAudience } };
