import { createPersonalStore } from "./personalStore";

// Android cannot read back a stored value of more than about 2 MB.
const KEPT = { threads: 20, messages: 30 };

const recentPart = ({ threads }) => ({
	threads: Object.fromEntries(
		Object.entries(threads)
			.slice(-KEPT.threads)
			.map(([threadId, messages]) => [threadId, messages.slice(-KEPT.messages)]),
	),
});

/** Each thread's messages, ascending by `seq`. The thread used last comes last. */
export const useHistoryStore = createPersonalStore("history", () => ({ threads: {} }), {
	partialize: recentPart,
});
