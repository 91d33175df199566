// This file handles the owner's decision on a seeker, and the seeker's withdrawal. Both work the
// same way whether the two met through an application or an offer.
import { canMoveApplication, hireStatusAt } from "@local-part-time-job/domain";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { assertNotBlocked } from "../blocks/blocks.js";
import { ensureThread } from "../chat/threadRecord.js";
import { beginHire } from "../hires/begin.js";
import { cancelHire, undoHire } from "../hires/changes.js";
import { findHire, lockPair } from "../hires/hire.js";
import { ofPair, tellOtherSide, writeResult } from "../hires/result.js";

/**
 * Locks and gives a seeker's dealings with a post: the application, the offer and the hire.
 * `result` is undefined unless the seeker has applied or accepted an offer.
 */
export async function lockDealings(ctx, { postId, seekerId }) {
	const pair = { postId, seekerId };
	await lockPair(ctx, pair);
	const rowOf = (table) =>
		ctx.db.selectFrom(table).selectAll().where(ofPair(pair)).executeTakeFirst();
	const [application, offer] = [await rowOf("applications"), await rowOf("offers")];
	return {
		...pair,
		ownerId: (application ?? offer)?.ownerId,
		postTitle: (application ?? offer)?.postCopy.title,
		result: application?.status ?? offer?.result ?? undefined,
		sharesPhone: Boolean(application?.sharesPhone || offer?.sharesPhone),
		application,
		offer,
		hire: await findHire(ctx, pair),
	};
}

/**
 * The same as `lockDealings`, starting from the id of an application or offer that names the user
 * in the column `party`.
 */
export async function lockDealingsOf(ctx, table, id, party, userId) {
	const pair = await ctx.db
		.selectFrom(table)
		.select(["jobPostId as postId", "seekerId"])
		.where("id", "=", id)
		.where(party, "=", userId)
		.executeTakeFirstOrThrow(notFound);
	const dealings = await lockDealings(ctx, pair);
	// The seeker's account may have been deleted while this waited for the lock.
	if (!dealings.ownerId) throw notFound();
	return dealings;
}

/**
 * A seeker who applies or accepts an offer after being rejected, or after withdrawing, waits for a
 * new decision.
 */
export const resultOnEntering = ({ result }) =>
	["reviewed", "hired"].includes(result) ? result : "submitted";

export const openOfferChat = (ctx, offer) =>
	ensureThread(ctx, {
		subjectId: offer.jobPostId,
		guestId: offer.seekerId,
		hostId: offer.ownerId,
		title: offer.postCopy.title,
		contextType: "offer",
		contextId: offer.id,
	});

/**
 * When the owner decides on an application, that decision also settles any offer that the seeker
 * has not answered.
 */
async function settleOpenOffer(ctx, { offer }, result) {
	const status = { hired: "accepted", rejected: "expired" }[result];
	if (offer?.status !== "sent" || !status) return;
	await ctx.db.updateTable("offers").set({ status }).where("id", "=", offer.id).execute();
	if (status === "accepted") await openOfferChat(ctx, offer);
}

const OFFER_NOTICES = { hired: "offer_hired", rejected: "offer_turned_down" };

function noticeOf({ application, result: before }, result) {
	if (!application) return OFFER_NOTICES[result];
	const isNews = result === "reviewed" ? before === "submitted" : result !== "submitted";
	return isNews && "application_decided";
}

/**
 * Applies the owner's decision, `status`, to locked `dealings`. Repeating a decision does nothing,
 * except that a worker whose hire has ended is hired anew if `again` or a `firstDay` is given.
 */
export async function decide(ctx, dealings, { status, ...details }, { again } = {}) {
	const { result, hire, ownerId, seekerId, postTitle } = dealings;
	const hasEnded = hire && hireStatusAt(hire, ctx.clock.now()) === "ended";
	const isRehire = status === "hired" && hasEnded && (again || details.firstDay);
	if (result === status && !isRehire) return;
	if (!result || (result !== status && !canMoveApplication(result, status)))
		throw commonRefusals.invalid_transition();

	if (result === "hired" && status !== "hired") {
		await undoHire(ctx, hire, "owner");
		return writeResult(ctx, dealings, status);
	}
	await assertNotBlocked(ctx, ownerId, seekerId);
	if (status === "hired") await beginHire(ctx, dealings, hire, details);
	await settleOpenOffer(ctx, dealings, status);
	await writeResult(ctx, dealings, status);
	const kind = noticeOf(dealings, status);
	if (kind) await tellOtherSide(ctx, dealings, "owner", kind, { postTitle, status });
}

/** Withdraws the seeker from a post, on both the application and any accepted offer. */
export async function withdraw(ctx, dealings) {
	const { result } = dealings;
	if (result === "withdrawn") return;
	if (!result || !canMoveApplication(result, "withdrawn"))
		throw commonRefusals.invalid_transition();
	await writeResult(ctx, dealings, "withdrawn");
}

/** Withdraws the seeker or, if the seeker was hired and has not worked yet, cancels the hire. */
export const backOut = (ctx, dealings) =>
	dealings.result === "hired" ? cancelHire(ctx, dealings.hire, "worker") : withdraw(ctx, dealings);
