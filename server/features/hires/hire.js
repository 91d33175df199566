// Storing a hire, and the lock that every change to one takes.
import { copyOfPost, hireEndsAt, proposedStretch, withStretch } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { loadFromFeatures } from "../../platform/featureFiles.js";
import { notFound } from "../../platform/refusals.js";

export const lockNamed = (ctx, name) =>
	sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(ctx.db);

/**
 * One person's application, offer and hire on a post change together, and any of the three may not
 * exist yet. So this takes an advisory lock on the pair of post and seeker, and not a lock on a
 * row.
 */
export const lockPair = (ctx, { postId, seekerId }) => lockNamed(ctx, `pair ${postId} ${seekerId}`);

export const findHire = (ctx, key) =>
	ctx.db
		.selectFrom("hires")
		.selectAll()
		.where((eb) => eb.and(key))
		.executeTakeFirst();

/** A user's hire by `{ id }` or `{ postId, seekerId }`, locked, and the user's `side` in it. */
export async function lockOwnHire(ctx, userId, key) {
	const found = await findHire(ctx, key);
	if (![found?.ownerId, found?.seekerId].includes(userId)) throw notFound();
	await lockPair(ctx, found);
	const hire = await findHire(ctx, key);
	return { hire, side: hire.ownerId === userId ? "owner" : "worker" };
}

const columnsOf = (hire) => ({
	...hire,
	shopId: hire.termsHistory.at(-1).terms.shopId,
	stretches: JSON.stringify(hire.stretches),
	termsHistory: JSON.stringify(hire.termsHistory),
	firstDay: hire.stretches[0]?.firstDay ?? null,
	lastDay: hire.stretches.at(-1)?.lastDay ?? null,
	endsAt: hireEndsAt(hire),
});

/**
 * Builds a hire on a post's present terms. `before` is the person's earlier hire on that post, if
 * any.
 */
export const hiredOn = (post, { seekerId, before, days, now }) => ({
	postId: post.id,
	ownerId: post.ownerId,
	seekerId,
	createdAt: now,
	...withStretch(before, { terms: copyOfPost(post), ...days }, now),
	hiredAt: now,
});

/** The columns of a first hire, for loading many at once. */
export const hireRow = ({ post, seekerId, now }) =>
	columnsOf(hiredOn(post, { seekerId, days: proposedStretch(post, now), now }));

/** Stores a hire, and runs each feature's `hireChanges.js` on it, so that what depends on it follows. */
export async function storeHire(ctx, hire) {
	const columns = columnsOf(hire);
	const stored = await ctx.db
		.insertInto("hires")
		.values(columns)
		.onConflict((conflict) => conflict.columns(["postId", "seekerId"]).doUpdateSet(columns))
		.returningAll()
		.executeTakeFirst();
	for (const follow of await loadFromFeatures("hireChanges.js")) await follow(ctx, stored);
	return stored;
}
