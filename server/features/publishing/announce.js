import { RADII_KM, WEEKDAYS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { circleAround } from "../../platform/nearby.js";
import { withinAlertCaps } from "../notices/alertCaps.js";
import { cancelNotices, queueForAudience } from "../notices/queue.js";
import { tellSearchers } from "../saved/searches.js";
import { seekersNear, sharesTrait, traitsOf } from "../talent/nearPost.js";
import { isOpen, POST_COLUMNS } from "../posts/post.js";
import { bitsOf } from "../posts/searchTraits.js";

/**
 * Gives the seekers who want same-day work of this category on this weekday, and have the shop
 * within their radius. A hidden profile counts too, since the owner never learns who was told.
 */
export async function sameDayAudience(ctx, { postId }) {
	const post = await ctx.db
		.selectFrom("posts")
		.select(["id", "ownerId", "category", "period", "weekdays", "lat", "lng"])
		.where("id", "=", postId)
		.where(isOpen(ctx))
		.executeTakeFirst();
	if (!post) return [];
	const { category, period, days } = traitsOf(post);
	const wants = sql`${sharesTrait(category)} and ${sharesTrait(period)}
		and (${sharesTrait(days)} or not ${sharesTrait(bitsOf(WEEKDAYS))})`;
	const widest = circleAround({ ...post, radiusKm: Math.max(...RADII_KM) });
	const { rows } =
		await sql`select user_id from ${seekersNear(widest, post.ownerId, wants)} seeker`.execute(
			ctx.db,
		);
	return withinAlertCaps(
		ctx,
		post,
		rows.map((seeker) => seeker.userId),
	);
}

const isOnShow = (post) => Boolean(post?.publishedAt) && !post.held;

/** The date for which a post is looking for same-day help, if there is one. */
const dayOnOffer = (post) =>
	post?.status === "open" && !post.held && post.period === "same_day" ? post.startDate : null;

/**
 * Call this after saving a post, to announce it to seekers. Thousands may have to be told, so the
 * queue sends the notices and the owner does not wait. Each seeker is told once for each date,
 * however often the post is reopened.
 */
export async function updateAnnouncement(ctx, before, post) {
	if (isOnShow(post) && !isOnShow(before)) await tellSearchers(ctx, post);
	const day = dayOnOffer(post);
	if (day === dayOnOffer(before)) return;
	await cancelNotices(ctx, { subjectId: post.id, kind: "same_day_post" });
	if (!day) return;
	const details = { postId: post.id, postTitle: post.title };
	await queueForAudience(ctx, "same_day_post", details, { key: day, expiresAt: post.closesAt });
}

/** Announces the posts that meet `condition`, after a hold on them has been lifted. */
export async function announceReleased(ctx, condition) {
	const posts = await ctx.db
		.selectFrom("posts")
		.select(POST_COLUMNS)
		.where(condition)
		.where(isOpen(ctx))
		.execute();
	for (const post of posts) await updateAnnouncement(ctx, undefined, post);
}
