// Shifts are stored as rows, some weeks ahead. A hire's row in `shift_plans` is locked while its
// shifts are being written.
import { setImmediate } from "node:timers/promises";
import {
	addDays,
	earliest,
	FURTHEST_SHIFT_DAYS,
	isEmployedOn,
	koreanDate,
	latest,
	plannedShifts,
	remindersOf,
	replan,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { tellChanged } from "../../platform/topics.js";
import { refusals } from "./refusals.js";
import { saveShifts } from "./store.js";

/**
 * Every hire has shifts at least this many days ahead. Each top-up writes one week more than that.
 */
const DAYS_AHEAD = 35;
const DAYS_A_STEP = DAYS_AHEAD + 7;
/**
 * Shifts are written in batches, so that requests can use the embedded database's one connection in
 * between.
 */
const HIRES_A_BATCH = 10;
const ALWAYS = "2000-01-01";

const todayOf = (ctx) => koreanDate(ctx.clock.now());

const runsPast = ({ firstDay, lastDay }, date) => Boolean(firstDay) && (!lastDay || lastDay > date);

const rowsFor = (ctx, { id: hireId, ownerId, seekerId }, shifts) =>
	shifts.map((shift) => ({
		hireId,
		ownerId,
		seekerId,
		...shift,
		...remindersOf(shift, ctx.clock.now()),
	}));

async function insertShifts(ctx, rows) {
	if (rows.length === 0) return;
	await ctx.db
		.insertInto("shifts")
		.values(rows)
		.onConflict((conflict) => conflict.columns(["hireId", "plannedFor"]).doNothing())
		.execute();
}

const writePlan = (ctx, hire, { since, through }) =>
	ctx.db
		.updateTable("shiftPlans")
		.set({ since, through, hasMore: runsPast(hire, through) })
		.where("hireId", "=", hire.id)
		.execute();

function lockPlan(ctx, { id: hireId, ownerId, seekerId }) {
	return ctx.db
		.insertInto("shiftPlans")
		.values({ hireId, ownerId, seekerId, since: ALWAYS, through: ALWAYS, hasMore: true })
		.onConflict((conflict) => conflict.column("hireId").doUpdateSet({ hasMore: true }))
		.returningAll()
		.executeTakeFirst();
}

/**
 * Brings a locked hire's shifts in line with its terms and days. `upTo` makes it write shifts
 * further ahead than usual.
 */
export async function followHire(ctx, hire, upTo) {
	if (hire.lastWorkedDay && !isEmployedOn(hire, hire.lastWorkedDay))
		throw refusals.worked_after_last_day(hire.lastWorkedDay);
	const today = todayOf(ctx);
	const plan = await lockPlan(ctx, hire);
	const since = plan.since ?? today;
	const usual = addDays(latest(today, hire.stretches.at(-1)?.firstDay), DAYS_A_STEP);
	const through = latest(plan.through, usual, upTo);
	const stored = await ctx.db
		.selectFrom("shifts")
		.selectAll()
		.where("hireId", "=", hire.id)
		.forUpdate()
		.execute();

	const range = { from: since, to: through };
	const { added, changed, removed } = replan(hire, stored, range, ctx.clock.now());
	await insertShifts(ctx, rowsFor(ctx, hire, added));
	await saveShifts(ctx, changed);
	const goneIds = removed.map((shift) => shift.id);
	if (goneIds.length > 0)
		await ctx.db
			.deleteFrom("shifts")
			.where(sql`id = any(${goneIds})`)
			.execute();
	await writePlan(ctx, hire, { since, through });
	tellChanged(ctx, [hire.ownerId, hire.seekerId], ["shifts"]);
}

const plansShortOf = (ctx, date) =>
	ctx.db
		.selectFrom("shiftPlans")
		.selectAll()
		.where("hasMore", "=", sql.lit(true))
		.where("through", "<", date)
		.limit(HIRES_A_BATCH);

/**
 * Writes the next few weeks of shifts, no further than `goal`, for the plans that `select` locks.
 * It says whether there were any.
 */
async function extend(ctx, select, goal) {
	const plans = await select.execute();
	if (plans.length === 0) return false;
	const hires = await ctx.db
		.selectFrom("hires")
		.selectAll()
		.where(sql`id = any(${plans.map((plan) => plan.hireId)})`)
		.execute();
	const rows = [];
	for (const hire of hires) {
		const plan = plans.find(({ hireId }) => hireId === hire.id);
		const since = plan.since ?? todayOf(ctx);
		const from = latest(since, addDays(plan.through, 1));
		const through = earliest(goal, addDays(from, DAYS_A_STEP));
		rows.push(...rowsFor(ctx, hire, plannedShifts(hire, from, through)));
		await writePlan(ctx, hire, { since, through });
	}
	await insertShifts(ctx, rows);
	return true;
}

/** Tops up the shifts of one batch of hires. The hourly timer calls it until none is left. */
export function rollForward(ctx) {
	const today = todayOf(ctx);
	const due = plansShortOf(ctx, addDays(today, DAYS_AHEAD)).forUpdate().skipLocked();
	return extend(ctx, due, addDays(today, DAYS_A_STEP));
}

/**
 * Makes sure that a user's shifts exist up to `date`, which may be further ahead than the timer has
 * written them.
 */
export async function planAhead(ctx, userId, date) {
	const today = todayOf(ctx);
	const goal = earliest(latest(date, today), addDays(today, FURTHEST_SHIFT_DAYS));
	const due = (ctx) =>
		plansShortOf(ctx, goal).where(sql`(owner_id = ${userId} or seeker_id = ${userId})`);
	while (await due(ctx).executeTakeFirst()) {
		await transact(ctx, (ctx) => extend(ctx, due(ctx).orderBy("hireId").forUpdate(), goal));
		await setImmediate();
	}
}
