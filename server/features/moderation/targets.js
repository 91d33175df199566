import { sql } from "kysely";

const joined = (...columns) =>
	sql`concat_ws(' / ', ${sql.join(columns.map((column) => sql`nullif(${sql.ref(column)}, '')`))})`.as(
		"excerpt",
	);

/**
 * A label is stored in notices, which must never name a person or quote a chat, so these targets
 * have none.
 */
const NO_LABEL = sql`''`.as("label");

const person = (db, id) =>
	db
		.selectFrom("users")
		.leftJoin("talentProfiles", "talentProfiles.userId", "users.id")
		.select(["users.id as authorId", NO_LABEL, joined("displayName", "intro")])
		.where("users.id", "=", id);

/**
 * For each kind of target, this selects its `authorId`, its `label`, and its words as an `excerpt`.
 */
const TARGETS = {
	user: person,
	account: person,
	shop: (db, id) =>
		db
			.selectFrom("shops")
			.select(["ownerId as authorId", "name as label", "photoUrls"])
			.select(joined("name", "businessNumber", "addressText", "hours", "directions", "intro"))
			.where("id", "=", id),
	post: (db, id) =>
		db
			.selectFrom("posts")
			.select(["ownerId as authorId", "title as label", "hourlyWage", "deletedAt"])
			.select(joined("title", "shopName", "eventName", "monthlyPayNote", "description"))
			.where("id", "=", id)
			.where("publishedAt", "is not", null),
	premises: (db, id) =>
		db
			.selectFrom("listings")
			.select(["ownerId as authorId", "title as label", "photoUrls"])
			.select(joined("title", "addressText", "description"))
			.where("id", "=", id),
	message: (db, id) =>
		db
			.selectFrom("messages")
			.innerJoin("threads", "threads.id", "messages.threadId")
			.select(["senderId as authorId", NO_LABEL, "removed as isRemoved", joined("body")])
			.select(["photoUrl", sql`array[host_id, guest_id]`.as("readers")])
			.where("messages.id", "=", id),
};

/**
 * Finds a target as `{ type, id, authorId, label, excerpt, readers? }`, or gives undefined. If it
 * has `readers`, only those users may see it.
 */
export async function findTarget(ctx, type, id) {
	const found = await TARGETS[type](ctx.db, id).executeTakeFirst();
	return found && { ...found, type, id };
}

/** A deleted post or listing still has its chats, and a chat's guest can report it from there. */
export const findTargetOfChat = (ctx, guestId, type, id) =>
	ctx.db
		.selectFrom("threads")
		.select(["hostId as authorId", "title as excerpt"])
		.where("subjectId", "=", id)
		.where("guestId", "=", guestId)
		.where(sql`${type} = case context_type when 'premises' then 'premises' else 'post' end`)
		.executeTakeFirst();

/** An SQL condition on `holds` or `reviews` that is true if the target has not been deleted. */
export const TARGET_STANDS = sql`(case target_type
	when 'post' then exists (select from posts where posts.id = target_id and posts.deleted_at is null)
	when 'shop' then exists (select from shops where shops.id = target_id)
	when 'premises' then exists (select from listings where listings.id = target_id)
	else true end)`;
