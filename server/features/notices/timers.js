import { DAY_MS } from "@local-part-time-job/domain";
import { sweepNotices } from "./inbox.js";
import { sendQueuedBatch } from "./queue.js";

export default function noticeTimers(timers) {
	timers.inBatches("send queued notices", 1000, sendQueuedBatch);
	timers.inBatches("sweep notices", DAY_MS, sweepNotices);
}
