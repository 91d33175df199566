import { DAY_MS } from "@local-part-time-job/domain";
import { sweepNotices } from "./inbox.js";
import { sendQueuedBatch } from "./queue.js";

export default function noticeTimers(timers) {
	timers.every("sweep notices", DAY_MS, sweepNotices);
	timers.inBatches("send queued notices", 1000, sendQueuedBatch);
}
