import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";

const recipient = sql`(select shops.name from shifts join shops on shops.id = shifts.shop_id
	where shifts.id = shift_id and shifts.seeker_id = user_id)`;

/** The law requires that each viewing of the log is itself logged. */
export async function listLocationUses(ctx, userId, page) {
	if (!page.cursor) {
		await ctx.locationLog.flushFor(userId);
		ctx.locationLog.note(userId, "viewed");
	}
	return newestFirst(
		ctx.db
			.selectFrom("locationUses")
			.select(["id", "purpose", "usedAt", "uses", recipient.as("shopName")])
			.where("userId", "=", userId),
		page,
		{ time: "usedAt", key: "id" },
	);
}
