import { everyPageOf } from "../../platform/ownData.js";
import { listLocationUses } from "./reading.js";

export default { read: { locationUses: everyPageOf(listLocationUses) } };
