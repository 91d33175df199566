// A hire is kept for the other side, who sees "deleted user" on it. It is deleted once both
// accounts are.
import { koreanDate } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { cancelHire, moveLastDay } from "./changes.js";
import { lockOwnHire } from "./hire.js";
import { isActive } from "./hires.js";

const isParty = (userId) => sql`(owner_id = ${userId} or seeker_id = ${userId})`;

const hiresPastToday = (ctx, userId) =>
	ctx.db
		.selectFrom("hires")
		.select("id")
		.where(isParty(userId))
		.where(isActive(ctx))
		.where(sql`(last_day is null or last_day > ${koreanDate(ctx.clock.now())})`)
		.execute();

/**
 * Ends a departing user's hire. Work that has yet to begin is cancelled, and any other work ends
 * today.
 */
async function stopWork(ctx, userId, key) {
	const today = koreanDate(ctx.clock.now());
	const { hire, side } = await lockOwnHire(ctx, userId, key);
	if (hire.undoneBy) return;
	// A shift just after midnight can be clocked into on the day before.
	const lastDay = hire.lastWorkedDay > today ? hire.lastWorkedDay : today;
	if (hire.stretches.at(-1).firstDay > lastDay) await cancelHire(ctx, hire, side);
	else if (!hire.lastDay || hire.lastDay > lastDay) await moveLastDay(ctx, hire, side, lastDay);
}

async function prepare(ctx, userId) {
	await ctx.db
		.updateTable("hires")
		.set({ reportNote: null, sharesPhone: false })
		.where(isParty(userId))
		.execute();
	await ctx.db
		.deleteFrom("hires")
		.where(isParty(userId))
		.where(
			sql`not exists (select from users where users.id in (owner_id, seeker_id) and deleted_at is null)`,
		)
		.execute();
}

export default {
	windUp: { list: hiresPastToday, end: stopWork },
	prepare,
	spared: { hires: ["ownerId", "seekerId"] },
};
