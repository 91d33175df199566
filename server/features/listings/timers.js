import { MINUTE_MS } from "@local-part-time-job/domain";
import { askForConfirmations } from "./reminders.js";

export default function listingTimers(timers) {
	timers.every("ask sellers to confirm listings", MINUTE_MS, askForConfirmations);
}
