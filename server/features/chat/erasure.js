import { TOPICS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { tellChanged } from "../../platform/topics.js";

/**
 * Threads are kept for the other participant, but lose the deleted account's titles and the cards
 * of its deleted records.
 */
async function stripThreads(ctx, userId) {
	const { rows } = await sql`
		update threads set
			title = case when host_id = ${userId} then '' else title end,
			context_type = case when context_type = 'premises' then context_type else 'job' end,
			context_id = subject_id
		where host_id = ${userId} or guest_id = ${userId}
		returning case when host_id = ${userId} then guest_id else host_id end as peer_id`.execute(ctx.db);
	const peerIds = rows.map((row) => row.peerId);
	tellChanged(ctx, peerIds, TOPICS);
}

export default {
	prepare: stripThreads,
	spared: { threads: ["hostId", "guestId"], messages: ["senderId"] },
};
