import { createPersonalStore } from "./personalStore";

// Only this much is stored, because Android cannot read back a value of more than about 2 MB.
const KEPT = { threads: 20, messages: 30 };

const recentPart = ({ threads }) => ({
	threads: Object.fromEntries(
		Object.entries(threads)
			.slice(-KEPT.threads)
			.map(([threadId, messages]) => [threadId, messages.slice(-KEPT.messages)]),
	),
});

/** Holds each thread's messages in order of `seq`. The most recently updated thread comes last. */
export const useHistoryStore = createPersonalStore("history", () => ({ threads: {} }), {
	partialize: recentPart,
});
