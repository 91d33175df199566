// The owner asks a regular back by giving only a date and hours. The other terms come from that
// worker's latest hire.
import { closingTime, hoursOn, isOver, koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { lockNamed } from "../../platform/locks.js";
import { notFound } from "../../platform/refusals.js";
import { assertNotBlocked } from "../blocks/blocks.js";
import { lockOwnHire } from "../hires/hire.js";
import { latestAnswers } from "../hires/minors.js";
import { isRegularOf } from "../hires/regulars.js";
import { offerStatus } from "../offers/expiry.js";
import { offerTo } from "../offers/offer.js";
import { readOffer } from "../offers/reading.js";
import { createPost } from "../publishing/savePost.js";
import { refusals as shiftRefusals } from "../shifts/refusals.js";
import { assertFree, assertNotTooFarAhead } from "../shifts/scheduling.js";
import { postFor } from "./postFor.js";
import { refusals } from "./refusals.js";

/** The worker's latest hire at a shop that still exists, or else the latest of all. */
const latestHire = (ctx, ownerId, seekerId) =>
	ctx.db
		.selectFrom("hires")
		.select(["postId", sql`terms_history -> -1 -> 'terms'`.as("terms")])
		.select(sql`exists (select from shops where shops.id = hires.shop_id)`.as("hasShop"))
		.where("ownerId", "=", ownerId)
		.where("seekerId", "=", seekerId)
		.where("firstDay", "is not", null)
		.where(isRegularOf(ownerId, "hires.seekerId"))
		.orderBy("hasShop", "desc")
		.orderBy("hiredAt", "desc")
		.executeTakeFirstOrThrow(notFound);

const waitingOffer = (ctx, ownerId, seekerId, { date, startTime, endTime }) =>
	ctx.db
		.selectFrom("offers")
		.select("id")
		.where((eb) => eb.and({ ownerId, seekerId, isDirect: true }))
		.where(offerStatus(ctx), "=", "sent")
		.where(sql`post_copy @> ${JSON.stringify({ startDate: date, startTime, endTime })}`)
		.executeTakeFirst();

/** The offer's post is closed from the start, so that nobody else sees it or can apply. */
async function privatePost(ctx, ownerId, fields) {
	const now = ctx.clock.now();
	const draft = await createPost(ctx, ownerId, fields);
	const closesAt = closingTime({ ...draft, period: "same_day" });
	await ctx.db
		.updateTable("posts")
		.set({ status: "closed", publishedAt: now, closesAt })
		.where("id", "=", draft.id)
		.execute();
	return draft;
}

export const askBack = (ctx, ownerId, seekerId, { message, ...input }) =>
	transact(ctx, async (ctx) => {
		const now = ctx.clock.now();
		await lockNamed(ctx, `ask back ${ownerId} ${seekerId}`);
		const hire = await latestHire(ctx, ownerId, seekerId);
		await assertNotBlocked(ctx, ownerId, seekerId);
		if (!hire.hasShop) throw refusals.no_shop_left();
		const hours = hoursOn(input.date, input);
		if (hours.date < koreanDate(now) || isOver(hours, now)) throw shiftRefusals.hours_are_past();
		assertNotTooFarAhead(hours.date, now);
		await assertFree(ctx, { ...hours, ownerId, seekerId });

		const waiting = await waitingOffer(ctx, ownerId, seekerId, hours);
		if (waiting) return readOffer(ctx, ownerId, waiting.id);
		const fields = await postFor(ctx, hire, input);
		// Whether a minor may work at night depends on the ministry's approval, which the offer checks.
		if ((await latestAnswers(ctx, { ownerId, seekerId }))?.isUnder18)
			fields.adultsOnly = Boolean(hire.terms.adultsOnly);
		const post = await privatePost(ctx, ownerId, fields);
		const offer = await offerTo(ctx, post, { seekerId, message, isDirect: true });
		return readOffer(ctx, ownerId, offer.id);
	});

/**
 * Says whether the owner of a worker's hire may ask that worker back. If `allowed` is given, the
 * choice is changed first.
 */
export const askBackChoiceOf = (ctx, seekerId, id, allowed) =>
	transact(ctx, async (ctx) => {
		const { hire } = await lockOwnHire(ctx, seekerId, { id, seekerId });
		const pair = { seekerId, ownerId: hire.ownerId };
		const isPair = (eb) => eb.and(pair);
		if (allowed) await ctx.db.deleteFrom("askBackRefusals").where(isPair).execute();
		if (allowed === false)
			await ctx.db
				.insertInto("askBackRefusals")
				.values(pair)
				.onConflict((conflict) => conflict.doNothing())
				.execute();
		const refusal = ctx.db.selectFrom("askBackRefusals").selectAll().where(isPair);
		return { allowed: !(await refusal.executeTakeFirst()) };
	});
