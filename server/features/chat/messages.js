import { sql } from "kysely";
import { z } from "zod";
import { transact } from "../../platform/context.js";
import { prepared } from "../../platform/database/prepared.js";
import { readCursor, toPage } from "../../platform/paging.js";
import { spendQuota } from "../../platform/quotas.js";
import { emitTo } from "../../platform/realtime.js";
import { assertOwnPhotos } from "../photos/ownership.js";
import {
	idSeenBy,
	joinedThread,
	peerIdIn,
	READ_ONLY_REASON,
	refuseWriting,
	takesPart,
} from "./access.js";

const UNIQUE_VIOLATION = "23505";

const presentMessage = (thread, viewerId, message) => ({
	...message,
	senderId: idSeenBy(thread, viewerId, message.senderId),
});

/**
 * One statement numbers and stores the message, so the thread's row is locked only briefly and a
 * failure leaves no gap in the numbers. It gives undefined for a resend, or if the sender may not
 * write.
 */
async function append(ctx, senderId, { threadId, body, clientId, photoUrl = null, appointment }) {
	const now = ctx.clock.now();
	const statement = prepared(sql`
		with thread as (
			update threads set last_seq = last_seq + 1, last_message_at = greatest(last_message_at, ${now})
			where id = ${threadId} and ${takesPart(senderId)} and ${READ_ONLY_REASON} is null
				and not exists (select from messages where sender_id = ${senderId} and client_id = ${clientId})
			returning *
		), message as (
			insert into messages (thread_id, sender_id, seq, client_id, body, photo_url, appointment, created_at)
			select id, ${senderId}, last_seq, ${clientId}, ${body}, ${photoUrl},
				${appointment ? JSON.stringify(appointment) : null}, last_message_at
			from thread
			returning *
		)
		select message.*, host_id, guest_id, host_concealed from message, thread`);
	return (await statement.execute(ctx.db)).rows[0];
}

const firstCopy = (ctx, senderId, { clientId }) =>
	ctx.db
		.selectFrom("messages")
		.selectAll()
		.where("senderId", "=", senderId)
		.where("clientId", "=", clientId)
		.executeTakeFirst();

/**
 * The photo of a resent message is not checked again, since it may have been taken down meanwhile.
 */
const appendWithPhoto = (ctx, senderId, draft) =>
	transact(ctx, async (ctx) => {
		if (await firstCopy(ctx, senderId, draft)) return undefined;
		const photo = { ownerId: senderId, purpose: "chat", urls: [draft.photoUrl], field: "photoUrl" };
		await assertOwnPhotos(ctx, photo);
		return append(ctx, senderId, draft);
	});

async function firstCopyOrRefusal(ctx, senderId, draft) {
	const copy = await firstCopy(ctx, senderId, draft);
	const thread = await joinedThread(ctx, senderId, (copy ?? draft).threadId);
	if (!copy) return refuseWriting(ctx, senderId, thread);
	const { id, hostId, guestId } = thread;
	// A resend is announced again, because the node that stored the first copy may have died before
	// it told anyone.
	emitTo(ctx, [hostId, guestId], "thread:changed", { threadId: id, seq: copy.seq });
	return copy;
}

/**
 * Gives the message once it is committed. For a resend, it gives the copy that was first stored.
 */
export async function sendMessage(ctx, senderId, draft) {
	await spendQuota(ctx, "messages", senderId);
	const store = draft.photoUrl ? appendWithPhoto : append;
	const stored = await store(ctx, senderId, draft).catch((error) => {
		// This is a resend that arrived while its first copy was still being stored.
		if (error.code !== UNIQUE_VIOLATION) throw error;
	});
	if (!stored) return firstCopyOrRefusal(ctx, senderId, draft);

	const { hostId, guestId, hostConcealed, ...message } = stored;
	const thread = { id: message.threadId, hostId, hostConcealed };
	const audiences = hostConcealed ? [[hostId], [guestId]] : [[hostId, guestId]];
	for (const userIds of audiences)
		emitTo(ctx, userIds, "message:new", presentMessage(thread, userIds[0], message));
	return message;
}

const seqPosition = z.object({ afterSeq: z.int32().optional(), beforeSeq: z.int32().optional() });

/**
 * Gives a page of messages, oldest first. With `afterSeq` its cursor leads to newer messages, and
 * otherwise to older ones.
 */
export async function listMessages(ctx, userId, threadId, { cursor, limit, ...range }) {
	const thread = await joinedThread(ctx, userId, threadId);
	const { afterSeq, beforeSeq } = cursor ? readCursor(cursor, seqPosition) : range;
	const isForward = afterSeq !== undefined;
	const rows = await ctx.db
		.selectFrom("messages")
		.selectAll()
		.where("threadId", "=", threadId)
		.$if(isForward, (select) => select.where("seq", ">", afterSeq))
		.$if(beforeSeq !== undefined, (select) => select.where("seq", "<", beforeSeq))
		.orderBy("seq", isForward ? "asc" : "desc")
		.limit(limit + 1)
		.execute();
	const page = toPage(
		rows,
		limit,
		({ seq }) => (isForward ? { afterSeq: seq, beforeSeq } : { beforeSeq: seq }),
		(message) => presentMessage(thread, userId, message),
	);
	if (!isForward) page.items.reverse();
	return page;
}

/** Marks the other participant's messages up to `seq` as read, and tells that participant. */
export async function markRead(ctx, readerId, { threadId, seq }) {
	const thread = await joinedThread(ctx, readerId, threadId);
	const peerId = peerIdIn(thread, readerId);
	const upTo = Math.min(seq, thread.lastSeq);
	const { numUpdatedRows } = await ctx.db
		.updateTable("messages")
		.set({ readAt: ctx.clock.now() })
		.where("threadId", "=", threadId)
		.where("senderId", "=", peerId)
		.where("seq", "<=", upTo)
		.where("readAt", "is", null)
		.executeTakeFirst();
	if (!thread.readOnlyReason) emitTo(ctx, [peerId], "message:read", { threadId, seq: upTo });
	if (numUpdatedRows > 0) emitTo(ctx, [readerId], "thread:changed", { threadId });
}
