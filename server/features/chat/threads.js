import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { emitTo } from "../../platform/realtime.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { tellChanged } from "../../platform/topics.js";
import {
	idSeenBy,
	isConcealedFrom,
	joinedThread,
	peerIdIn,
	peerOf,
	READ_ONLY_REASON,
	takesPart,
} from "./access.js";

const unreadFrom = (senderId) =>
	sql`messages where thread_id = threads.id and sender_id = ${senderId} and read_at is null`;

const unreadCount = (userId) => sql`(select count(*) from ${unreadFrom(peerOf(userId))})`;

const lastMessage = (column) =>
	sql`(select ${sql.ref(column)} from messages where thread_id = threads.id and seq = threads.last_seq)`;

const isBlockedBy = (userId) => sql`not host_concealed and exists (
	select from blocks where blocker_id = ${userId} and blocked_id = ${peerOf(userId)})`;

const LATEST_APPOINTMENT = sql`(
	select json_build_object('id', id, 'threadId', thread_id, 'seq', seq, 'kind', kind,
		'startsAt', to_char(starts_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
		'place', place, 'byHost', by_host, 'status', status)
	from appointments where thread_id = threads.id order by seq desc limit 1)`;

// Each detail is a subquery and not a join, so that it runs only for the rows of the page.
const threadsOf = (ctx, userId) =>
	ctx.db
		.selectFrom("threads")
		.selectAll()
		.select([
			sql`(select json_build_object('displayName', display_name, 'deleted', deleted_at is not null)
				from users where id = ${peerOf(userId)})`.as("peer"),
			lastMessage("body").as("lastMessageBody"),
			lastMessage("photoUrl").as("lastMessagePhotoUrl"),
			lastMessage("appointment").as("lastMessageAppointment"),
			sql`array(select seq from messages where thread_id = threads.id and removed)`.as(
				"removedSeqs",
			),
			LATEST_APPOINTMENT.as("appointment"),
			sql`(select id from hires
				where post_id = subject_id and seeker_id = guest_id and first_day is not null)`.as("hireId"),
			isBlockedBy(userId).as("blockedByMe"),
			sql`(select shop_name from posts where id = subject_id and deleted_at is null)`.as(
				"shopName",
			),
			unreadCount(userId).as("unreadCount"),
			sql`coalesce((select min(seq) - 1 from ${unreadFrom(userId)}), last_seq)`.as("peerReadSeq"),
			READ_ONLY_REASON.as("readOnlyReason"),
		])
		.where(takesPart(userId));

function presentThread(row, viewerId) {
	const { hostId, guestId, endedAt, peer, ...thread } = row;
	const concealed = isConcealedFrom(row, viewerId);
	return {
		...thread,
		participantIds: [idSeenBy(row, viewerId, hostId), guestId],
		isHost: viewerId === hostId,
		peer: {
			id: idSeenBy(row, viewerId, peerIdIn(row, viewerId)),
			displayName: concealed || peer.deleted ? "" : peer.displayName,
			deleted: peer.deleted,
			concealed,
		},
	};
}

export const listThreads = (ctx, userId, page) =>
	newestFirst(threadsOf(ctx, userId), page, {
		time: "threads.lastMessageAt",
		key: "threads.id",
		present: (row) => presentThread(row, userId),
	});

export async function readThread(ctx, userId, id) {
	const row = await threadsOf(ctx, userId).where("id", "=", id).executeTakeFirstOrThrow(notFound);
	return presentThread(row, userId);
}

export const countUnreadMessages = (ctx, userId) =>
	ctx.db
		.selectFrom("threads")
		.select(sql`coalesce(sum(${unreadCount(userId)}), 0)::int`.as("count"))
		.where(takesPart(userId))
		.executeTakeFirstOrThrow();

/**
 * Ends a concealed chat. This takes the place of a block there, and changes nothing else between
 * the two users.
 */
export async function endThread(ctx, userId, id) {
	const thread = await joinedThread(ctx, userId, id);
	if (!thread.hostConcealed) throw commonRefusals.invalid_transition();
	await ctx.db
		.updateTable("threads")
		.set({ endedAt: ctx.clock.now() })
		.where("id", "=", id)
		.where("endedAt", "is", null)
		.execute();
	emitTo(ctx, [thread.hostId, thread.guestId], "thread:changed", { threadId: id });
	tellChanged(ctx, [thread.hostId, thread.guestId], ["appointments"]);
	return readThread(ctx, userId, id);
}
