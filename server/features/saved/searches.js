import {
	coarsePoint,
	filtersInUse,
	MAX_SAVED_SEARCHES,
	passesFilters,
	RADII_KM,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { boxOf, circleAround, distanceSql, inBox } from "../../platform/nearby.js";
import { countOwned } from "../../platform/owned.js";
import { newestFirst } from "../../platform/paging.js";
import { defineRefusals, notFound } from "../../platform/refusals.js";
import { tellChanged } from "../../platform/topics.js";
import { notBlocked } from "../blocks/blocks.js";
import { withinAlertCaps } from "../notices/alertCaps.js";
import { queueForAudience } from "../notices/queue.js";
import { isOpen, POST_COLUMNS } from "../posts/post.js";

const refusals = defineRefusals({
	too_many_saved_searches: {
		status: 409,
		ko: `알림 조건은 ${MAX_SAVED_SEARCHES}개까지 저장할 수 있어요. 쓰지 않는 조건을 먼저 지워 주세요.`,
		en: `You can keep ${MAX_SAVED_SEARCHES} job alerts. Remove one first.`,
	},
});

const COLUMNS = ["id", "lat", "lng", "radiusKm", "filters", "createdAt"];

const present = ({ filters, ...search }) => ({ ...search, ...filters });

const searchesOf = (ctx, userId) =>
	ctx.db.selectFrom("savedSearches").select(COLUMNS).where("userId", "=", userId);

/** Saving the same search again gives the existing one. */
export const saveSearch = (ctx, userId, given) =>
	transact(ctx, async (ctx) => {
		const count = await countOwned(ctx, "savedSearches", userId, "userId");
		const filters = JSON.stringify(filtersInUse(given));
		const search = { ...coarsePoint(given), radiusKm: given.radiusKm, filters };
		const same = await searchesOf(ctx, userId)
			.where((eb) => eb.and(search))
			.executeTakeFirst();
		if (same) return present(same);
		if (count >= MAX_SAVED_SEARCHES) throw refusals.too_many_saved_searches();
		tellChanged(ctx, [userId], ["saved"]);
		return present(
			await ctx.db
				.insertInto("savedSearches")
				.values({ ...search, userId, createdAt: ctx.clock.now() })
				.returning(COLUMNS)
				.executeTakeFirst(),
		);
	});

export const listSearches = (ctx, userId, page) =>
	newestFirst(searchesOf(ctx, userId), page, { time: "createdAt", key: "id", present });

export async function deleteSearch(ctx, userId, id) {
	await ctx.db
		.deleteFrom("savedSearches")
		.where("id", "=", id)
		.where("userId", "=", userId)
		.returning("id")
		.executeTakeFirstOrThrow(notFound);
	tellChanged(ctx, [userId], ["saved"]);
}

/**
 * Queues the alerts for a post that was just published. The key ensures that each seeker is told
 * once, however many saved searches match.
 */
export const tellSearchers = (ctx, post) =>
	queueForAudience(
		ctx,
		"saved_search",
		{ postId: post.id, postTitle: post.title },
		{ key: "published", expiresAt: post.closesAt },
	);

/**
 * Gives the users who have a saved search that the post matches. Many users save the same filters,
 * so each distinct set is tested only once.
 */
export async function searchersOf(ctx, { postId }) {
	const post = await ctx.db
		.selectFrom("posts")
		.select(POST_COLUMNS)
		.where("id", "=", postId)
		.where(isOpen(ctx))
		.executeTakeFirst();
	if (!post) return [];
	const widest = circleAround({ ...post, radiusKm: Math.max(...RADII_KM) });
	const { rows } = await sql`
		select filters, string_agg(user_id::text, ',') as user_ids from saved_searches
		where ${inBox({ table: "savedSearches" }, boxOf(widest, widest.radiusM))}
			and ${distanceSql("savedSearches", post)} <= radius_km * 1000
			and created_at <= ${post.publishedAt} and user_id <> ${post.ownerId}
			and ${notBlocked(post.ownerId, "userId")}
		group by filters`.execute(ctx.db);
	const matched = rows.filter(({ filters }) => passesFilters(post, filters));
	const seekerIds = new Set(matched.flatMap(({ userIds }) => userIds.split(",")));
	return withinAlertCaps(ctx, post, [...seekerIds]);
}
