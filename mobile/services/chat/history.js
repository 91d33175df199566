const PAGE = 30;
const CATCH_UP_PAGE = 100;

/**
 * Returns the last message before the first gap. A thread's messages are numbered 1, 2, 3 and so
 * on, so a gap means that a message has not arrived.
 */
export const lastBeforeGap = (messages) =>
	messages.find((message, index) => messages[index + 1]?.seq !== message.seq + 1);

/**
 * Stores each message once and in order, however it arrives, and fetches those that are missing.
 */
export function createHistory({ store, fetchMessages }) {
	let isStopped = false;
	const held = (threadId) => store.getState().threads[threadId];

	function add(threadId, arrivals) {
		if (isStopped) return;
		store.setState(({ threads: { [threadId]: before = [], ...others } }) => {
			const bySeq = new Map([...before, ...arrivals].map((message) => [message.seq, message]));
			const messages = [...bySeq.values()].sort((a, b) => a.seq - b.seq);
			return { threads: { ...others, [threadId]: messages } };
		});
	}

	async function load(threadId, query) {
		const { items, nextCursor } = await fetchMessages(threadId, query);
		add(threadId, items);
		return nextCursor;
	}

	return {
		add,
		hasGap: (threadId) => lastBeforeGap(held(threadId)) !== held(threadId).at(-1),

		async catchUp(threadId) {
			const last = lastBeforeGap(held(threadId) ?? []);
			if (!last) return void (await load(threadId, { limit: PAGE }));
			// The last page is fetched again, since an operator may have removed some of its messages.
			const afterSeq = Math.max(0, last.seq - PAGE);
			let cursor = await load(threadId, { afterSeq, limit: CATCH_UP_PAGE });
			while (cursor && !isStopped) cursor = await load(threadId, { cursor, limit: CATCH_UP_PAGE });
			// An older message that is held as removed is fetched again, in case it has been restored.
			for (const { seq, removed } of held(threadId) ?? [])
				if (removed && seq <= afterSeq) await load(threadId, { afterSeq: seq - 1, limit: 1 });
		},

		loadOlder: (threadId) => load(threadId, { beforeSeq: held(threadId)[0].seq, limit: PAGE }),

		stop: () => (isStopped = true),
	};
}
