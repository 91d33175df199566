import { koreanDate, OFFER_LIFETIME_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { notFound } from "../../platform/refusals.js";
import { isListedFor } from "../hires/hires.js";
import { postOfApplicants, presentSuitability } from "../applications/applicants.js";
import { isParty, presentWithPost, selectWithPost } from "../applications/postCopy.js";
import { notBlocked } from "../blocks/blocks.js";
import { isOpen } from "../posts/post.js";
import { visibleProfile } from "../talent/candidate.js";
import { offerStatus } from "./expiry.js";

const threadId = sql`(select id from threads
	where subject_id = offers.job_post_id and guest_id = offers.seeker_id and offers.status = 'accepted')`;

const postClosesAt = sql`(select closes_at from posts where id = offers.job_post_id)`;

const selectOffers = (ctx, { status } = {}) =>
	selectWithPost(ctx, "offers")
		.select([
			offerStatus(ctx).as("statusNow"),
			threadId.as("threadId"),
			postClosesAt.as("closesAt"),
		])
		.$if(status?.length > 0, (select) => select.where(offerStatus(ctx), "in", status));

/** When an offer lapses: after a week, or when its post closes if that is sooner. */
export const offerExpiry = (createdAt, postClosesAt) =>
	new Date(Math.min(createdAt.getTime() + OFFER_LIFETIME_MS, postClosesAt ?? Infinity));

const presentOffer = ({ statusNow, closesAt, ...row }) => ({
	...presentWithPost(row),
	status: statusNow,
	expiresAt: offerExpiry(row.createdAt, closesAt),
});

export async function readOffer(ctx, userId, id) {
	const row = await selectOffers(ctx)
		.where("id", "=", id)
		.where(isParty(userId))
		.executeTakeFirstOrThrow(notFound);
	return presentOffer(row);
}

export const listReceivedOffers = (ctx, seekerId, query) =>
	newestFirst(
		selectOffers(ctx, query)
			.where("seekerId", "=", seekerId)
			.$if(Boolean(query.postId), (select) => select.where("jobPostId", "=", query.postId))
			.where(notBlocked(seekerId, "ownerId")),
		query,
		{ time: "createdAt", key: "id", present: presentOffer },
	);

export const listOfferedMarks = async (ctx, ownerId, seekerIds) => ({
	marks: await ctx.db
		.selectFrom("offers")
		.innerJoin("posts", "posts.id", "offers.jobPostId")
		.select(["posts.id as postId", "offers.seekerId"])
		.where("offers.ownerId", "=", ownerId)
		.where("offers.seekerId", "=", sql`any(${seekerIds})`)
		.where(isOpen(ctx))
		.execute(),
});

export async function listSentOffers(ctx, ownerId, postId, query) {
	const post = await postOfApplicants(ctx, ownerId, postId);
	const today = koreanDate(ctx.clock.now());
	return newestFirst(
		selectOffers(ctx, query)
			.select(visibleProfile(ownerId, "seekerId"))
			.where("jobPostId", "=", postId)
			.where(isListedFor(ownerId, "result")),
		query,
		{
			time: "createdAt",
			key: "id",
			present: (row) => ({ ...presentOffer(row), ...presentSuitability(post, row, today) }),
		},
	);
}
