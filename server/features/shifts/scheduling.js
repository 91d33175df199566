// This file lets the owner add or move a shift. Either way, the worker is told and must confirm it.
import {
	addDays,
	check,
	FURTHEST_SHIFT_DAYS,
	haveSameHours,
	hoursOn,
	isEmployedOn,
	isOver,
	koreanDate,
	moveDetails,
	shiftSchema,
	termsOn,
	unconfirmed,
} from "@local-part-time-job/domain";
import { transact } from "../../platform/context.js";
import { assertNotBlocked } from "../blocks/blocks.js";
import { lockOwnHire } from "../hires/hire.js";
import { assertShiftFitsMinor } from "../hires/minors.js";
import { announce } from "./changing.js";
import { followHire } from "./planning.js";
import { readShift } from "./reading.js";
import { heldDuring } from "./records.js";
import { assertExpected, refusals } from "./refusals.js";

/**
 * Refuses hours that overlap another of the worker's shifts. Only this owner's shifts are checked,
 * because what the worker does elsewhere is private.
 */
export async function assertFree(ctx, { id, ownerId, seekerId, ...hours }) {
	const others = await heldDuring(ctx, ownerId, hours).where("seekerId", "=", seekerId).execute();
	if (others.some((other) => other.id !== id)) throw refusals.shift_overlaps();
}

export function assertNotTooFarAhead(date, now) {
	if (date > addDays(koreanDate(now), FURTHEST_SHIFT_DAYS)) throw refusals.too_far_ahead();
}

/**
 * Checks that these hours are possible for the hire, and gives the columns of a shift that has
 * them.
 */
async function place(ctx, hire, input, { id, plannedFor } = {}) {
	const now = ctx.clock.now();
	const hours = hoursOn(input.date, input);
	assertNotTooFarAhead(hours.date, now);
	if (!isEmployedOn(hire, hours.date)) throw refusals.outside_the_hire();
	await followHire(ctx, hire, addDays(hours.date, 6));
	await assertFree(ctx, { ...hours, id, ownerId: hire.ownerId, seekerId: hire.seekerId });
	await assertShiftFitsMinor(ctx, hire, { ...hours, id, plannedFor });
	const { askAt, ...state } = unconfirmed(hours, now);
	const shopId = termsOn(hire, hours.date).shopId ?? null;
	// If it is already time to ask the worker to confirm, the notice of this change serves as that
	// question.
	return { ...hours, ...state, shopId, askAt: askAt > now ? askAt : null };
}

export const moveTo =
	(changes) =>
	async ({ ctx, shift, hire, now }) => {
		const hasNewLength = changes.startTime || changes.endTime;
		const kept = { ...shift, breakMinutes: hasNewLength ? null : shift.breakMinutes };
		const input = check(shiftSchema, { ...kept, ...changes });
		const hours = hoursOn(input.date, input);
		if (haveSameHours(shift, hours)) return;
		assertExpected(shift);
		if (isOver(shift, now)) throw refusals.shift_is_over();
		if (isOver(hours, now)) throw refusals.hours_are_past();
		if (shift.proposal) throw refusals.answer_proposal_first();
		return {
			...(await place(ctx, hire, input, shift)),
			isMoved: true,
			event: { kind: "moved", ...moveDetails(shift, hours) },
		};
	};

/** A past day may be added too, for work that was done but never planned. */
export const addShift = (ctx, ownerId, hireId, input) =>
	transact(ctx, async (ctx) => {
		const { hire, side } = await lockOwnHire(ctx, ownerId, { id: hireId, ownerId });
		await assertNotBlocked(ctx, ownerId, hire.seekerId);
		const event = { at: ctx.clock.now().toISOString(), by: side, kind: "added" };
		const shift = await ctx.db
			.insertInto("shifts")
			.values({
				hireId,
				ownerId,
				seekerId: hire.seekerId,
				...(await place(ctx, hire, input)),
				history: JSON.stringify([event]),
			})
			.returningAll()
			.executeTakeFirst();
		await announce(ctx, { hire, side, shift }, event);
		return readShift(ctx, ownerId, shift.id);
	});
