import { everyPageOf } from "../../platform/ownData.js";
import { listContracts } from "./reading.js";

export default { read: { contracts: everyPageOf(listContracts) } };
