import { MINUTE_MS } from "@local-part-time-job/domain";
import { finishDeletions } from "./deletion.js";

export default function accountTimers(timers) {
	timers.every("finish deletions", 10 * MINUTE_MS, finishDeletions);
}
