import {
	acceptSchemaFor,
	check,
	copyOfPost,
	hoursOn,
	proposedStretch,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { spendQuota } from "../../platform/quotas.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { hiredOn } from "../hires/hire.js";
import { fillsHeadcount } from "../hires/hires.js";
import { assertHireFitsMinor, minorsAmong } from "../hires/minors.js";
import { refusals } from "../applications/refusals.js";
import { assertTermsAsSeen, holdPost } from "../hires/postTerms.js";
import { isRegularOf } from "../hires/regulars.js";
import { refreshPair, tellOtherSide, writeResult } from "../hires/result.js";
import {
	decide,
	lockDealings,
	lockDealingsOf,
	openOfferChat,
	resultOnEntering,
} from "../applications/decision.js";
import { moveThreadContext } from "../chat/threadRecord.js";
import { assertNotBlocked } from "../blocks/blocks.js";
import { notify } from "../notices/notify.js";
import { ownPost } from "../posts/post.js";
import { assertFree } from "../shifts/scheduling.js";
import { offerStatus } from "./expiry.js";
import { readOffer } from "./reading.js";

const threadContextOf = (offer) => ({
	subjectId: offer.jobPostId,
	guestId: offer.seekerId,
	contextType: "offer",
	contextId: offer.id,
});

const noticeDetailsOf = (offer) => ({ postId: offer.jobPostId, postTitle: offer.postCopy.title });

async function assertMayOffer(ctx, ownerId, seekerId) {
	const { rows } = await sql`
		select from users where id = ${seekerId} and (${isRegularOf(ownerId, "users.id")}
			or exists (select from talent_profiles where user_id = ${seekerId} and visible for share))
		for key share`.execute(ctx.db);
	if (rows.length === 0) throw notFound();
}

/** A minor is not offered work for which the hire would then be refused. */
async function assertCouldHire(ctx, post, seekerId) {
	const now = ctx.clock.now();
	const days = proposedStretch(post, now);
	if (days) await assertHireFitsMinor(ctx, hiredOn(post, { seekerId, days, now }));
}

/**
 * Stores an offer for each seeker and tells them, in the same few queries however many they are. The
 * caller has already checked that this owner may send each of them one.
 */
export async function offerToEach(ctx, { id: postId, ownerId }, seekerIds, fields) {
	if (seekerIds.length === 0) return [];
	const post = await holdPost(ctx, postId);
	const shared = {
		...fields,
		jobPostId: postId,
		ownerId,
		postCopy: copyOfPost(post),
		status: "sent",
		createdAt: ctx.clock.now(),
	};
	const offers = await ctx.db
		.insertInto("offers")
		.values(seekerIds.map((seekerId) => ({ ...shared, seekerId })))
		.onConflict((conflict) => conflict.columns(["jobPostId", "seekerId"]).doNothing())
		.returningAll()
		.execute();
	if (offers.length < seekerIds.length) throw refusals.already_offered();

	for (const seekerId of await minorsAmong(ctx, ownerId, seekerIds))
		await assertCouldHire(ctx, post, seekerId);
	await spendQuota(ctx, "offers", ownerId, offers.length);
	await moveThreadContext(ctx, ...offers.map(threadContextOf));
	await notify(ctx, seekerIds, "offer_received", noticeDetailsOf(offers[0]));
	return offers;
}

export const offerTo = async (ctx, post, { seekerId, ...fields }) =>
	(await offerToEach(ctx, post, [seekerId], fields))[0];

/**
 * Offers an owner's open post to a regular or to a seeker with a visible profile. Each can be
 * offered a post only once, and a refused request does not count toward the owner's quota.
 */
export const sendOffer = (ctx, ownerId, postId, { seekerId, message }) =>
	transact(ctx, async (ctx) => {
		const post = await ownPost(ctx, ownerId, postId, { lock: true });
		if (seekerId === ownerId) throw commonRefusals.self_dealing();
		if (post.status !== "open" || post.held) throw refusals.post_closed();
		await assertNotBlocked(ctx, ownerId, seekerId);
		await assertMayOffer(ctx, ownerId, seekerId);
		const offer = await offerTo(ctx, post, { seekerId, message });
		return readOffer(ctx, ownerId, offer.id);
	});

/**
 * The offer's present status. Its row is locked too, since closing the post expires the offer
 * without taking `lockPair`.
 */
async function lockStatus(ctx, { id }) {
	const { status } = await ctx.db
		.selectFrom("offers")
		.select(offerStatus(ctx).as("status"))
		.where("id", "=", id)
		.forUpdate()
		.executeTakeFirstOrThrow(notFound);
	return status;
}

const writeOffer = (ctx, { id }, columns) =>
	ctx.db.updateTable("offers").set(columns).where("id", "=", id).execute();

async function accept(ctx, dealings, post, input) {
	assertTermsAsSeen(post, input.seenTerms);
	const { ownerId, seekerId, isDirect } = dealings.offer;
	// The worker may have taken another shift with this owner since being asked back.
	if (isDirect) await assertFree(ctx, { ...hoursOn(post.startDate, post), ownerId, seekerId });
	const { confirmsAdult, sharesPhone } = check(acceptSchemaFor(post), input);
	await writeOffer(ctx, dealings.offer, { status: "accepted", confirmsAdult, sharesPhone });
	await writeResult(ctx, dealings, resultOnEntering(dealings));
	await openOfferChat(ctx, dealings.offer);
	// With a direct offer the owner has already chosen this one person, so accepting it hires at
	// once.
	if (isDirect) await decide(ctx, await lockDealings(ctx, dealings), { status: "hired" });
}

/**
 * Stores the seeker's answer. Accepting also opens the chat, and repeating an answer does nothing.
 */
async function answer(ctx, dealings, { status, ...input }) {
	const { offer } = dealings;
	const post = await holdPost(ctx, dealings.postId);
	const before = await lockStatus(ctx, offer);
	if (before === status) return;
	if (before !== "sent" || status === "expired") throw commonRefusals.invalid_transition();
	await assertNotBlocked(ctx, offer.seekerId, offer.ownerId);

	if (status === "accepted") await accept(ctx, dealings, post, input);
	else await writeOffer(ctx, offer, { status });
	await tellOtherSide(ctx, dealings, "worker", "offer_answered", {
		...noticeDetailsOf(offer),
		status,
	});
}

async function takeBack(ctx, dealings) {
	const { offer } = dealings;
	const before = await lockStatus(ctx, offer);
	if (before === "expired") return;
	if (before !== "sent") throw commonRefusals.invalid_transition();
	await writeOffer(ctx, offer, { status: "expired" });
	refreshPair(ctx, dealings);
	await tellOtherSide(ctx, dealings, "owner", "offer_taken_back", noticeDetailsOf(offer));
}

/**
 * `hired: false` undoes a hire. If that request is repeated, it must not go on to reject the person
 * as well.
 */
async function hireOrNot(ctx, dealings, { hired, ...details }) {
	if (dealings.offer.status !== "accepted") throw commonRefusals.invalid_transition();
	if (hired) await decide(ctx, dealings, { ...details, status: "hired" });
	else if (dealings.result === "hired") await decide(ctx, dealings, { status: "submitted" });
	else if (!dealings.hire) await decide(ctx, dealings, { status: "rejected" });
}

/**
 * Changes an offer. The seeker can answer it, and the owner can take back an unanswered one or
 * decide on an accepted one.
 */
export const changeOffer = (ctx, userId, id, change) =>
	transact(ctx, async (ctx) => {
		const isOwner = (await readOffer(ctx, userId, id)).ownerId === userId;
		const isOwnersMove = !change.status || (isOwner && change.status === "expired");
		const party = isOwnersMove ? "ownerId" : "seekerId";
		const dealings = await lockDealingsOf(ctx, "offers", id, party, userId);
		if (change.status) {
			await (isOwnersMove ? takeBack(ctx, dealings) : answer(ctx, dealings, change));
			return readOffer(ctx, userId, id);
		}
		await hireOrNot(ctx, dealings, change);
		return {
			...(await readOffer(ctx, userId, id)),
			fillsHeadcount: change.hired && (await fillsHeadcount(ctx, dealings.postId)),
		};
	});
