import { changedTerms, COPIED_FIELDS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";
import { isOpen, ownerLockedFirst } from "../posts/post.js";
import { refusals } from "./refusals.js";

/**
 * The address of a row of `posts`. It is one of the terms, although only the shop's row stores it.
 */
const addressOfPost = sql`(select address_text from shops where shops.id = posts.shop_id)`;

/**
 * Selects the present terms of the post whose id is in `column`, with `isOpen` and `held`. The
 * result is null once the post is deleted.
 */
export function postNow(ctx, column) {
	const fields = Object.fromEntries(COPIED_FIELDS.map((name) => [name, sql.ref(`posts.${name}`)]));
	return sql`(select ${jsonBuildObject({ ...fields, addressText: addressOfPost, isOpen: isOpen(ctx), held: sql`posts.held` })}
		from posts where posts.id = ${sql.ref(column)} and posts.deleted_at is null)`;
}

/**
 * Reads a published post with its address, and locks it so that it cannot close or change until the
 * commit.
 */
export const holdPost = (ctx, id) =>
	ctx.db
		.selectFrom("posts")
		.selectAll()
		.select(addressOfPost.as("addressText"))
		.where("id", "=", id)
		.where("publishedAt", "is not", null)
		.where(ownerLockedFirst)
		.forShare()
		.executeTakeFirst();

export function assertTermsAsSeen(post, seenTerms = {}) {
	if (Object.keys(changedTerms(seenTerms, post)).length > 0) throw refusals.terms_changed();
}
