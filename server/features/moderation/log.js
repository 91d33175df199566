import { MINUTE_MS } from "@local-part-time-job/domain";

/**
 * An open screen fetches its case again and again, so fetches within this time are logged as one
 * look.
 */
const ONE_LOOK_MS = 10 * MINUTE_MS;

/** Logs an operator's action. `operatorId` is null if it came from the command line. */
export const logAction = (ctx, operatorId, action, target = {}, { reason, note } = {}) =>
	ctx.db
		.insertInto("operatorLog")
		.values({
			operatorId,
			action,
			targetType: target.type,
			targetId: target.id,
			authorId: target.authorId,
			reason,
			note,
			createdAt: ctx.clock.now(),
		})
		.execute();

/** Notes that an operator saw a target's case or, with no target, the queue. */
export async function logLook(ctx, operatorId, target) {
	const action = target ? "view" : "list";
	const recent = await ctx.db
		.selectFrom("operatorLog")
		.select("id")
		.where("createdAt", ">", new Date(ctx.clock.now() - ONE_LOOK_MS))
		.where("action", "=", action)
		.where("operatorId", "is not distinct from", operatorId)
		.where("targetId", "is not distinct from", target?.id ?? null)
		.executeTakeFirst();
	if (!recent) await logAction(ctx, operatorId, action, target);
}
