// A shop with five or more staff must pay premiums for overtime, night and holiday work. Each
// change of size is stored with its date, so that earlier days keep the old rule.
import { koreanDate } from "@local-part-time-job/domain";

const ALWAYS = "2000-01-01";

const store = (ctx, { id: shopId, fiveOrMoreStaff }, since) =>
	ctx.db
		.insertInto("shopSizes")
		.values({ shopId, since, fiveOrMoreStaff })
		.onConflict((conflict) =>
			conflict.columns(["shopId", "since"]).doUpdateSet({ fiveOrMoreStaff }),
		)
		.execute();

export const recordFirstSize = (ctx, shop) => store(ctx, shop, ALWAYS);

export const recordSizeChange = (ctx, shop) => store(ctx, shop, koreanDate(ctx.clock.now()));

/**
 * Gives a shop's sizes as `[{ from, fiveOrMoreStaff }]`, in date order. They are kept after the
 * shop is deleted.
 */
export const sizesOf = (ctx, shopId) =>
	ctx.db
		.selectFrom("shopSizes")
		.select(["since as from", "fiveOrMoreStaff"])
		.where("shopId", "=", shopId)
		.orderBy("since")
		.execute();
