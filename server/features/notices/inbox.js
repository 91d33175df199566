import { DAY_MS } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { newestFirst } from "../../platform/paging.js";
import { isAbout } from "./notify.js";
import { isUnread, liveParts } from "./subjects.js";

const KEPT_MS = 90 * DAY_MS;
const SWEPT_A_BATCH = 2000;

export async function listNotices(ctx, userId, page) {
	const { subject, who } = await liveParts();
	const readAt = sql`case when not ${await isUnread(ctx)} then coalesce(read_at, created_at) end`;
	return newestFirst(
		ctx.db
			.selectFrom("notices")
			.select([
				"id",
				"kind",
				"data",
				"createdAt",
				readAt.as("readAt"),
				subject.as("subject"),
				who.as("who"),
			])
			.where("userId", "=", userId),
		page,
		{ time: "notices.createdAt", key: "notices.id" },
	);
}

export async function countUnreadNotices(ctx, userId) {
	const rows = await ctx.db
		.selectFrom("notices")
		.select((eb) => ["kind", eb.fn.countAll().as("count")])
		.where("userId", "=", userId)
		.where(await isUnread(ctx))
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

/**
 * Deletes other people's notices about the rows that an account owns in `table`, because they quote
 * those rows' titles.
 */
export const eraseNoticesAbout = (ctx, table, ownerId) =>
	ctx.db
		.deleteFrom("notices")
		.where(isAbout(sql`array(select id from ${sql.table(table)} where owner_id = ${ownerId})`))
		.execute();

export async function sweepNotices(ctx) {
	const { numAffectedRows } = await sql`
		delete from notices where id = any(array(
			select id from notices where created_at <= ${new Date(ctx.clock.now() - KEPT_MS)}
			limit ${SWEPT_A_BATCH} for update skip locked))`.execute(ctx.db);
	return Number(numAffectedRows) === SWEPT_A_BATCH;
}
