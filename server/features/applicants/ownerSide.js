import {
	APPLICANT_STANDINGS,
	copyOfPost,
	koreanDate,
	STANDINGS,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { newestFirst } from "../../platform/paging.js";
import { notFound } from "../../platform/refusals.js";
import { ownPostsAmong, postOfApplicants, presentSuitability } from "../applications/applicants.js";
import { decide, lockDealings } from "../applications/decision.js";
import { rankedPage } from "../applications/ranking.js";
import { fillsHeadcount, isListedFor, placesOf } from "../hires/hires.js";
import { holdPost } from "../hires/postTerms.js";
import { isOpen } from "../posts/post.js";
import { visibleProfile } from "../talent/candidate.js";
import { BY_TIME, presentCards, selectCards, withDetails } from "./cards.js";

const ownCards = (ctx, ownerId) => selectCards(ctx).where("ownerId", "=", ownerId);

function cardsInScope(ctx, ownerId, { postId, shopId, open }) {
	const among = (condition) =>
		sql`job_post_id = any(array(select id from posts where posts.owner_id = ${ownerId} and ${condition}))`;
	return ownCards(ctx, ownerId)
		.where(isListedFor(ownerId, "result"))
		.$if(Boolean(postId), (cards) => cards.where("jobPostId", "=", postId))
		.$if(Boolean(shopId), (cards) => cards.where(among(sql`shop_id = ${shopId}`)))
		.$if(Boolean(open), (cards) => cards.where(among(isOpen(ctx))));
}

const withProfile = (ctx, ownerId, cards) =>
	withDetails(ctx, cards).select(visibleProfile(ownerId, "cards.seekerId"));

async function presentToOwner(ctx, ownerId, rows) {
	const today = koreanDate(ctx.clock.now());
	const posts = await ownPostsAmong(ctx, ownerId, [...new Set(rows.map((row) => row.jobPostId))]);
	return (await presentCards(ctx, ownerId, rows)).map((card, index) => {
		const post = posts.find(({ id }) => id === card.postId);
		return { ...card, ...presentSuitability(post, rows[index], today) };
	});
}

export async function listApplicantCards(ctx, ownerId, query) {
	const post = query.postId && (await postOfApplicants(ctx, ownerId, query.postId));
	const byDefault = query.via ? STANDINGS : APPLICANT_STANDINGS;
	const standings = query.standing?.length > 0 ? query.standing : byDefault;
	const cards = withProfile(ctx, ownerId, cardsInScope(ctx, ownerId, query))
		.where("standing", "in", standings)
		.$if(Boolean(query.via), (select) => select.where("offerId", "is not", null));
	const page = await (query.sort === "time" || !post
		? newestFirst(cards, query, BY_TIME)
		: rankedPage(ctx, post, cards, query));
	return { ...page, items: await presentToOwner(ctx, ownerId, page.items) };
}

/**
 * Describes the post's terms as a hire made now would copy them, and says how many places are
 * taken.
 */
async function describePost(ctx, ownerId, postId) {
	const exists = postId && (await postOfApplicants(ctx, ownerId, postId));
	const post = exists && (await holdPost(ctx, postId));
	if (!post) return { hired: null, headcount: exists?.headcount ?? null, post: null };
	const { hired, headcount, isOpen } = await placesOf(ctx, postId);
	const status = isOpen ? "open" : "closed";
	return {
		hired,
		headcount,
		post: { id: postId, ...copyOfPost(post), status, deleted: Boolean(post.deletedAt) },
	};
}

export async function countApplicantCards(ctx, ownerId, scope) {
	const places = await describePost(ctx, ownerId, scope.postId);
	const tallies = await cardsInScope(ctx, ownerId, scope)
		.select(["standing", sql`count(*)`.as("count")])
		.groupBy("standing")
		.execute();
	const countOf = (name) => tallies.find(({ standing }) => standing === name)?.count ?? 0;
	return {
		byStanding: Object.fromEntries(STANDINGS.map((name) => [name, countOf(name)])),
		...places,
	};
}

export const decideOnApplicant = (ctx, ownerId, { id: postId, seekerId }, decision) =>
	transact(ctx, async (ctx) => {
		const dealings = await lockDealings(ctx, { postId, seekerId });
		if (dealings.ownerId !== ownerId) throw notFound();
		await decide(ctx, dealings, decision, { again: true });
		const rows = await withProfile(ctx, ownerId, ownCards(ctx, ownerId))
			.where((eb) => eb.and({ jobPostId: postId, seekerId }))
			.execute();
		const [card] = await presentToOwner(ctx, ownerId, rows);
		return {
			...card,
			fillsHeadcount: decision.status === "hired" && (await fillsHeadcount(ctx, postId)),
		};
	});
