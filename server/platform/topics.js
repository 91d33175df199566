import { knownTopics } from "@local-part-time-job/domain";
import { emitTo } from "./realtime.js";

/** After the commit, has these users' open screens fetch again whatever shows one of `topics`. */
export function tellChanged(ctx, userIds, topics) {
	if (topics.length > 0) emitTo(ctx, userIds, "data:changed", { topics: knownTopics(topics) });
}
