// What the operator's decisions do to threads, and to the rooms that are open.
import { emitTo } from "../../platform/realtime.js";
import { tellChanged } from "../../platform/topics.js";
import { erasePhotos } from "../photos/photos.js";
import { peerIdIn, takesPart } from "./access.js";

/** A thread's messages are numbered without gaps, so one that is taken down keeps its place. */
const REMOVED_MESSAGE = "운영자가 삭제한 메시지예요. (Removed by the operator.)";

export async function removeMessage(ctx, id) {
	const { threadId, seq, photoUrl, appointment, hostId, guestId } = await ctx.db
		.selectFrom("messages")
		.innerJoin("threads", "threads.id", "messages.threadId")
		.select(["threadId", "seq", "photoUrl", "appointment", "hostId", "guestId"])
		.where("messages.id", "=", id)
		.executeTakeFirstOrThrow();
	await ctx.db
		.updateTable("messages")
		.set({ body: REMOVED_MESSAGE, photoUrl: null, appointment: null, removed: true })
		.where("id", "=", id)
		.execute();
	if (photoUrl) await erasePhotos(ctx, [photoUrl]);
	if (appointment)
		await ctx.db
			.updateTable("appointments")
			.set({ place: "" })
			.where("id", "=", appointment.id)
			.execute();
	emitTo(ctx, [hostId, guestId], "thread:changed", { threadId, seq });
}

/** Refreshes the open chat rooms of an account that has been suspended or reinstated. */
export async function refreshThreadsOf(ctx, userId) {
	const threads = await ctx.db
		.selectFrom("threads")
		.select(["id", "hostId", "guestId"])
		.where(takesPart(userId))
		.execute();
	for (const { id, hostId, guestId } of threads)
		emitTo(ctx, [hostId, guestId], "thread:changed", { threadId: id });
	tellChanged(
		ctx,
		threads.map((thread) => peerIdIn(thread, userId)),
		["appointments"],
	);
}
