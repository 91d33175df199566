import { knownTopics } from "@local-part-time-job/domain";
import { emitTo } from "./realtime.js";

/**
 * Tells these users' open screens, after the commit, to fetch again whatever shows one of `topics`.
 */
export function tellChanged(ctx, userIds, topics) {
	if (topics.length > 0) emitTo(ctx, userIds, "data:changed", { topics: knownTopics(topics) });
}
