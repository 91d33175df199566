// Whether a shop has five or more staff decides its premiums, from the day on which that changes.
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

/** A shop's `[{ from, fiveOrMoreStaff }]` in date order. They are kept after the shop is deleted. */
export const sizesOf = (ctx, shopId) =>
	ctx.db
		.selectFrom("shopSizes")
		.select(["since as from", "fiveOrMoreStaff"])
		.where("shopId", "=", shopId)
		.orderBy("since")
		.execute();
