import { MINUTE_MS } from "@local-part-time-job/domain";
import { closeEndedPosts, closeUnderpaidPosts } from "./closing.js";

export default function publishingTimers(timers) {
	timers.every("close ended posts", MINUTE_MS, closeEndedPosts);
	timers.every("close underpaid posts", MINUTE_MS, closeUnderpaidPosts);
}
