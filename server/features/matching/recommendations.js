import { koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { offerStatus } from "../offers/expiry.js";
import { ownPost } from "../posts/post.js";
import { presentMatch, presentProfile, visibleProfile } from "../talent/candidate.js";
import { withinProfilesRead } from "../talent/profilesRead.js";
import { topMatches } from "./topMatches.js";

/**
 * Gives the best matches for a post, each with the status of that seeker's application and offer on
 * it.
 */
export async function recommendTalent(ctx, ownerId, postId, { radiusKm }) {
	const post = await ownPost(ctx, ownerId, postId);
	const seekerIds = await topMatches(ctx, post, { viewerId: ownerId, radiusKm });
	const toThisPost = (table) => (join) =>
		join.onRef(`${table}.seekerId`, "=", "users.id").on(`${table}.jobPostId`, "=", post.id);

	const seekers = await ctx.db
		.selectFrom("users")
		.leftJoin("applications", toThisPost("applications"))
		.leftJoin("offers", toThisPost("offers"))
		.select([
			"users.id as seekerId",
			"users.displayName",
			"applications.status as applicationStatus",
			offerStatus(ctx).as("offerStatus"),
			visibleProfile(ownerId, "users.id"),
		])
		.where("users.id", "=", sql`any(${seekerIds})`)
		.orderBy(sql`array_position(${seekerIds}::uuid[], users.id)`)
		.execute();

	const today = koreanDate(ctx.clock.now());
	const items = seekers
		// The seeker may have hidden the profile between the two queries.
		.filter(({ profile }) => profile)
		.map(({ profile, ...seeker }) => ({
			...seeker,
			...presentProfile(profile, today),
			...presentMatch(post, { profile }, today),
		}));
	return withinProfilesRead(ctx, ownerId, { items, nextCursor: null });
}
