import { sql } from "kysely";
import { notBlocked } from "../blocks/blocks.js";

const post = sql`
	select title, shop_name as place from posts
	where posts.id = notices.subject_id and posts.deleted_at is null
		and ${notBlocked(sql.ref("notices.userId"), "posts.ownerId")}`;

export default { subjects: { post } };
