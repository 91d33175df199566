import { OFFER_LIFETIME_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { tellChanged } from "../../platform/topics.js";
import { isOpen } from "../posts/post.js";

/**
 * An SQL condition that is true while an offer's post can still be accepted. A direct offer's post
 * is never open, so it counts until its shift is over.
 */
const postStands = (ctx) => sql`case when offers.is_direct
	then posts.deleted_at is null and posts.closes_at > ${ctx.clock.now()} else ${isOpen(ctx)} end`;

/**
 * An SQL condition that is true of an unanswered offer once it is a week old, or once its post can
 * no longer be accepted.
 */
const hasLapsed = (ctx) => sql`(offers.status = 'sent' and (
	offers.created_at <= ${new Date(ctx.clock.now() - OFFER_LIFETIME_MS)}
	or not exists (select from posts where posts.id = offers.job_post_id and ${postStands(ctx)})))`;

/** The status that a row of `offers` has now, whether or not the timer has written it. */
export const offerStatus = (ctx) =>
	sql`case when ${hasLapsed(ctx)} then 'expired' else offers.status end`;

export async function expireOffers(ctx) {
	const expired = await ctx.db
		.updateTable("offers")
		.set({ status: "expired" })
		.where(hasLapsed(ctx))
		.returning(["seekerId", "ownerId"])
		.execute();
	const parties = new Set(expired.flatMap(({ seekerId, ownerId }) => [seekerId, ownerId]));
	tellChanged(ctx, [...parties], ["offers"]);
}
