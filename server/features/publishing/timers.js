import { MINUTE_MS } from "@local-part-time-job/domain";
import { closeEndedPosts, closeUnderpaidPosts } from "./closing.js";

export default function publishingTimers(timers) {
	timers.inBatches("close ended posts", MINUTE_MS, closeEndedPosts);
	timers.inBatches("close underpaid posts", MINUTE_MS, closeUnderpaidPosts);
}
