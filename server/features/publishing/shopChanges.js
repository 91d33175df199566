// This file adds, changes and deletes shops, and carries each change over to the shop's posts.
import { settledPay } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { refreshActivity } from "../posts/activity.js";
import { refreshCandidates } from "../posts/audience.js";
import { followShop, POST_COLUMNS } from "../posts/post.js";
import { screenShop } from "../screening/screen.js";
import { assertShopPhotos, createShop, ownShop, SHOP_COLUMNS } from "../shops/shop.js";
import { recordSizeChange } from "../shops/sizes.js";
import { announceReleased } from "./announce.js";

/**
 * A shop with five or more staff owes night and overtime premiums, so the same daily or monthly
 * amount comes to a lower hourly wage.
 */
async function settleQuotedPay(ctx, shop) {
	const posts = await ctx.db
		.selectFrom("posts")
		.select(POST_COLUMNS)
		.where("shopId", "=", shop.id)
		.where("payType", "<>", "hourly")
		.where("deletedAt", "is", null)
		.forNoKeyUpdate()
		.execute();
	for (const post of posts)
		await ctx.db
			.updateTable("posts")
			.set(settledPay(post, shop))
			.where("id", "=", post.id)
			.execute();
}

export const addShop = (ctx, ownerId, fields) =>
	transact(ctx, async (ctx) => {
		const shop = await createShop(ctx, ownerId, fields);
		await screenShop(ctx, shop);
		return shop;
	});

export const changeShop = (ctx, ownerId, id, changes) =>
	transact(ctx, async (ctx) => {
		const before = await ownShop(ctx, ownerId, id);
		const alters = (...fields) =>
			fields.some((field) => field in changes && changes[field] !== before[field]);
		if (Object.keys(changes).length === 0) return before;

		await assertShopPhotos(ctx, ownerId, changes.photoUrls);
		const shop = await ctx.db
			.updateTable("shops")
			.set({ ...changes, ...(alters("businessNumber", "name") && { businessCheckedAt: null }) })
			.where("id", "=", id)
			.returning(SHOP_COLUMNS)
			.executeTakeFirst();
		if (alters("fiveOrMoreStaff")) {
			await recordSizeChange(ctx, shop);
			await settleQuotedPay(ctx, shop);
			await refreshActivity(ctx, sql`shop_id = ${id} and pay_type <> 'hourly'`);
		}
		if (alters("name", "lat", "lng", "category")) await followShop(ctx, shop);
		if (alters("name", "lat", "lng", "addressText", "fiveOrMoreStaff"))
			await refreshCandidates(ctx, sql`shop_id = ${id}`);
		if (await screenShop(ctx, shop)) await announceReleased(ctx, sql`shop_id = ${id}`);
		return shop;
	});

/** Deletes a shop and its posts. Applications to them are kept, and show the post as closed. */
export const removeShop = (ctx, id) =>
	transact(ctx, async (ctx) => {
		await refreshCandidates(ctx, sql`shop_id = ${id}`);
		await ctx.db.deleteFrom("shops").where("id", "=", id).execute();
	});
