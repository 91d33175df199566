import { createStore } from "zustand";
import { createHistory } from "../services/chat/history";

test("a restored message comes back, however far up the room it is", async () => {
	const stored = Array.from({ length: 80 }, (_, index) => ({ seq: index + 1, removed: false }));
	const held = stored.map(({ seq }) => ({ seq, removed: seq === 3 }));
	const store = createStore(() => ({ threads: { room: held } }));
	const fetchMessages = async (threadId, { afterSeq, limit }) => ({
		items: stored.slice(afterSeq, afterSeq + limit),
		nextCursor: null,
	});
	await createHistory({ store, fetchMessages }).catchUp("room");
	expect(store.getState().threads.room).toEqual(stored);
});
