import { transact } from "../../platform/context.js";
import { newestFirst } from "../../platform/paging.js";
import { emitTo } from "../../platform/realtime.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { tellChanged } from "../../platform/topics.js";

/**
 * Tells both users' open chat rooms that a block has changed. A concealed thread ignores blocks, so
 * it is not told.
 */
async function refreshThreadsBetween(ctx, userIds) {
	const threads = await ctx.db
		.selectFrom("threads")
		.select("id")
		.where("hostId", "in", userIds)
		.where("guestId", "in", userIds)
		.where("hostConcealed", "=", false)
		.execute();
	for (const { id } of threads) emitTo(ctx, userIds, "thread:changed", { threadId: id });
	if (threads.length > 0) tellChanged(ctx, userIds, ["appointments", "listings", "posts"]);
}

export async function blockUser(ctx, blockerId, userId) {
	if (userId === blockerId) throw commonRefusals.self_dealing();
	return transact(ctx, async (ctx) => {
		// The lock stops a block from being stored against an account that is being deleted.
		await ctx.db
			.selectFrom("users")
			.select("id")
			.where("id", "=", userId)
			.where("deletedAt", "is", null)
			.forKeyShare()
			.executeTakeFirstOrThrow(notFound);
		await ctx.db
			.insertInto("blocks")
			.values({ blockerId, blockedId: userId, createdAt: ctx.clock.now() })
			.onConflict((conflict) => conflict.doNothing())
			.execute();
		await refreshThreadsBetween(ctx, [blockerId, userId]);
		return { userId };
	});
}

export async function unblockUser(ctx, blockerId, userId) {
	await ctx.db
		.deleteFrom("blocks")
		.where("blockerId", "=", blockerId)
		.where("blockedId", "=", userId)
		.execute();
	await refreshThreadsBetween(ctx, [blockerId, userId]);
}

/** Lists only the blocks that this user made, because users are never told who has blocked them. */
export const listBlocks = (ctx, blockerId, page) =>
	newestFirst(
		ctx.db
			.selectFrom("blocks")
			.innerJoin("users", "users.id", "blocks.blockedId")
			.select(["users.id", "users.displayName", "blocks.createdAt"])
			.where("blocks.blockerId", "=", blockerId),
		page,
		{
			time: "blocks.createdAt",
			key: "users.id",
			present: ({ id, ...block }) => ({ userId: id, ...block }),
		},
	);
