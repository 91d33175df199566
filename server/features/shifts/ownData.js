import { everyPageOf } from "../../platform/ownData.js";
import { listShifts } from "./reading.js";

// A plan only says how far ahead the shifts have been written.
export default { read: { shifts: everyPageOf(listShifts) }, leftOut: ["shiftPlans"] };
