import { everyPageOf } from "../../platform/ownData.js";
import { listPayslips } from "./reading.js";

export default { read: { payslips: everyPageOf(listPayslips) } };
