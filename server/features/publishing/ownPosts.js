import { POST_STATUSES } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { isListedFor } from "../hires/hires.js";
import { notBlocked } from "../blocks/blocks.js";
import { isOpen, POST_COLUMNS, presentPost } from "../posts/post.js";
import { BY_CREATION, livePosts } from "../posts/readPosts.js";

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
