// These are the conditions and queries on posts that other features use.
import { postRecord, postStatusAt, VENUES } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { notFound } from "../../platform/refusals.js";
import { refreshCandidates } from "./audience.js";

/**
 * An SQL condition that is true of an open post. A post whose time has passed counts as closed at
 * once, before a timer has stored that. A held post is not open either, because the database stores
 * "held" in place of "open" while the post or its shop is under a hold.
 */
export const isOpenAt = (now) => sql`(posts.status = 'open' and posts.closes_at > ${now})`;

export const isOpen = (ctx) => isOpenAt(ctx.clock.now());

/** The same condition from the owner's point of view, for whom a held post still counts as open. */
export const isOpenOrHeld = (ctx) =>
	sql`(posts.status in ('open', 'held') and posts.closes_at > ${ctx.clock.now()})`;

/**
 * These are the columns of a post that the API gives. The table's other columns only speed up
 * searches.
 */
export const POST_COLUMNS = [
	"id",
	...Object.keys(postRecord.fields),
	"weekdaysChosen",
	"adultsOnlyByShop",
	"ownerId",
	"shopName",
	"lat",
	"lng",
	"createdAt",
	"publishedAt",
	"closesAt",
	"held",
	"shopChecked",
];

/** Gives a post with its status as of now. A held post is shown to its owner as open. */
export function presentPost(ctx, post) {
	const status = post.status === "held" ? "open" : post.status;
	return { ...post, status: postStatusAt({ ...post, status }, ctx.clock.now()) };
}

/**
 * Reads an owner's post, or throws a 404. With `lock`, nothing else can change it until the
 * transaction ends.
 */
export async function ownPost(ctx, ownerId, id, { lock = false } = {}) {
	const post = await ctx.db
		.selectFrom("posts")
		.select(POST_COLUMNS)
		.where("id", "=", id)
		.where("ownerId", "=", ownerId)
		.where("deletedAt", "is", null)
		.$if(lock, (select) => select.forUpdate())
		.executeTakeFirstOrThrow(notFound);
	return presentPost(ctx, post);
}

/**
 * A condition for a select that locks a post in order to add a row that names its owner. It locks the
 * owner first, as deleting the account does, so that the two cannot deadlock.
 */
export const ownerLockedFirst = sql`exists (select from users where id = posts.owner_id for key share)`;

/**
 * The expiry is stored, so that reopening a post does not revive the offers that ended when it
 * closed.
 */
export const expireOffersOf = (ctx, postIds) =>
	ctx.db
		.updateTable("offers")
		.set({ status: "expired" })
		.where(sql`job_post_id = any(${postIds})`)
		.where("status", "=", "sent")
		.execute();

/** Closes the posts that meet an SQL condition, and gives them. */
export async function closePosts(ctx, condition, changes) {
	const closed = await ctx.db
		.updateTable("posts")
		.set({ status: "closed", ...changes })
		.where(condition)
		.returning(["id", "ownerId", "title", "startDate"])
		.execute();
	if (closed.length === 0) return closed;
	const ids = closed.map((post) => post.id);
	await expireOffersOf(ctx, ids);
	await refreshCandidates(ctx, sql`id = any(${ids})`);
	return closed;
}

/** Deletes a post for everyone. Its row is kept for the owner's hiring report. */
export const removePost = (ctx, id) =>
	closePosts(ctx, sql`id = ${id} and deleted_at is null`, { deletedAt: ctx.clock.now() });

const copiedFrom = ({ name, lat, lng }) => ({ shopName: name, lat, lng });

/**
 * Gives the columns of a post that come from its shop. The `adultsOnly` passed in is the owner's
 * own choice, which a drink-led shop overrides.
 */
export function columnsFromShop(shop, { adultsOnly }) {
	const adultsOnlyByShop = Boolean(VENUES[shop.category].drinkLed) && !adultsOnly;
	return {
		shopId: shop.id,
		ownerId: shop.ownerId,
		...copiedFrom(shop),
		adultsOnly: adultsOnly || adultsOnlyByShop,
		adultsOnlyByShop,
	};
}

/** Brings a shop's posts in line with it after it has changed. */
export function followShop(ctx, shop) {
	const isChosen = sql`(adults_only and not adults_only_by_shop)`;
	const age = VENUES[shop.category].drinkLed
		? { adultsOnly: true, adultsOnlyByShop: sql`not ${isChosen}` }
		: { adultsOnly: isChosen, adultsOnlyByShop: false };
	return ctx.db
		.updateTable("posts")
		.set({ ...copiedFrom(shop), ...age })
		.where("shopId", "=", shop.id)
		.execute();
}
