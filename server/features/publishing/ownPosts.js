import { POST_STATUSES } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { hiredCount, isListedFor } from "../hires/hires.js";
import { notBlocked } from "../blocks/blocks.js";
import { isOpen, isOpenOrHeld, POST_COLUMNS, presentPost } from "../posts/post.js";
import { BY_CREATION, livePosts } from "../posts/readPosts.js";

/**
 * Selects everyone who applied to a post or accepted an offer of it, once each, with their
 * `result`.
 */
const candidates = sql`(
	select seeker_id, status as result from applications where job_post_id = posts.id
	union all
	select seeker_id, result from offers where job_post_id = posts.id and result is not null
		and not exists (select from applications where job_post_id = posts.id and seeker_id = offers.seeker_id)
) candidates`;

const applicantCount = (ownerId) =>
	sql`(select count(*) from ${candidates} where result <> 'withdrawn' and ${isListedFor(ownerId, "result")})`;

/** How many people are waiting for the owner's decision. */
const waitingCount = (ownerId) =>
	sql`(select count(*) from ${candidates} where result = 'submitted' and ${notBlocked(ownerId, "seekerId")})`;

const statusNow = (ctx) =>
	sql`case when ${isOpenOrHeld(ctx)} then 'open' when posts.status = 'draft' then 'draft' else 'closed' end`;

export function listOwnPosts(ctx, ownerId, { status, shopId, toReview, ...page }) {
	const waiting = waitingCount(ownerId);
	const select = livePosts(ctx)
		.select([...POST_COLUMNS, waiting.as("newApplicantCount")])
		.select([applicantCount(ownerId).as("applicantCount"), hiredCount(ctx).as("hireCount")])
		.where("ownerId", "=", ownerId)
		.$if(status?.length > 0, (posts) => posts.where(sql`${statusNow(ctx)} = any(${status})`))
		.$if(shopId !== undefined, (posts) => posts.where("shopId", "=", shopId))
		.$if(Boolean(toReview), (posts) => posts.where(isOpen(ctx)).where(waiting, ">", 0));
	return newestFirst(select, page, { ...BY_CREATION, present: (row) => presentPost(ctx, row) });
}

/**
 * Gives the dashboard's counts of posts and of waiting applicants. Applicants to a closed post are
 * not counted.
 */
export function summariseOwnPosts(ctx, ownerId, { shopId }) {
	const countOf = (status) =>
		sql`count(*) filter (where ${statusNow(ctx)} = ${status})`.as(`${status}Count`);
	const waiting = sql`coalesce(sum(${waitingCount(ownerId)}) filter (where ${isOpen(ctx)}), 0)::int`;
	return livePosts(ctx)
		.select([...POST_STATUSES.map(countOf), waiting.as("newApplicantCount")])
		.where("ownerId", "=", ownerId)
		.$if(shopId !== undefined, (posts) => posts.where("shopId", "=", shopId))
		.executeTakeFirst();
}
