import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { newestFirst } from "../../platform/paging.js";
import { notFound } from "../../platform/refusals.js";
import { backOut, lockDealings } from "../applications/decision.js";
import { notBlocked } from "../blocks/blocks.js";
import { isOpen } from "../posts/post.js";
import { BY_TIME, presentCards, selectCards, withDetails } from "./cards.js";

const ownCards = (ctx, seekerId) => selectCards(ctx).where("seekerId", "=", seekerId);

/** A hire is still listed after a block, so that the worker can see it and leave the job. */
const listedCards = (ctx, seekerId) =>
	ownCards(ctx, seekerId).where(sql`(result = 'hired' or ${notBlocked(seekerId, "ownerId")})`);

export async function listStandings(ctx, seekerId, { postId, standing, via, ...query }) {
	const cards = withDetails(ctx, listedCards(ctx, seekerId))
		.$if(Boolean(postId), (select) => select.where("jobPostId", "=", postId))
		.$if(Boolean(via), (select) => select.where("offerId", "is not", null))
		.$if(standing?.length > 0, (select) => select.where("standing", "in", standing));
	const page = await newestFirst(cards, query, BY_TIME);
	return { ...page, items: await presentCards(ctx, seekerId, page.items) };
}

export const listAppliedMarks = async (ctx, seekerId) => ({
	marks: await listedCards(ctx, seekerId)
		.select(["jobPostId as postId", "result as status"])
		.where("result", "is not", null)
		.where(sql`exists (select from posts where posts.id = job_post_id and ${isOpen(ctx)})`)
		.execute(),
});

export const leavePost = (ctx, seekerId, postId) =>
	transact(ctx, async (ctx) => {
		const dealings = await lockDealings(ctx, { postId, seekerId });
		if (!dealings.ownerId) throw notFound();
		await backOut(ctx, dealings);
		const rows = await withDetails(ctx, ownCards(ctx, seekerId))
			.where("jobPostId", "=", postId)
			.execute();
		const [card] = await presentCards(ctx, seekerId, rows);
		return card;
	});
