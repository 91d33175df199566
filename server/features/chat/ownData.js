import { everyPageOf } from "../../platform/ownData.js";
import { listMessages } from "./messages.js";
import { listThreads } from "./threads.js";

const threads = everyPageOf(listThreads);

async function messages(ctx, userId) {
	const rooms = [];
	for (const { id } of await threads(ctx, userId)) {
		const inOrder = (ctx, userId, page) => listMessages(ctx, userId, id, { ...page, afterSeq: 0 });
		rooms.push(await everyPageOf(inOrder)(ctx, userId));
	}
	return rooms.flat();
}

export default { read: { threads, messages } };
