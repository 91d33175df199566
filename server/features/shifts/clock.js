// Clock times come from the server, rounded down to the minute. The worker's position is compared
// with the shop's and is never stored.
import {
	CLOCK_RADIUS_M,
	clockInOpensAt,
	distanceBetween,
	isOver,
	stageOf,
	termsOn,
	wholeMinute,
} from "@local-part-time-job/domain";
import { spendQuota } from "../../platform/quotas.js";
import { changeShift } from "./changing.js";
import { isClockCode } from "./clockCode.js";
import { assertExpected, refusals } from "./refusals.js";

/**
 * The worker may clock in at the place that was agreed, or at the shop's pin if that has been moved
 * since.
 */
async function isAtShop(ctx, hire, shift, point) {
	const pins = await ctx.db
		.selectFrom("shops")
		.select(["lat", "lng"])
		.where("id", "=", shift.shopId)
		.execute();
	return [termsOn(hire, shift.date), ...pins].some(
		(place) => distanceBetween(place, point) <= CLOCK_RADIUS_M,
	);
}

export async function clockIn(ctx, userId, id, { code, ...point }) {
	// The try is counted outside the transaction, so that a wrong guess still counts after its
	// refusal rolls everything back.
	if (code) await spendQuota(ctx, "clockCodeTries", userId);
	return changeShift(ctx, { userId, id, only: "worker" }, async ({ ctx, shift, hire, now }) => {
		if (shift.clockIn) return;
		assertExpected(shift);
		if (now < clockInOpensAt(shift)) throw refusals.too_early_to_clock(clockInOpensAt(shift));
		if (isOver(shift, now)) throw refusals.too_late_to_clock();
		if (code && !(await isClockCode(ctx, shift.shopId, code))) throw refusals.wrong_code();
		if (!code && !(await isAtShop(ctx, hire, shift, point))) throw refusals.too_far_to_clock();
		const event = { kind: "clocked_in", method: code ? "code" : "position" };
		return { status: "working", clockIn: wholeMinute(now), event };
	});
}

export const clockOut = (ctx, userId, id, deliveries = null) =>
	changeShift(ctx, { userId, id, only: "worker" }, ({ shift, now }) => {
		if (shift.status === "done") return;
		if (!shift.clockIn) throw refusals.not_clocked_in();
		if (stageOf(shift, now) === "unfinished") throw refusals.too_late_to_clock();
		const clockOut = new Date(Math.max(wholeMinute(now), shift.clockIn));
		return { status: "done", clockOut, deliveries, event: { kind: "clocked_out" } };
	});
