// This file stores hires, and has the lock that every change to a hire must take.
import { copyOfPost, hireEndsAt, proposedStretch, withStretch } from "@local-part-time-job/domain";
import { loadFromFeatures } from "../../platform/featureFiles.js";
import { lockNamed } from "../../platform/locks.js";
import { notFound } from "../../platform/refusals.js";
import { assertHireFitsMinor } from "./minors.js";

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

/**
 * Finds and locks a user's hire by `{ id }` or `{ postId, seekerId }`. It gives `{ hire, side }`,
 * where `side` is "owner" or "worker".
 */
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

/** Gives the columns of a first hire, for code that inserts many hires at once. */
export const hireRow = ({ post, seekerId, now }) =>
	columnsOf(hiredOn(post, { seekerId, days: proposedStretch(post, now), now }));

/**
 * Stores a hire, and then runs each feature's `hireChanges.js` to update what depends on it, such
 * as shifts and contracts.
 */
export async function storeHire(ctx, hire) {
	const before = await findHire(ctx, { postId: hire.postId, seekerId: hire.seekerId });
	const columns = columnsOf(hire);
	const stored = await ctx.db
		.insertInto("hires")
		.values(columns)
		.onConflict((conflict) => conflict.columns(["postId", "seekerId"]).doUpdateSet(columns))
		.returningAll()
		.executeTakeFirst();
	for (const follow of await loadFromFeatures("hireChanges.js")) await follow(ctx, stored);
	await assertHireFitsMinor(ctx, stored, before);
	return stored;
}
