// A reminder's due time is cleared in the transaction that sends it, so it is sent once, even
// across restarts and nodes. The worker's answer clears that time too, so there is never a queued
// reminder to cancel.
import { hasBegun, isOver } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { deliver, draftOf } from "../notices/notify.js";

const BATCH = 200;

async function takeDue(ctx, column) {
	const due = ctx.db
		.selectFrom("shifts")
		.select("id")
		.where(column, "<=", ctx.clock.now())
		.orderBy(column)
		.limit(BATCH)
		.forUpdate()
		.skipLocked();
	return ctx.db
		.updateTable("shifts")
		.set(column, null)
		.where(sql`id = any(array${due})`)
		.returning(["id as shiftId", "ownerId", "seekerId", "date", "startTime", "startsAt", "endsAt"])
		.execute();
}

/**
 * Sends one batch of reminders, and says whether there was one. After downtime, a reminder that
 * would come too late is dropped.
 */
export async function sendReminders(ctx) {
	const now = ctx.clock.now();
	const [toAsk, toWarn] = [await takeDue(ctx, "askAt"), await takeDue(ctx, "warnAt")];
	const questions = toAsk
		.filter((shift) => !isOver(shift, now))
		.map(({ seekerId, ...shift }) => ({
			...draftOf("shift_to_confirm", { ...shift, by: "owner" }, {}),
			userId: seekerId,
		}));
	const warnings = toWarn
		.filter((shift) => !hasBegun(shift, now))
		.map(({ ownerId, seekerId, ...shift }) => ({
			...draftOf("shift_unconfirmed", { ...shift, by: "worker" }, { actorId: seekerId }),
			userId: ownerId,
		}));
	await deliver(ctx, [...questions, ...warnings]);
	return toAsk.length + toWarn.length > 0;
}
