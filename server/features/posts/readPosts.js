import { POST_STATUSES } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { notFound } from "../../platform/refusals.js";
import { isListedFor } from "../applications/hires.js";
import { notBlocked } from "../moderation/blocks.js";
import { isOpen, POST_COLUMNS, presentPost } from "./post.js";

const BY_CREATION = { time: "posts.createdAt", key: "posts.id" };

const jsonRow = (select) => sql`(select to_json(found) from (${select}) found)`;

const shopOfPost = jsonRow(sql`
	select id, name, category, cuisine, address_text as "addressText", lat, lng,
		photo_urls as "photoUrls", five_or_more_staff as "fiveOrMoreStaff"
	from shops where shops.id = posts.shop_id`);

const applicationBy = (seekerId) =>
	jsonRow(sql`
		select id, status from applications where job_post_id = posts.id and seeker_id = ${seekerId}`);

const sharedPhone = sql`(select phone from users where id = posts.owner_id and posts.share_phone)`;

/** Everyone in the running for a post, once each, whether she applied or accepted an offer. */
const candidateCounts = (ownerId) =>
	sql`lateral (
	select count(distinct seeker_id) as applicant_count,
		count(distinct seeker_id) filter (where hired_at is not null) as hire_count
	from (
		select seeker_id, hired_at from applications where job_post_id = posts.id and status <> 'withdrawn'
		union all
		select seeker_id, hired_at from offers where job_post_id = posts.id and status = 'accepted'
	) candidates where ${isListedFor(ownerId)})`.as("counts");

/**
 * How many people wait for the owner's word: unreviewed applicants, and while the post is open,
 * those who accepted an offer. A decision on either settles both.
 */
const waitingCount = (ctx, ownerId) => sql`(
	select count(*) from (
		select from (
			select seeker_id, status = 'submitted' as waits, status in ('hired', 'rejected') as decided
			from applications where job_post_id = posts.id
			union all
			select seeker_id, ${isOpen(ctx)}, hired_at is not null
			from offers where job_post_id = posts.id and status = 'accepted'
		) candidates where ${notBlocked(ownerId, "seekerId")}
		group by seeker_id having bool_or(waits) and not bool_or(decided)
	) waiting)`;

const livePosts = (ctx) => ctx.db.selectFrom("posts").where("posts.deletedAt", "is", null);

const recordView = (ctx, postId, viewerId) =>
	sql`insert into post_views (post_id, viewer_id, created_at)
		select id, ${viewerId}, ${ctx.clock.now()} from posts where id = ${postId} for key share
		on conflict do nothing`.execute(ctx.db);

/** A post as one user sees it. Until it has been published, only its owner does. */
export async function viewPost(ctx, viewerId, id) {
	const row = await livePosts(ctx)
		.select(POST_COLUMNS)
		.select([
			shopOfPost.as("shop"),
			applicationBy(viewerId).as("application"),
			sharedPhone.as("phone"),
		])
		.where("id", "=", id)
		.where(sql`(owner_id = ${viewerId} or published_at is not null)`)
		.where(notBlocked(viewerId, "ownerId"))
		.executeTakeFirstOrThrow(notFound);
	const { phone, ...post } = presentPost(ctx, row);
	if (post.status !== "open") return post;
	if (post.ownerId !== viewerId) await recordView(ctx, id, viewerId);
	return { ...post, ...(phone && { phone }) };
}

const statusNow = (ctx) =>
	sql`case when ${isOpen(ctx)} then 'open' when posts.status = 'draft' then 'draft' else 'closed' end`;

export function listOwnPosts(ctx, ownerId, { status, shopId, toReview, ...page }) {
	const waiting = waitingCount(ctx, ownerId);
	const select = livePosts(ctx)
		.innerJoin(candidateCounts(ownerId), (join) => join.onTrue())
		.select([...POST_COLUMNS, waiting.as("newApplicantCount")])
		.selectAll("counts")
		.where("ownerId", "=", ownerId)
		.$if(status?.length > 0, (posts) => posts.where(sql`${statusNow(ctx)} = any(${status})`))
		.$if(shopId !== undefined, (posts) => posts.where("shopId", "=", shopId))
		.$if(Boolean(toReview), (posts) => posts.where(isOpen(ctx)).where(waiting, ">", 0));
	return newestFirst(select, page, { ...BY_CREATION, present: (row) => presentPost(ctx, row) });
}

/** The dashboard's figures. People who wait on a closed post are not counted. */
export function summariseOwnPosts(ctx, ownerId, { shopId }) {
	const countOf = (status) =>
		sql`count(*) filter (where ${statusNow(ctx)} = ${status})`.as(`${status}Count`);
	const waiting = sql`coalesce(sum(${waitingCount(ctx, ownerId)}) filter (where ${isOpen(ctx)}), 0)::int`;
	return livePosts(ctx)
		.select([...POST_STATUSES.map(countOf), waiting.as("newApplicantCount")])
		.where("ownerId", "=", ownerId)
		.$if(shopId !== undefined, (posts) => posts.where("shopId", "=", shopId))
		.executeTakeFirst();
}

export function listShopPosts(ctx, viewerId, shopId, page) {
	const select = livePosts(ctx)
		.select(POST_COLUMNS)
		.where("shopId", "=", shopId)
		.where(isOpen(ctx))
		.where(notBlocked(viewerId, "ownerId"));
	return newestFirst(select, page, { ...BY_CREATION, present: (row) => presentPost(ctx, row) });
}
