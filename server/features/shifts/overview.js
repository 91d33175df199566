// This file gives the owner's overview of a day and of a week, across all of the owner's shops.
import {
	addDays,
	isGap,
	koreanDate,
	koreanInstant,
	stageOf,
	WEEKDAYS,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { planAhead } from "./planning.js";
import { readShifts } from "./reading.js";
import { onDates } from "./records.js";
import { isCovered, VIEWS } from "./views.js";

const SHOWN = 4;
const GAP_DAYS = 7;

/** Today's stages, the most pressing first. Shifts at any other stage appear only on the roster. */
const URGENCY = ["gap", "late", "scheduled", "working", "confirmed", "unclocked", "done"];

const shiftsOf = (ctx, ownerId) => ctx.db.selectFrom("shifts").where("ownerId", "=", ownerId);

const countOf = async (select) =>
	(await select.select(sql`count(*)`.as("count")).executeTakeFirst()).count;

const hasHired = async (ctx, ownerId) =>
	Boolean(
		await shiftsOf(ctx, ownerId).select("id").where(VIEWS.standing()).limit(1).executeTakeFirst(),
	);

/**
 * Counts today's shifts at each stage, including last night's that are still running, and gives the
 * few most pressing.
 */
async function stagesToday(ctx, ownerId, date) {
	const now = ctx.clock.now();
	const rows = await shiftsOf(ctx, ownerId)
		.select(["id", "status", "startsAt", "endsAt", "clockIn", "lateMinutes", "cancelledBy"])
		.select(isCovered.as("isFilled"))
		.where(onDates({ from: addDays(date, -1), to: date }))
		.where(sql`(starts_at >= ${koreanInstant(date)} or ends_at > ${now} or status = 'working')`)
		.orderBy("startsAt")
		.orderBy("id")
		.execute();
	const byStage = Object.fromEntries(URGENCY.map((stage) => [stage, []]));
	for (const row of rows)
		byStage[isGap({ ...row, cover: row }, now) ? "gap" : stageOf(row, now)]?.push(row.id);

	const shownIds = Object.values(byStage).flat().slice(0, SHOWN);
	const shown = await readShifts(ctx, ownerId, shownIds);
	return {
		hasStaff: shown.length > 0 || (await hasHired(ctx, ownerId)),
		counts: Object.fromEntries(URGENCY.map((stage) => [stage, byStage[stage].length])),
		items: shown.sort((a, b) => shownIds.indexOf(a.id) - shownIds.indexOf(b.id)),
	};
}

export async function readToday(ctx, ownerId) {
	const now = ctx.clock.now();
	const date = koreanDate(now);
	await planAhead(ctx, ownerId, date);
	const later = { from: addDays(date, 1), to: addDays(date, GAP_DAYS) };
	const [stages, unsettled, laterGaps] = await Promise.all([
		stagesToday(ctx, ownerId, date),
		countOf(shiftsOf(ctx, ownerId).where(VIEWS.unsettled(now))),
		countOf(shiftsOf(ctx, ownerId).where(onDates(later)).where(VIEWS.gaps(now))),
	]);
	return { date, ...stages, unsettled, laterGaps };
}

export async function readRoster(ctx, ownerId, { from, shopId }) {
	const now = ctx.clock.now();
	const dates = WEEKDAYS.map((offset) => addDays(from, offset));
	await planAhead(ctx, ownerId, dates.at(-1));
	const counting = (condition, name) => sql`count(*) filter (where ${condition})`.as(name);
	const counted = await shiftsOf(ctx, ownerId)
		.select([
			"date",
			counting(sql`status not in ('cancelled', 'no_show')`, "planned"),
			counting(sql`status = 'scheduled' and ends_at > ${now}`, "unconfirmed"),
			counting(VIEWS.gaps(now), "gaps"),
		])
		.where(onDates({ from, to: dates.at(-1) }))
		.$if(Boolean(shopId), (shifts) => shifts.where("shopId", "=", shopId))
		.groupBy("date")
		.execute();
	const empty = { planned: 0, unconfirmed: 0, gaps: 0 };
	return {
		days: dates.map((date) => counted.find((day) => day.date === date) ?? { date, ...empty }),
	};
}
