// An application or offer outlives its post. It shows its own copy of the terms, beside the
// post's present status and whatever has changed since.
import { changedTerms, POST_TERMS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";
import { isOpen } from "../posts/post.js";

/** The rows of "applications" or "offers", with what `presentWithPost` needs. */
export function selectWithPost(ctx, table) {
	const terms = Object.fromEntries(POST_TERMS.map((term) => [term, sql.ref(`posts.${term}`)]));
	const postNow = sql`(select ${jsonBuildObject({ ...terms, isOpen: isOpen(ctx) })} from posts
		where posts.id = ${sql.ref(`${table}.jobPostId`)} and posts.deleted_at is null)`;
	const displayName = sql`(select display_name from users where id = ${sql.ref(`${table}.seekerId`)})`;
	return ctx.db
		.selectFrom(table)
		.selectAll(table)
		.select([postNow.as("postNow"), displayName.as("displayName")]);
}

export const presentWithPost = ({ postCopy, postNow, ...record }) => ({
	...record,
	post: { ...postCopy, status: postNow?.isOpen ? "open" : "closed", deleted: !postNow },
	postChanges: postNow ? changedTerms(postCopy, postNow) : {},
});

/** A condition: the user is the row's seeker or its owner. */
export const isParty = (userId) => sql`${userId} in (seeker_id, owner_id)`;
