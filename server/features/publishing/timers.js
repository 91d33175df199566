import { MINUTE_MS } from "@local-part-time-job/domain";
import { announceQueuedPosts } from "./announce.js";
import { closeEndedPosts, closeUnderpaidPosts } from "./closing.js";

export default function publishingTimers(timers) {
	timers.every("close ended posts", MINUTE_MS, closeEndedPosts);
	timers.every("close underpaid posts", MINUTE_MS, closeUnderpaidPosts);
	timers.every("announce same-day posts", 2000, announceQueuedPosts);
}
