import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { tellChanged } from "../../platform/topics.js";
import { notBlocked } from "../blocks/blocks.js";
import { POST_COLUMNS, presentPost } from "../posts/post.js";
import { livePosts, visiblePosts } from "../posts/readPosts.js";

export async function savePost(ctx, userId, id) {
	const { ownerId } = await visiblePosts(ctx, userId)
		.select("ownerId")
		.where("id", "=", id)
		.executeTakeFirstOrThrow(notFound);
	if (ownerId === userId) throw commonRefusals.self_dealing();
	// Selecting the post under a lock makes this do nothing if it is deleted meanwhile.
	await sql`insert into saved_posts (user_id, post_id, saved_at)
		select ${userId}, id, ${ctx.clock.now()} from posts where id = ${id} for key share
		on conflict do nothing`.execute(ctx.db);
	tellChanged(ctx, [userId], ["saved"]);
	return { saved: true };
}

export async function unsavePost(ctx, userId, id) {
	await ctx.db
		.deleteFrom("savedPosts")
		.where("userId", "=", userId)
		.where("postId", "=", id)
		.execute();
	tellChanged(ctx, [userId], ["saved"]);
}

const savedBy = (ctx, userId) =>
	livePosts(ctx)
		.innerJoin("savedPosts", "savedPosts.postId", "posts.id")
		.where("savedPosts.userId", "=", userId)
		.where("posts.held", "=", false)
		.where(notBlocked(userId, "posts.ownerId"));

export const listSavedPosts = (ctx, userId, page) =>
	newestFirst(savedBy(ctx, userId).select([...POST_COLUMNS, "savedAt"]), page, {
		time: "savedPosts.savedAt",
		key: "posts.id",
		present: (post) => presentPost(ctx, post),
	});

export async function savedPostIds(ctx, userId) {
	const saved = await savedBy(ctx, userId).select("id").execute();
	return { ids: saved.map((post) => post.id) };
}
