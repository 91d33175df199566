// This file decides what a participant may do in a thread, and may know of the other participant.
import { sql } from "kysely";
import { prepared } from "../../platform/database/prepared.js";
import { notFound } from "../../platform/refusals.js";
import { assertNotBlocked } from "../blocks/blocks.js";
import { chatRefusals } from "./refusals.js";

/** An SQL condition on `threads` that is true if the user is its host or its guest. */
export const takesPart = (userId) => sql`${userId}::uuid in (threads.host_id, threads.guest_id)`;

export const peerOf = (userId) =>
	sql`case threads.host_id when ${userId} then threads.guest_id else threads.host_id end`;

/**
 * The reason why nobody can write in a row of `threads`, or null. A concealed thread ignores
 * blocks. Otherwise the guest could block a suspected seller, see the thread turn read-only, and so
 * learn who its host is.
 */
export const READ_ONLY_REASON = sql`case
	when exists (
		select from users where id in (threads.host_id, threads.guest_id) and deleted_at is not null
	) then 'deleted'
	when threads.ended_at is not null then 'ended'
	when exists (
		select from users where id in (threads.host_id, threads.guest_id) and suspended_at is not null
	) then 'suspended'
	when not threads.host_concealed and exists (
		select from blocks
		where (blocker_id = threads.host_id and blocked_id = threads.guest_id)
			or (blocker_id = threads.guest_id and blocked_id = threads.host_id)
	) then 'blocked'
end`;

export const peerIdIn = ({ hostId, guestId }, userId) => (userId === hostId ? guestId : hostId);

export const isConcealedFrom = (thread, viewerId) =>
	thread.hostConcealed && viewerId !== thread.hostId;

/** The id that a viewer is shown for a participant. For a concealed host it is the thread's id. */
export const idSeenBy = (thread, viewerId, userId) =>
	userId === thread.hostId && isConcealedFrom(thread, viewerId) ? thread.id : userId;

/**
 * Gives a thread that the user takes part in, or throws a 404. The result holds a concealed host's
 * real id, so never send it to a client.
 */
export async function joinedThread(ctx, userId, id) {
	const { rows } = await prepared(sql`
		select id, host_id, guest_id, host_concealed, context_type, last_seq,
			${READ_ONLY_REASON} as read_only_reason
		from threads where id = ${id} and ${takesPart(userId)}`).execute(ctx.db);
	if (rows.length === 0) throw notFound();
	return rows[0];
}

/** Throws the right refusal for a read-only thread, which comes from `joinedThread`. */
export async function refuseWriting(ctx, userId, thread) {
	if (["blocked", "suspended"].includes(thread.readOnlyReason))
		await assertNotBlocked(ctx, userId, peerIdIn(thread, userId));
	throw chatRefusals.thread_closed();
}
