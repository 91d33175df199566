import { HOUR_MS } from "@local-part-time-job/domain";
import { rollForward } from "./planning.js";
import { sendReminders } from "./reminders.js";

export default function shiftTimers(timers) {
	timers.inBatches("roll shifts forward", HOUR_MS, rollForward);
	timers.inBatches("send shift reminders", 2000, sendReminders);
}
