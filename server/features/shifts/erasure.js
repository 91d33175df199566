// The hours are kept for the other side, and are deleted with their hire. The deleted user's notes
// on them are erased.
import { sql } from "kysely";
import { applyMove, lockOwnShift } from "./changing.js";

/**
 * By this point the hire has been ended as of today, so these are the last shifts that anyone could
 * be waiting for.
 */
const comingShifts = (ctx, userId) =>
	ctx.db
		.selectFrom("shifts")
		.select("id")
		.where(sql`(owner_id = ${userId} or seeker_id = ${userId})`)
		.where("status", "in", ["scheduled", "confirmed"])
		.where("startsAt", ">", ctx.clock.now())
		.execute();

async function callOff(ctx, userId, { id }) {
	const locked = await lockOwnShift(ctx, userId, id);
	const event = { kind: "cancelled" };
	await applyMove(ctx, locked, { status: "cancelled", cancelledBy: locked.side, event });
}

async function prepare(ctx, userId) {
	await sql`update shifts set reply = null where seeker_id = ${userId} and reply is not null`.execute(
		ctx.db,
	);
	await sql`
		update shifts set proposal = proposal || '{"note": ""}'
		where (owner_id = ${userId} and proposal ->> 'by' = 'owner')
			or (seeker_id = ${userId} and proposal ->> 'by' = 'worker')`.execute(ctx.db);
}

const parties = ["ownerId", "seekerId"];

export default {
	windUp: { list: comingShifts, end: callOff },
	prepare,
	spared: { shifts: parties, shiftPlans: parties },
};
