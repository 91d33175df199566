import { sql } from "kysely";
import { notBlocked } from "../blocks/blocks.js";
import { isOpen } from "./post.js";

const post = sql`
	select title, shop_name as place from posts
	where posts.id = notices.subject_id and posts.deleted_at is null
		and (not posts.held or posts.owner_id = notices.user_id)
		and ${notBlocked(sql.ref("notices.userId"), "posts.ownerId")}`;

/**
 * An SQL condition on `notices` that is true if the reader can no longer see the post, because it
 * was deleted, is held, or belongs to a blocked owner.
 */
export const postIsGone = () => sql`not exists (${post})`;

const postIsNotOpen = (ctx) =>
	sql`not exists (select from posts where posts.id = notices.subject_id and ${isOpen(ctx)})`;

export default {
	subjects: { post },
	settled: {
		same_day_post: postIsNotOpen,
		saved_search: postIsNotOpen,
		post_closed_by_wage: postIsGone,
	},
};
