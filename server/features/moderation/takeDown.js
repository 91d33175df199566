// This file hides content and brings it back. Neither step changes a hire or ends a chat.
import { sql } from "kysely";
import { blankMessage, removeMessage, rewriteMessage } from "../chat/oversight.js";
import { liftHold, placeHold } from "../holds/holds.js";
import { refreshFollowers } from "../listings/audience.js";
import { removeListing } from "../listings/listing.js";
import { refreshCandidates } from "../posts/audience.js";
import { removePost } from "../posts/post.js";
import { announceReleased } from "../publishing/announce.js";
import { removeShop } from "../publishing/shopChanges.js";

const RESET_NAME = "이용자";

/** These cannot be undone. */
export const REMOVALS = {
	post: removePost,
	shop: removeShop,
	premises: removeListing,
	message: removeMessage,
};

const wordsOfUser = (ctx, id) =>
	ctx.db
		.selectFrom("users")
		.leftJoin("talentProfiles", "talentProfiles.userId", "users.id")
		.select(["displayName", "intro", "visible"])
		.where("users.id", "=", id)
		.forNoKeyUpdate("users")
		.executeTakeFirst();

async function rewriteUser(ctx, id, { displayName, intro, visible }) {
	await ctx.db.updateTable("users").set({ displayName }).where("id", "=", id).execute();
	await ctx.db
		.updateTable("talentProfiles")
		.set({ intro: intro ?? "", visible: visible ?? false })
		.where("userId", "=", id)
		.execute();
}

const postsOf = (id) => sql`(id = ${id} or shop_id = ${id})`;

const refreshReaders = (ctx, { type, id }) =>
	type === "premises" ? refreshFollowers(ctx, id) : refreshCandidates(ctx, postsOf(id));

export async function hideTarget(ctx, target, { reason, note }) {
	const { type, id, authorId } = target;
	if (type === "message")
		return placeHold(ctx, type, id, {
			authorId,
			reason,
			note,
			original: await blankMessage(ctx, id),
		});
	const original = type === "user" ? await wordsOfUser(ctx, id) : undefined;
	await refreshReaders(ctx, target);
	await placeHold(ctx, type, id, { authorId, reason, note, original });
	if (original) await rewriteUser(ctx, id, { displayName: RESET_NAME });
	// The alerts that were sent about a hidden post are deleted, because they quote its title.
	await sql`delete from notices where kind in ('same_day_post', 'saved_search')
		and subject_id = any(array(select id from posts where ${postsOf(id)}))`.execute(ctx.db);
}

/**
 * Lifts a hold, and says whether there was one. With `restores`, a message also gets its old
 * content back, and a user the old name and profile.
 */
export async function showTarget(ctx, target, { restores }) {
	const hold = await liftHold(ctx, target.type, target.id);
	if (!hold) return false;
	const rewrite = target.type === "message" ? rewriteMessage : rewriteUser;
	if (restores && hold.original) await rewrite(ctx, target.id, hold.original);
	await announceReleased(ctx, postsOf(target.id));
	await refreshReaders(ctx, target);
	return true;
}
