import { RADII_KM } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { distanceSql, withinRadius } from "../../platform/nearby.js";
import { notBlocked } from "../moderation/blocks.js";
import { notify } from "../notices/notify.js";

/**
 * Tells the seekers who want same-day work of this trade on this weekday, and have the shop within
 * their radius. A hidden profile counts too, since the owner learns nothing of who was told.
 */
export async function announceSameDayPost(ctx, post) {
	const widest = { lat: post.lat, lng: post.lng, radiusKm: Math.max(...RADII_KM) };
	const seekers = await ctx.db
		.selectFrom("talentProfiles")
		.select("userId")
		.where(sql`${post.category} = any(categories) and 'same_day' = any(periods)`)
		.where(sql`(available_days = '{}' or available_days && ${post.weekdays})`)
		.where(withinRadius("talentProfiles", widest))
		.where(sql`${distanceSql("talentProfiles", post)} <= radius_km * 1000`)
		.where("userId", "<>", post.ownerId)
		.where(notBlocked(post.ownerId, "userId"))
		.execute();
	const seekerIds = seekers.map((seeker) => seeker.userId);
	await notify(ctx, seekerIds, "same_day_post", { postId: post.id, postTitle: post.title });
}
