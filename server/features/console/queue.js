// This file joins reports and reviews into one list of cases.
import { id } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { z } from "zod";
import { cursorTime, newestFirst, readCursor, toPage } from "../../platform/paging.js";
import { isOperator } from "../holds/holds.js";
import { logLook } from "../moderation/log.js";
import { ownHolds } from "../moderation/standing.js";
import { TARGET_STANDS } from "../moderation/targets.js";

const SHARED = sql`id, target_type, target_id, author_id, excerpt, details, created_at, closed_at, outcome`;

/**
 * A report stays in the queue after its target is deleted, but a review does not, since there is
 * nothing left to review.
 */
export const cases = (ctx) =>
	ctx.db.selectFrom(
		sql`(
			select ${SHARED}, 'report' as kind, reason, reporter_id, '[]'::jsonb as findings, null as photo_url
			from reports
			union all
			select ${SHARED}, kind, null, null, findings, photo_url
			from reviews where closed_at is not null or ${TARGET_STANDS})`.as("cases"),
	);

const nameOf = (column) =>
	sql`(select display_name from users where users.id = ${sql.ref(column)})`;

const position = z.tuple([cursorTime, id]);

/** Lists open cases with the oldest first, or closed ones with the most recently decided first. */
export async function listCases(ctx, operatorId, { status, cursor, limit }) {
	await logLook(ctx, operatorId);
	const rows = cases(ctx)
		.select(["id", "kind", "targetType", "excerpt", "reason", "findings", "details"])
		.select(["createdAt", "closedAt", "outcome", nameOf("authorId").as("authorName")]);
	if (status === "closed") {
		const closed = rows.where("closedAt", "is not", null);
		return newestFirst(closed, { cursor, limit }, { time: "closedAt", key: "id" });
	}
	const page = await rows
		.where("closedAt", "is", null)
		.$if(Boolean(cursor), (open) =>
			open.where(sql`(created_at, id) > (${sql.join(readCursor(cursor, position))})`),
		)
		.orderBy("createdAt")
		.orderBy("id")
		.limit(limit + 1)
		.execute();
	return toPage(page, limit, (row) => [row.createdAt.getTime(), row.id]);
}

export const listLog = (ctx, page) =>
	newestFirst(
		ctx.db
			.selectFrom("operatorLog")
			.select(["id", "operatorId", "action", "targetType", "targetId", "reason", "note"])
			.select(["createdAt", nameOf("operatorId").as("operatorName")])
			.select(nameOf("authorId").as("authorName")),
		page,
		{ time: "createdAt", key: "id" },
	);

/**
 * Gives the counts that the Profile tab shows. `openCases` is null unless the user is an operator.
 */
export function readStanding(ctx, userId) {
	const count = (select) => select.select(sql`count(*)`.as("count"));
	const open = count(cases(ctx).where("closedAt", "is", null));
	return ctx.db
		.selectNoFrom([
			count(ownHolds(ctx, userId)).as("holds"),
			sql`case when ${isOperator(userId)} then ${open} end`.as("openCases"),
		])
		.executeTakeFirst();
}
