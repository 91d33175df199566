import { DAY_MS } from "@local-part-time-job/domain";
import { sweepNotices } from "./inbox.js";

export default function noticeTimers(timers) {
	timers.every("sweep notices", DAY_MS, sweepNotices);
}
