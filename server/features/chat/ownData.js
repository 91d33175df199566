import { collect, everyPageOf } from "../../platform/ownData.js";
import { listMessages } from "./messages.js";
import { listThreads } from "./threads.js";

const threads = everyPageOf(listThreads);

async function* messages(ctx, userId) {
	// The chats are listed first, because a new message would move one past the list's cursor.
	for (const { id } of await collect(threads(ctx, userId))) {
		const inOrder = (ctx, userId, page) => listMessages(ctx, userId, id, { ...page, afterSeq: 0 });
		yield* everyPageOf(inOrder)(ctx, userId);
	}
}

export default { read: { threads, messages } };
