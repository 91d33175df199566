import { RADII_KM, WEEKDAYS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { circleAround } from "../../platform/nearby.js";
import { notify } from "../notices/notify.js";
import { seekersNear, sharesTrait, traitsOf } from "../talent/nearPost.js";
import { isOpen } from "../posts/post.js";
import { bitsOf } from "../posts/searchTraits.js";

/**
 * Tells the seekers who want same-day work of this trade on this weekday, and have the shop within
 * their radius. A hidden profile counts too, since the owner learns nothing of who was told.
 */
async function announce(ctx, post) {
	const { category, period, days } = traitsOf(post);
	const wants = sql`${sharesTrait(category)} and ${sharesTrait(period)}
		and (${sharesTrait(days)} or not ${sharesTrait(bitsOf(WEEKDAYS))})`;
	const widest = circleAround({ ...post, radiusKm: Math.max(...RADII_KM) });
	const { rows } =
		await sql`select user_id from ${seekersNear(widest, post.ownerId, wants)} seeker`.execute(
			ctx.db,
		);
	const seekerIds = rows.map((seeker) => seeker.userId);
	await notify(ctx, seekerIds, "same_day_post", { postId: post.id, postTitle: post.title });
}

/** Thousands may have to be told, so a timer does it and the owner does not wait. */
export const queueAnnouncement = (ctx, postId) =>
	ctx.db
		.insertInto("unannouncedPosts")
		.values({ postId })
		.onConflict((conflict) => conflict.doNothing())
		.execute();

/** A closed post keeps its turn for as long as it could be reopened. */
export async function announceQueuedPosts(ctx) {
	const { rows } = await sql`
		with due as (
			delete from unannounced_posts
			where (select status = 'open' or closes_at <= ${ctx.clock.now()} from posts where id = post_id)
			returning post_id)
		select id, owner_id, title, category, period, weekdays, lat, lng
		from posts where id = any(array(select post_id from due)) and ${isOpen(ctx)}`.execute(ctx.db);
	for (const post of rows) await announce(ctx, post);
}
