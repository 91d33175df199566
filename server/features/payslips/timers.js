import { HOUR_MS } from "@local-part-time-job/domain";
import { sweepPapers } from "./keeping.js";
import { remindToPay } from "./reminders.js";

export default function payslipTimers(timers) {
	timers.every("remind owners to pay", HOUR_MS, remindToPay);
	timers.inBatches("erase papers past keeping", 24 * HOUR_MS, sweepPapers);
}
