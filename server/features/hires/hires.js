// These are the SQL conditions and counts of hires that other features use.
import { sql } from "kysely";
import { notBlocked } from "../blocks/blocks.js";
import { isOpen } from "../posts/post.js";

/**
 * An SQL condition on `hires` that is true while a hire is active. It compares the end with the
 * clock, so no timer is needed to end a hire.
 */
export const isActive = (ctx) =>
	sql`(hires.undone_by is null and coalesce(hires.ends_at > ${ctx.clock.now()}, true))`;

/**
 * How many places on a row of `posts` are taken. While the post is open, a worker who has left no
 * longer takes one.
 */
export const hiredCount = (ctx) => sql`(select count(*) from hires
	where hires.post_id = posts.id and hires.first_day is not null
		and (${isActive(ctx)} or not ${isOpen(ctx)}))`;

/**
 * An SQL condition on applications or offers that hides blocked seekers from the owner. A seeker
 * whose `resultColumn` says "hired" stays listed, so that the owner can still undo the hire.
 */
export const isListedFor = (ownerId, resultColumn) =>
	sql`(${sql.ref(resultColumn)} = 'hired' or ${notBlocked(ownerId, "seekerId")})`;

/**
 * The `{ hired, working, headcount, isOpen }` of a post, or undefined if the post was deleted along
 * with its shop.
 */
export const placesOf = (ctx, postId) =>
	ctx.db
		.selectFrom("posts")
		.select([hiredCount(ctx).as("hired"), "headcount", isOpen(ctx).as("isOpen")])
		.select(
			sql`(select count(*) from hires where post_id = posts.id and ${isActive(ctx)})`.as("working"),
		)
		.where("id", "=", postId)
		.executeTakeFirst();

/** Whether a post is still open though it has everyone that it asked for. */
export async function fillsHeadcount(ctx, postId) {
	const places = await placesOf(ctx, postId);
	return Boolean(places?.isOpen) && places.hired >= places.headcount;
}
