// This file handles what each side can say about a shift apart from clocking, such as confirming
// it, cancelling it or marking a no-show.
import {
	earlyMinutesOf,
	hasBegun,
	isEmployedOn,
	isExpected,
	isMissed,
	isOver,
	unconfirmed,
} from "@local-part-time-job/domain";
import { assertShiftFitsMinor } from "../hires/minors.js";
import { changeShift } from "./changing.js";
import { assertExpected, refusals } from "./refusals.js";
import { assertFree, moveTo } from "./scheduling.js";

const NO_CLAIM = { proposal: null, disputed: false };

function confirm({ shift, now }) {
	assertExpected(shift);
	if (isOver(shift, now)) throw refusals.shift_is_over();
	return { status: "confirmed", event: { kind: "confirmed" } };
}

function cancel({ shift, side, now }) {
	assertExpected(shift);
	if (side === "worker" && isOver(shift, now)) throw refusals.shift_is_over();
	if (shift.proposal) throw refusals.answer_proposal_first();
	return { ...NO_CLAIM, status: "cancelled", cancelledBy: side, event: { kind: "cancelled" } };
}

function markNoShow({ shift, now }) {
	assertExpected(shift);
	if (!hasBegun(shift, now)) throw refusals.shift_not_begun();
	if (shift.proposal) throw refusals.answer_proposal_first();
	return { status: "no_show", event: { kind: "no_show" } };
}

/**
 * Takes back a no-show or a cancellation. A past day that the worker called off cannot be restored.
 */
async function restore({ ctx, shift, hire, now }) {
	if (shift.status === "confirmed") throw refusals.not_your_move();
	if (!["no_show", "cancelled"].includes(shift.status)) assertExpected(shift);
	if (shift.cancelledBy === "worker" && isOver(shift, now)) throw refusals.shift_is_over();
	const event = { kind: "restored" };
	if (shift.cancelledBy === "hire") throw refusals.shift_cancelled();
	if (!isEmployedOn(hire, shift.date)) {
		if (shift.status === "cancelled") throw refusals.shift_cancelled();
		return { ...NO_CLAIM, status: "cancelled", cancelledBy: "hire", reply: null, event };
	}
	await assertFree(ctx, shift);
	await assertShiftFitsMinor(ctx, hire, shift);
	return { ...unconfirmed(shift, now), disputed: false, askAt: null, event };
}

const STATUS_MOVES = {
	worker: { confirmed: confirm, cancelled: cancel },
	owner: { cancelled: cancel, no_show: markNoShow, scheduled: restore },
};

const setStatus = (status) => (locked) => {
	const move = STATUS_MOVES[locked.side][status];
	if (!move) throw refusals.not_your_move();
	return locked.shift.status === status ? undefined : move(locked);
};

const sayLate =
	(minutes) =>
	({ shift, now }) => {
		const confirmed = confirm({ shift, now });
		if (shift.lateMinutes === minutes) return;
		return { ...confirmed, lateMinutes: minutes, event: { kind: "late", minutes } };
	};

const answerNoShow =
	(reply) =>
	({ shift }) => {
		if (shift.status !== "no_show") throw refusals.not_a_no_show();
		if (shift.reply !== reply) return { reply, event: { kind: "replied" } };
	};

const excuse =
	(excused) =>
	({ shift }) => {
		if (!isMissed(shift)) throw refusals.not_missed();
		if (shift.excused !== excused)
			return { excused, event: { kind: excused ? "excused" : "unexcused" } };
	};

const countEarly =
	(earlyCounts) =>
	({ shift }) => {
		const minutes = earlyMinutesOf(shift);
		if (isExpected(shift) || minutes === 0) throw refusals.not_early();
		if (shift.earlyCounts === earlyCounts) return;
		// Pay that was granted can be lowered only by a correction that the worker agrees to.
		if (shift.earlyCounts) throw refusals.early_already_counted();
		return { earlyCounts, event: { kind: earlyCounts ? "early_counted" : "early_left", minutes } };
	};

const by = (side, move) => (locked) => {
	if (locked.side !== side) throw refusals.not_your_move();
	return move(locked);
};

export function updateShift(ctx, userId, id, change) {
	const { status, lateMinutes, reply, excused, earlyCounts, ...hours } = change;
	const moves = [
		Object.keys(hours).length > 0 && by("owner", moveTo(hours)),
		status && setStatus(status),
		lateMinutes && by("worker", sayLate(lateMinutes)),
		reply && by("worker", answerNoShow(reply)),
		excused !== undefined && by("owner", excuse(excused)),
		earlyCounts !== undefined && by("owner", countEarly(earlyCounts)),
	];
	return changeShift(ctx, { userId, id }, ...moves.filter(Boolean));
}
