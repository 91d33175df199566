import { sql } from "kysely";

const joined = (...columns) =>
	sql`concat_ws(' / ', ${sql.join(columns.map((column) => sql`nullif(${sql.ref(column)}, '')`))})`.as(
		"excerpt",
	);

/** For each kind of target, a select of its `authorId` and of its words as an `excerpt`. */
const TARGETS = {
	user: (db, id) =>
		db
			.selectFrom("users")
			.leftJoin("talentProfiles", "talentProfiles.userId", "users.id")
			.select(["users.id as authorId", joined("displayName", "intro")])
			.where("users.id", "=", id)
			.where("deletedAt", "is", null),
	shop: (db, id) =>
		db
			.selectFrom("shops")
			.select(["ownerId as authorId", joined("name", "addressText", "intro")])
			.where("id", "=", id),
	post: (db, id) =>
		db
			.selectFrom("posts")
			.select(["ownerId as authorId", joined("title", "shopName", "description")])
			.where("id", "=", id)
			.where("publishedAt", "is not", null),
	premises: (db, id) =>
		db
			.selectFrom("listings")
			.select(["ownerId as authorId", joined("title", "description")])
			.where("id", "=", id),
	message: (db, id) =>
		db
			.selectFrom("messages")
			.innerJoin("threads", "threads.id", "messages.threadId")
			.select([
				"senderId as authorId",
				joined("body", "photoUrl"),
				sql`array[host_id, guest_id]`.as("readers"),
			])
			.where("messages.id", "=", id),
};

/** `{ authorId, excerpt, readers? }`, or undefined. With `readers`, only they may see the target. */
export const findTarget = (ctx, type, id) => TARGETS[type](ctx.db, id).executeTakeFirst();
