import { spendQuota } from "../../platform/quotas.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { findTarget } from "./targets.js";

/**
 * Files a report, or rewords the reporter's open one on the same target. Blocks are not consulted
 * and the author is not answered, since either would give away a confidential listing's seller.
 */
export async function fileReport(ctx, reporterId, report) {
	const target = await findTarget(ctx, report.targetType, report.targetId);
	if (!target || target.readers?.includes(reporterId) === false) throw notFound();
	const { authorId, excerpt } = target;
	if (authorId === reporterId) throw commonRefusals.self_dealing();

	await spendQuota(ctx, "reports", reporterId);
	return ctx.db
		.insertInto("reports")
		.values({ ...report, reporterId, authorId, excerpt, createdAt: ctx.clock.now() })
		.onConflict((conflict) =>
			conflict
				.columns(["targetId", "targetType", "reporterId"])
				.where("closedAt", "is", null)
				.doUpdateSet({ reason: report.reason, details: report.details }),
		)
		.returning(["id", "reporterId", "targetType", "targetId", "reason", "details", "createdAt"])
		.executeTakeFirstOrThrow();
}
