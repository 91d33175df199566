import { sql } from "kysely";
import { addLogin } from "./accounts.js";
import { addHiring } from "./hiring.js";
import { addListings } from "./listings.js";
import { addModeration } from "./moderation.js";
import { addPapers } from "./papers.js";
import { GANGNAM_STATION } from "./places.js";
import { addReputation } from "./reputation.js";
import { addSeekers } from "./seekers.js";
import { addShifts } from "./shifts.js";
import { addShopsNear } from "./shops.js";
import { addShopsAtPoints } from "./shopsAtPoints.js";

/**
 * Adds a made-up neighbourhood, and gives its numbers of shops and posts. `points`, if given, says
 * where the shops are.
 */
export async function addSampleData(ctx, { near = GANGNAM_STATION, points } = {}) {
	const ownerId = await addLogin(ctx, "owner", "박사장");
	const posts = points
		? await addShopsAtPoints(ctx, ownerId, near, points)
		: await addShopsNear(ctx, ownerId, near);
	// The tables are analysed now, or searches would be planned as if they were still empty.
	await sql`analyze`.execute(ctx.db);
	const ownPosts = posts.filter((post) => post.ownerId === ownerId);
	await addHiring(ctx, ownerId, ownPosts, await addSeekers(ctx, near, ownPosts));
	await addShifts(ctx, ownPosts[0]);
	await addPapers(ctx, ownerId);
	await addListings(ctx, ownerId, near);
	await addModeration(ctx, near, posts);
	await addReputation(ctx, posts.find((post) => post.ownerId !== ownerId) ?? ownPosts[0]);
	return { shops: new Set(posts.map((post) => post.shopId)).size, posts: posts.length };
}
