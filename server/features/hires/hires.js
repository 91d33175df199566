import { sql } from "kysely";
import { notBlocked } from "../blocks/blocks.js";
import { isOpen } from "../posts/post.js";

/** How many people a row of `posts` has hired. Someone hired by application and offer counts once. */
export const hiredCount = sql`(select count(*) from (
	select seeker_id from applications where job_post_id = posts.id and hired_at is not null
	union select seeker_id from offers where job_post_id = posts.id and hired_at is not null) hired)`;

/** A condition on applications or offers. A hire outlasts a block, or the owner could not undo it. */
export const isListedFor = (ownerId) =>
	sql`(hired_at is not null or ${notBlocked(ownerId, "seekerId")})`;

/** Whether a post is still open though it has everyone that it asked for. */
export async function fillsHeadcount(ctx, postId) {
	const filled = await ctx.db
		.selectFrom("posts")
		.select("id")
		.where("id", "=", postId)
		.where(isOpen(ctx))
		.where("headcount", "<=", hiredCount)
		.executeTakeFirst();
	return Boolean(filled);
}
