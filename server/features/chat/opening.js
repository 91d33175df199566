// This file finds or starts the thread about a post, application, offer or listing.
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { emitTo } from "../../platform/realtime.js";
import { tellChanged } from "../../platform/topics.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { assertNotBlocked } from "../blocks/blocks.js";
import { isOpen } from "../posts/post.js";
import { listingForEnquiry } from "../listings/listing.js";
import { chatRefusals } from "./refusals.js";
import { ensureThread } from "./threadRecord.js";

async function aboutPost(ctx, userId, id) {
	const { isOpenNow, applicationId, ...subject } = await ctx.db
		.selectFrom("posts")
		.leftJoin("applications", (join) =>
			join.onRef("jobPostId", "=", "posts.id").on("seekerId", "=", userId),
		)
		.select([
			"posts.id as subjectId",
			"title",
			"posts.ownerId as hostId",
			"applications.id as applicationId",
			isOpen(ctx).as("isOpenNow"),
		])
		.where("posts.id", "=", id)
		.where("posts.publishedAt", "is not", null)
		.executeTakeFirstOrThrow(notFound);
	if (applicationId)
		return { ...subject, guestId: userId, contextType: "application", contextId: applicationId };
	return { ...subject, guestId: userId, whyNotNew: !isOpenNow && chatRefusals.post_closed };
}

const exchangeIn = (table, ctx, userId, id) =>
	ctx.db
		.selectFrom(table)
		.select([
			"jobPostId as subjectId",
			sql`post_copy ->> 'title'`.as("title"),
			"ownerId as hostId",
			"seekerId as guestId",
			"status",
		])
		.where("id", "=", id)
		.where(sql`${userId}::uuid in (owner_id, seeker_id)`)
		.executeTakeFirstOrThrow(notFound);

const aboutApplication = (ctx, userId, id) => exchangeIn("applications", ctx, userId, id);

async function aboutOffer(ctx, userId, id) {
	const offer = await exchangeIn("offers", ctx, userId, id);
	const isUnwelcome = offer.status === "declined" && userId === offer.hostId;
	return { ...offer, whyNotNew: isUnwelcome && chatRefusals.offer_declined };
}

async function aboutListing(ctx, userId, id) {
	const { title, ownerId, confidential } = await listingForEnquiry(ctx, userId, id);
	return { subjectId: id, title, hostId: ownerId, guestId: userId, hostConcealed: confidential };
}

/**
 * Each of these gives the columns of a thread. If it also gives a refusal as `whyNotNew`, an
 * existing thread may be opened but no new one is made.
 */
const ABOUT = {
	job: aboutPost,
	application: aboutApplication,
	offer: aboutOffer,
	premises: aboutListing,
};

async function findOrStart(ctx, userId, context) {
	const about = await ABOUT[context.contextType](ctx, userId, context.contextId);
	const { subjectId, hostId, guestId, whyNotNew } = about;
	if (hostId === guestId) throw commonRefusals.self_dealing();

	const existing = await ctx.db
		.selectFrom("threads")
		.select("hostConcealed")
		.where("subjectId", "=", subjectId)
		.where("guestId", "=", guestId)
		.executeTakeFirst();
	if (!(existing ?? about).hostConcealed) await assertNotBlocked(ctx, hostId, guestId);
	if (!existing && whyNotNew) throw whyNotNew();

	// When a chat is opened from a post, a new thread shows the seeker's application, and an existing
	// thread keeps the card that it has.
	const thread = await ensureThread(ctx, { ...context, ...about, ...(existing && context) });
	if (thread.created) emitTo(ctx, [hostId, guestId], "thread:changed", { threadId: thread.id });
	// The seller's page of a listing shows who has enquired, so it has to be refreshed.
	if (thread.created && context.contextType === "premises")
		tellChanged(ctx, [hostId], ["threads", "listings"]);
	return thread;
}

/**
 * Finds or starts a thread, and gives `{ id, created }`. The transaction stops a listing from
 * becoming confidential meanwhile.
 */
export const openThread = (ctx, userId, context) =>
	transact(ctx, (ctx) => findOrStart(ctx, userId, context));
