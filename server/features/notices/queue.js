// This queue holds notices that are due later or are meant for many users. A batch leaves the queue
// in the same transaction that stores it, so each notice is sent once, even across restarts and
// nodes.
import { DAY_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { deliver, draftOf } from "./notify.js";
import { declared } from "./subjects.js";

/**
 * Large batches reach a large audience soonest. The embedded database gets small ones, because
 * every request waits for its one connection while a batch is stored.
 */
export const batchSize = (ctx) => (ctx.settings.databaseUrl ? 500 : 150);

async function enqueue(ctx, userIds, kind, details, options) {
	const { subjectId, actorId, key, data } = draftOf(kind, details, options);
	const { dueAt = ctx.clock.now(), expiresAt = new Date(dueAt.getTime() + DAY_MS) } = options;
	await sql`
		insert into queued_notices (user_id, kind, subject_id, actor_id, key, data, due_at, expires_at)
		select user_id, ${kind}, ${subjectId}, ${actorId}, ${key}, ${JSON.stringify(data)}, ${dueAt}, ${expiresAt}
		from unnest(${userIds}::uuid[]) user_id
		on conflict (subject_id, kind, key, user_id) do update set
			actor_id = excluded.actor_id, data = excluded.data, waiting = null,
			due_at = excluded.due_at, expires_at = excluded.expires_at`.execute(ctx.db);
}

/**
 * Queues a notice for `options.dueAt`, which defaults to now. `options.key` is required, and
 * queueing the same notice again only updates it. It is not sent once its subject is gone, or after
 * `options.expiresAt`, which defaults to a day after it is due.
 */
export const queueNotice = (ctx, userIds, kind, details, options) =>
	enqueue(ctx, [...new Set(userIds)], kind, details, options);

/**
 * The same as `queueNotice`, for an audience. When the notice falls due,
 * `audiences[kind](ctx, data)` in a feature's `notices.js` says who is in it.
 */
export const queueForAudience = (ctx, kind, details, options) =>
	enqueue(ctx, [null], kind, details, options);

/** Drops the unsent notices that match all of the given `subjectId`, `kind` and `key`. */
export async function cancelNotices(ctx, match) {
	const given = Object.entries(match);
	if (given.length === 0) throw new Error("Say which notices to cancel.");
	await ctx.db
		.deleteFrom("queuedNotices")
		.where((eb) => eb.and(given.map(([column, value]) => eb(column, "=", value))))
		.execute();
}

const dueNow = (ctx) =>
	ctx.db
		.selectFrom("queuedNotices")
		.where("dueAt", "<=", ctx.clock.now())
		.orderBy("dueAt")
		.forUpdate()
		.skipLocked();

async function takeAddressed(ctx) {
	const due = dueNow(ctx).select("id").where("userId", "is not", null).limit(batchSize(ctx));
	const drafts = await ctx.db
		.deleteFrom("queuedNotices")
		.where(sql`id = any(array${due})`)
		.returningAll()
		.execute();
	return drafts.length > 0 && drafts;
}

async function takeFromAudience(ctx) {
	const size = batchSize(ctx);
	const draft = await dueNow(ctx)
		.select(["id", "kind", "subjectId", "actorId", "key", "data", "expiresAt"])
		.select([
			sql`waiting[told + 1 : told + ${size}]`.as("next"),
			sql`cardinality(waiting) - told`.as("untold"),
		])
		.where("userId", "is", null)
		.limit(1)
		.executeTakeFirst();
	if (!draft) return false;
	const store = (changes) =>
		ctx.db.updateTable("queuedNotices").set(changes).where("id", "=", draft.id).execute();

	const hasExpired = draft.expiresAt <= ctx.clock.now();
	if (!draft.next && !hasExpired) {
		const audienceOf = (await declared("audiences"))[draft.kind];
		// The audience is sorted by id, so that each batch writes to only a few neighbouring pages of
		// the indexes by user.
		await store({ waiting: (await audienceOf(ctx, draft.data)).toSorted(), told: 0 });
		return takeFromAudience(ctx);
	}
	if (draft.untold > size && !hasExpired) await store({ told: sql`told + ${size}` });
	else await ctx.db.deleteFrom("queuedNotices").where("id", "=", draft.id).execute();
	return (draft.next ?? []).filter(Boolean).map((userId) => ({ ...draft, userId }));
}

/**
 * Sends one batch, and says whether there was one. Notices for named users go before those for a
 * large audience, so that a reminder is never delayed.
 */
export async function sendQueuedBatch(ctx) {
	const drafts = (await takeAddressed(ctx)) || (await takeFromAudience(ctx));
	if (!drafts) return false;
	const timely = drafts.filter(({ expiresAt }) => expiresAt > ctx.clock.now());
	await deliver(ctx, timely, { unlessGone: true });
	return true;
}
