import { MAX_SHOPS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { countOwned } from "../../platform/owned.js";
import { newestFirst } from "../../platform/paging.js";
import { defineRefusals, notFound } from "../../platform/refusals.js";
import { notBlocked } from "../blocks/blocks.js";
import { notHeld } from "../holds/holds.js";
import { assertOwnPhotos } from "../photos/ownership.js";
import { recordFirstSize } from "./sizes.js";

const refusals = defineRefusals({
	too_many_shops: {
		status: 409,
		ko: `가게는 ${MAX_SHOPS}곳까지 등록할 수 있어요.`,
		en: `An account may have at most ${MAX_SHOPS} shops.`,
	},
});

/** These are the columns that a list of shops shows. */
export const ROW_COLUMNS = [
	"id",
	"name",
	"category",
	"cuisine",
	"addressText",
	"lat",
	"lng",
	"photoUrls",
	"hours",
	"intro",
	"createdAt",
	sql`shops.business_checked_at is not null`.as("businessChecked"),
];

export const SHOP_COLUMNS = [
	...ROW_COLUMNS,
	"directions",
	"ownerId",
	"promoted",
	"fiveOrMoreStaff",
	"businessNumber",
];

const shopsOf = (ctx, ownerId) =>
	ctx.db.selectFrom("shops").select(SHOP_COLUMNS).where("ownerId", "=", ownerId);

export const listOwnShops = (ctx, ownerId, page) =>
	newestFirst(shopsOf(ctx, ownerId), page, { time: "createdAt", key: "id" });

/**
 * Reads an owner's shop, or throws a 404. Within a transaction it also locks the shop, so that a
 * post cannot copy a position that is being changed.
 */
export const ownShop = (ctx, ownerId, id) =>
	shopsOf(ctx, ownerId)
		.where("id", "=", id)
		.$if(ctx.db.isTransaction, (shop) => shop.forNoKeyUpdate())
		.executeTakeFirstOrThrow(notFound);

/** Only its owner is given a shop's business number. */
export async function readShop(ctx, viewerId, id) {
	const { businessNumber, ...shop } = await ctx.db
		.selectFrom("shops")
		.select(SHOP_COLUMNS)
		.where("id", "=", id)
		.where(notBlocked(viewerId, "shops.ownerId"))
		.where(sql`(shops.owner_id = ${viewerId} or ${notHeld("shop", "shops.id")})`)
		.executeTakeFirstOrThrow(notFound);
	return shop.ownerId === viewerId ? { ...shop, businessNumber } : shop;
}

export const assertShopPhotos = (ctx, ownerId, urls = []) =>
	assertOwnPhotos(ctx, { ownerId, urls, purpose: "shop", field: "photoUrls" });

export const createShop = (ctx, ownerId, fields) =>
	transact(ctx, async (ctx) => {
		if ((await countOwned(ctx, "shops", ownerId)) >= MAX_SHOPS) throw refusals.too_many_shops();
		await assertShopPhotos(ctx, ownerId, fields.photoUrls);
		const shop = await ctx.db
			.insertInto("shops")
			.values({ ...fields, ownerId, createdAt: ctx.clock.now() })
			.returning(SHOP_COLUMNS)
			.executeTakeFirst();
		await recordFirstSize(ctx, shop);
		return shop;
	});
