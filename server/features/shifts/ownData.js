import { everyPageOf } from "../../platform/ownData.js";
import { listShifts } from "./reading.js";

// Plans are left out, because they only say how far ahead the shifts have been written.
export default { read: { shifts: everyPageOf(listShifts) }, leftOut: ["shiftPlans"] };
