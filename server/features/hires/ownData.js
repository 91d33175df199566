import { everyPageOf } from "../../platform/ownData.js";
import { listHires } from "./reading.js";

export default { read: { hires: everyPageOf(listHires) } };
