import { sql } from "kysely";
import { spendQuota } from "../../platform/quotas.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { notify } from "../notices/notify.js";
import { announceCase, refreshConsoles } from "../screening/reviews.js";
import { findTarget, findTargetOfChat } from "./targets.js";

/**
 * Files a report, or updates the reporter's open report on the same target. It ignores blocks, and
 * its answer does not name the author, since either could reveal a confidential listing's seller.
 */
export async function fileReport(ctx, reporterId, report) {
	const { targetType, targetId } = report;
	const target =
		(await findTarget(ctx, targetType, targetId)) ??
		(await findTargetOfChat(ctx, reporterId, targetType, targetId));
	if (!target || target.readers?.includes(reporterId) === false) throw notFound();
	const { authorId, excerpt } = target;
	if (authorId === reporterId) throw commonRefusals.self_dealing();

	await spendQuota(ctx, "reports", reporterId);
	const { isNew, ...filed } = await ctx.db
		.insertInto("reports")
		.values({ ...report, reporterId, authorId, excerpt, createdAt: ctx.clock.now() })
		.onConflict((conflict) =>
			conflict
				.columns(["targetId", "targetType", "reporterId"])
				.where("closedAt", "is", null)
				.doUpdateSet({ reason: report.reason, details: report.details }),
		)
		.returning(["id", "reporterId", "targetType", "targetId", "reason", "details", "createdAt"])
		.returning(sql`xmax = 0`.as("isNew"))
		.executeTakeFirstOrThrow();
	if (isNew) await announceCase(ctx, "report");
	return filed;
}

/**
 * Closes the open reports that have all the values in `match`, and gives them. A reporter learns
 * only whether the operator acted, since a suspension could link a concealed seller to a shop.
 */
export async function closeReports(ctx, match, outcome) {
	const closed = await ctx.db
		.updateTable("reports")
		.set({ closedAt: ctx.clock.now(), outcome })
		.where((eb) => eb.and(match))
		.where("closedAt", "is", null)
		.returning(["id", "reporterId", "targetType"])
		.execute();
	// A report against a deleted account is kept only while it is open.
	await sql`delete from reports using users
		where reports.id = any(${closed.map(({ id }) => id)}) and users.id = author_id and deleted_at is not null`.execute(
		ctx.db,
	);
	const status = outcome === "dismissed" ? "dismissed" : "acted";
	for (const { reporterId, targetType } of closed)
		await notify(ctx, [reporterId], "report_closed", { status, targetType });
	await refreshConsoles(ctx);
	return closed;
}
