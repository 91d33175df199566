// This file applies the operator's decisions to threads, and refreshes any open rooms.
import { sql } from "kysely";
import { emitTo } from "../../platform/realtime.js";
import { tellChanged } from "../../platform/topics.js";
import { liftHold } from "../holds/holds.js";
import { erasePhotos } from "../photos/photos.js";
import { peerIdIn, takesPart } from "./access.js";

/**
 * A message that is taken down gets this text and is not deleted, since a thread's messages are
 * numbered without gaps.
 */
const REMOVED_MESSAGE = "운영자가 삭제한 메시지예요. (Removed by the operator.)";

/**
 * Reads everything that a take-down replaces in a message, in the form that `rewriteMessage` takes.
 */
const contentOfMessage = (ctx, id) =>
	ctx.db
		.selectFrom("messages")
		.select(["body", "photoUrl", "appointment", "removed"])
		.select(
			sql`(select place from appointments where id = (appointment ->> 'id')::uuid)`.as("place"),
		)
		.where("id", "=", id)
		.forNoKeyUpdate()
		.executeTakeFirstOrThrow();

const setPlace = (ctx, { id }, place) =>
	ctx.db.updateTable("appointments").set({ place }).where("id", "=", id).execute();

export async function rewriteMessage(ctx, id, { place, ...content }) {
	const { threadId, seq, hostId, guestId } = await ctx.db
		.updateTable("messages")
		.from("threads")
		.set(content)
		.whereRef("threads.id", "=", "messages.threadId")
		.where("messages.id", "=", id)
		.returning(["threadId", "seq", "hostId", "guestId"])
		.executeTakeFirstOrThrow();
	if (place) await setPlace(ctx, content.appointment, place);
	emitTo(ctx, [hostId, guestId], "thread:changed", { threadId, seq });
}

/** Replaces a message with REMOVED_MESSAGE for both participants, and gives its old content. */
export async function blankMessage(ctx, id) {
	const content = await contentOfMessage(ctx, id);
	const blank = { body: REMOVED_MESSAGE, photoUrl: null, appointment: null, removed: true };
	await rewriteMessage(ctx, id, blank);
	if (content.appointment) await setPlace(ctx, content.appointment, "");
	return content;
}

/** Removes a message and its photo permanently, even if it was only hidden until now. */
export async function removeMessage(ctx, id) {
	const hold = await liftHold(ctx, "message", id);
	const content = await blankMessage(ctx, id);
	const { photoUrl } = hold?.original ?? content;
	if (photoUrl) await erasePhotos(ctx, [photoUrl]);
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
