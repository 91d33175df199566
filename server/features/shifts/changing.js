// Every change that a person makes to a shift goes through this file.
import { NOTICE_KINDS } from "@local-part-time-job/domain";
import { transact } from "../../platform/context.js";
import { notFound } from "../../platform/refusals.js";
import { tellChanged } from "../../platform/topics.js";
import { lockOwnHire } from "../hires/hire.js";
import { tellOtherSide } from "../hires/result.js";
import { readShift } from "./reading.js";
import { refusals } from "./refusals.js";
import { saveShifts } from "./store.js";

const MOST_EVENTS = 100;
/**
 * These events are allowed even when the history is full. They cannot be repeated without some
 * other event in between, and they are too important to refuse.
 */
const ALWAYS_ALLOWED = ["clocked_in", "clocked_out", "agreed", "cancelled", "no_show"];

/**
 * Locks a user's shift and its hire, and gives `{ shift, hire, side }`. If `only` names a side, a
 * user on the other side gets a 404.
 */
export async function lockOwnShift(ctx, userId, id, only) {
	const row = ctx.db.selectFrom("shifts").selectAll().where("id", "=", id);
	const { hireId } = await row.executeTakeFirstOrThrow(notFound);
	const { hire, side } = await lockOwnHire(ctx, userId, { id: hireId });
	if (only && side !== only) throw notFound();
	return { hire, side, shift: await row.forUpdate().executeTakeFirstOrThrow(notFound) };
}

/** Refreshes both sides' screens, and tells the other side if the event has a notice. */
export async function announce(ctx, { hire, side, shift }, { kind, minutes }) {
	tellChanged(ctx, [hire.ownerId, hire.seekerId], ["shifts"]);
	const details = { ...shift, shiftId: shift.id, minutes };
	if (`shift_${kind}` in NOTICE_KINDS)
		await tellOtherSide(ctx, hire, side, `shift_${kind}`, details);
}

/** Notes on the hire that work has been done, after which it can no longer be cancelled. */
async function markWorked(ctx, hire, { date }) {
	if (hire.lastWorkedDay >= date) return;
	await ctx.db
		.updateTable("hires")
		.set({ lastWorkedDay: date })
		.where("id", "=", hire.id)
		.execute();
	tellChanged(ctx, [hire.ownerId, hire.seekerId], ["hires"]);
}

/**
 * Stores the result of a move, `{ event, ...columns }`, and adds the event to the history that both
 * sides can read.
 */
export async function applyMove(ctx, locked, { event, ...columns }) {
	const { shift, hire, side } = locked;
	if (shift.history.length >= MOST_EVENTS && !ALWAYS_ALLOWED.includes(event.kind))
		throw refusals.too_many_changes();
	const entry = { at: ctx.clock.now().toISOString(), by: side, ...event };
	const changed = { ...shift, ...columns, history: [...shift.history, entry] };
	if (changed.status !== "scheduled") Object.assign(changed, { askAt: null, warnAt: null });
	await saveShifts(ctx, [changed]);
	if (["working", "done"].includes(changed.status)) await markWorked(ctx, hire, changed);
	await announce(ctx, { ...locked, shift: changed }, event);
	return changed;
}

/**
 * Runs `moves` in order on a user's locked shift, and gives the shift as it then reads. Each move
 * gets `{ ctx, shift, hire, side, now }`, and returns nothing if it has been made already. So a
 * double tap, or two devices at once, make only one change.
 */
export const changeShift = (ctx, { userId, id, only }, ...moves) =>
	transact(ctx, async (ctx) => {
		const locked = await lockOwnShift(ctx, userId, id, only);
		for (const move of moves) {
			const result = await move({ ...locked, ctx, now: ctx.clock.now() });
			if (result) locked.shift = await applyMove(ctx, locked, result);
		}
		return readShift(ctx, userId, id);
	});
