import { DAY_MS } from "@local-part-time-job/domain";
import { newestFirst } from "../../platform/paging.js";

const KEPT_MS = 90 * DAY_MS;

export const listNotices = (ctx, userId, page) =>
	newestFirst(
		ctx.db
			.selectFrom("notices")
			.select(["id", "kind", "data", "createdAt", "readAt"])
			.where("userId", "=", userId),
		page,
		{ time: "notices.createdAt", key: "notices.id" },
	);

export async function countUnreadNotices(ctx, userId) {
	const rows = await ctx.db
		.selectFrom("notices")
		.select((eb) => ["kind", eb.fn.countAll().as("count")])
		.where("userId", "=", userId)
		.where("readAt", "is", null)
		.groupBy("kind")
		.execute();
	return {
		count: rows.reduce((sum, { count }) => sum + count, 0),
		byKind: Object.fromEntries(rows.map(({ kind, count }) => [kind, count])),
	};
}

export const markNoticesRead = (ctx, userId, { id, kinds }) =>
	ctx.db
		.updateTable("notices")
		.set({ readAt: ctx.clock.now() })
		.where("userId", "=", userId)
		.where("readAt", "is", null)
		.$if(id !== undefined, (update) => update.where("id", "=", id))
		.$if(kinds !== undefined, (update) => update.where("kind", "in", kinds))
		.execute();

export const sweepNotices = (ctx) =>
	ctx.db
		.deleteFrom("notices")
		.where("createdAt", "<=", new Date(ctx.clock.now() - KEPT_MS))
		.execute();
