import { NOTICE_KINDS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { emitEach } from "../../platform/realtime.js";
import { tellChanged } from "../../platform/topics.js";

/**
 * Stores a notice for each user who has not muted its topic, and sends it as `notice:new`. The
 * others get `data:changed`, so their open screens still refresh.
 */
export async function notify(ctx, userIds, kind, details) {
	const { topic, changes, data: fields } = NOTICE_KINDS[kind];
	const data = Object.fromEntries(fields.map((field) => [field, details[field]]));
	const { rows } = await sql`
		insert into notices (user_id, kind, data, created_at)
		select id, ${kind}, ${JSON.stringify(data)}, ${ctx.clock.now()} from users
		where id = any(${userIds}) and deleted_at is null and ${topic} <> all(muted_topics)
		returning id, user_id, kind, data, created_at, read_at`.execute(ctx.db);

	emitEach(
		ctx,
		"notice:new",
		rows.map(({ userId, ...notice }) => [userId, notice]),
	);
	const told = new Set(rows.map((row) => row.userId));
	tellChanged(
		ctx,
		userIds.filter((userId) => !told.has(userId)),
		changes,
	);
}

/** An SQL condition on `notices`: it quotes one of these posts or listings. */
export const isAbout = (ids) =>
	sql`coalesce(data ->> 'postId', data ->> 'listingId') = any(${ids})`;
