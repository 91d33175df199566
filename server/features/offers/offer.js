import { copyOfPost } from "@local-part-time-job/domain";
import { transact } from "../../platform/context.js";
import { spendQuota } from "../../platform/quotas.js";
import { tellChanged } from "../../platform/topics.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { fillsHeadcount } from "../hires/hires.js";
import { refusals } from "../applications/refusals.js";
import { ensureThread, moveThreadContext } from "../chat/threadRecord.js";
import { assertNotBlocked } from "../blocks/blocks.js";
import { notify } from "../notices/notify.js";
import { ownPost } from "../posts/post.js";
import { offerStatus } from "./expiry.js";
import { readOffer } from "./reading.js";

const threadContextOf = (offer) => ({
	subjectId: offer.jobPostId,
	guestId: offer.seekerId,
	contextType: "offer",
	contextId: offer.id,
});

const noticeDetailsOf = (offer) => ({ postId: offer.jobPostId, postTitle: offer.postCopy.title });

const assertVisible = (ctx, seekerId) =>
	ctx.db
		.selectFrom("talentProfiles")
		.select("userId")
		.where("userId", "=", seekerId)
		.where("visible", "=", true)
		.forShare()
		.executeTakeFirstOrThrow(notFound);

/** Offers an owner's open post to a visible profile, once. A refusal spends none of her quota. */
export const sendOffer = (ctx, ownerId, postId, { seekerId, message }) =>
	transact(ctx, async (ctx) => {
		const post = await ownPost(ctx, ownerId, postId, { lock: true });
		if (seekerId === ownerId) throw commonRefusals.self_dealing();
		if (post.status !== "open") throw refusals.post_closed();
		await assertNotBlocked(ctx, ownerId, seekerId);
		await assertVisible(ctx, seekerId);

		const offer = await ctx.db
			.insertInto("offers")
			.values({
				jobPostId: postId,
				ownerId,
				seekerId,
				postCopy: copyOfPost(post),
				message,
				status: "sent",
				createdAt: ctx.clock.now(),
			})
			.onConflict((conflict) => conflict.columns(["jobPostId", "seekerId"]).doNothing())
			.returningAll()
			.executeTakeFirstOrThrow(() => refusals.already_offered());

		await spendQuota(ctx, "offers", ownerId);
		await moveThreadContext(ctx, threadContextOf(offer));
		await notify(ctx, [seekerId], "offer_received", noticeDetailsOf(offer));
		return readOffer(ctx, ownerId, offer.id);
	});

const lockOffer = (ctx, id, party, userId) =>
	ctx.db
		.selectFrom("offers")
		.select(["id", "jobPostId", "ownerId", "seekerId", "postCopy", "hiredAt"])
		.select(offerStatus(ctx).as("status"))
		.where("id", "=", id)
		.where(party, "=", userId)
		.forUpdate()
		.executeTakeFirstOrThrow(notFound);

/** Accepting opens the chat. Repeating an answer does nothing more. */
export const answerOffer = (ctx, seekerId, id, status) =>
	transact(ctx, async (ctx) => {
		const offer = await lockOffer(ctx, id, "seekerId", seekerId);
		if (offer.status === status) return readOffer(ctx, seekerId, id);
		if (offer.status !== "sent" || status === "expired") throw commonRefusals.invalid_transition();
		await assertNotBlocked(ctx, seekerId, offer.ownerId);

		await ctx.db.updateTable("offers").set({ status }).where("id", "=", id).execute();
		if (status === "accepted") {
			await ensureThread(ctx, {
				...threadContextOf(offer),
				title: offer.postCopy.title,
				hostId: offer.ownerId,
			});
		}
		await notify(
			ctx,
			[offer.ownerId],
			"offer_answered",
			{ ...noticeDetailsOf(offer), status },
			{ actorId: seekerId },
		);
		return readOffer(ctx, seekerId, id);
	});

/** Marks an accepted offer as a hire, or undoes that. Its status stays accepted. */
export const markOfferHired = (ctx, ownerId, id, hired) =>
	transact(ctx, async (ctx) => {
		const offer = await lockOffer(ctx, id, "ownerId", ownerId);
		if (offer.status !== "accepted") throw commonRefusals.invalid_transition();
		if (hired) await assertNotBlocked(ctx, ownerId, offer.seekerId);

		if (hired !== Boolean(offer.hiredAt)) {
			const hiredAt = hired ? ctx.clock.now() : null;
			await ctx.db.updateTable("offers").set({ hiredAt }).where("id", "=", id).execute();
			if (hired) await notify(ctx, [offer.seekerId], "offer_hired", noticeDetailsOf(offer));
			else tellChanged(ctx, [offer.seekerId], ["offers", "hires"]);
		}
		return {
			...(await readOffer(ctx, ownerId, id)),
			fillsHeadcount: hired && (await fillsHeadcount(ctx, offer.jobPostId)),
		};
	});
