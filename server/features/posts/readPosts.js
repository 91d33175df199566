import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { notFound } from "../../platform/refusals.js";
import { notBlocked } from "../blocks/blocks.js";
import { isOpen, ownerLockedFirst, POST_COLUMNS, presentPost } from "./post.js";

export const BY_CREATION = { time: "posts.createdAt", key: "posts.id" };

const jsonRow = (select) => sql`(select to_json(found) from (${select}) found)`;

const shopOfPost = jsonRow(sql`
	select id, name, category, cuisine, address_text as "addressText", directions, lat, lng,
		photo_urls as "photoUrls", five_or_more_staff as "fiveOrMoreStaff"
	from shops where shops.id = posts.shop_id`);

const applicationBy = (seekerId) =>
	jsonRow(sql`
		select id, status from applications where job_post_id = posts.id and seeker_id = ${seekerId}`);

const sharedPhone = sql`(select phone from users where id = posts.owner_id and posts.share_phone)`;

export const livePosts = (ctx) => ctx.db.selectFrom("posts").where("posts.deletedAt", "is", null);

const recordView = (ctx, postId, viewerId) =>
	sql`insert into post_views (post_id, viewer_id, created_at)
		select id, ${viewerId}, ${ctx.clock.now()} from posts
		where id = ${postId} and ${ownerLockedFirst} for key share
		on conflict do nothing`.execute(ctx.db);

/**
 * Selects the posts that a viewer may see. Only its owner sees a draft or a held post, and a guest,
 * whose id is null, sees only open ones.
 */
export const visiblePosts = (ctx, viewerId) =>
	livePosts(ctx)
		.where(
			viewerId
				? sql`(owner_id = ${viewerId} or published_at is not null and not held)`
				: isOpen(ctx),
		)
		.where(notBlocked(viewerId, "ownerId"));

export async function viewPost(ctx, viewerId, id) {
	const row = await visiblePosts(ctx, viewerId)
		.select(POST_COLUMNS)
		.select([
			shopOfPost.as("shop"),
			applicationBy(viewerId).as("application"),
			sharedPhone.as("phone"),
		])
		.where("id", "=", id)
		.executeTakeFirstOrThrow(notFound);
	const { phone, ...post } = presentPost(ctx, row);
	if (post.status !== "open") return post;
	if (!viewerId) return { ...post, takesCalls: Boolean(phone) };
	if (post.ownerId !== viewerId) await recordView(ctx, id, viewerId);
	return { ...post, ...(phone && { phone }) };
}

export function listShopPosts(ctx, viewerId, shopId, page) {
	const select = livePosts(ctx)
		.select(POST_COLUMNS)
		.where("shopId", "=", shopId)
		.where(isOpen(ctx))
		.where(notBlocked(viewerId, "ownerId"));
	return newestFirst(select, page, { ...BY_CREATION, present: (row) => presentPost(ctx, row) });
}
