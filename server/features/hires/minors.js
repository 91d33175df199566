// No age is stored, so who is under 18 goes by the owner's latest contract with that worker, on any
// of their hires. The limits cover all of that worker's shifts for that owner.
import {
	addDays,
	DAY_MS,
	haveSameHours,
	isOver,
	koreanDate,
	minorBreachIn,
	mondayOf,
	plannedShifts,
	termsOn,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { refusals } from "./refusals.js";

/**
 * The youngest legal worker is 15, so anyone who was under 18 this many days ago is now an adult.
 */
const MINOR_FOR_DAYS = 3 * 365 + 1;

/**
 * Gives `{ seekerId, answers }` from an owner's latest contract with each of some workers, unless it
 * is too old to say anything about the worker's present age.
 */
const latestContracts = (ctx, ownerId, seekerIds) =>
	ctx.db
		.selectFrom("contracts")
		.distinctOn("seekerId")
		.select(["seekerId", "answers"])
		.where("ownerId", "=", ownerId)
		.where(sql`seeker_id = any(${seekerIds})`)
		.where("createdAt", ">", new Date(ctx.clock.now() - MINOR_FOR_DAYS * DAY_MS))
		.orderBy("seekerId")
		.orderBy("createdAt", "desc")
		.orderBy("version", "desc")
		.execute();

export async function latestAnswers(ctx, { ownerId, seekerId }) {
	const [contract] = await latestContracts(ctx, ownerId, [seekerId]);
	return contract?.answers;
}

/** Gives those of `seekerIds` who are under 18, so that a long list need not be checked one by one. */
export async function minorsAmong(ctx, ownerId, seekerIds) {
	const contracts = await latestContracts(ctx, ownerId, seekerIds);
	return contracts.filter(({ answers }) => answers.isUnder18).map(({ seekerId }) => seekerId);
}

/**
 * Identifies a shift. A contracted one goes by its post and day, which works even before it is
 * stored, and an extra one goes by its id.
 */
const keyOf = ({ id, postId, plannedFor }) => (plannedFor ? `${postId} ${plannedFor}` : id);

const plannedOf = (hire, from, to) =>
	plannedShifts(hire, from, to).map((shift) => ({
		...shift,
		postId: hire.postId,
		adultsOnly: termsOn(hire, shift.date).adultsOnly,
	}));

/**
 * Gives a worker's shifts for an owner on these dates, including those that are too far ahead to be
 * stored yet.
 */
async function shiftsBetween(ctx, { ownerId, seekerId }, from, to) {
	const ofPair = sql`hires.owner_id = ${ownerId} and hires.seeker_id = ${seekerId}`;
	const hires = await ctx.db.selectFrom("hires").selectAll().where(ofPair).execute();
	const stored = await ctx.db
		.selectFrom("shifts")
		.innerJoin("hires", "hires.id", "shifts.hireId")
		.selectAll("shifts")
		.select("hires.postId")
		.where(ofPair)
		.where(sql`(date between ${from} and ${to} or planned_for between ${from} and ${to})`)
		.execute();
	const storedKeys = new Set(stored.map(keyOf));
	const planned = hires.flatMap((hire) => plannedOf(hire, from, to));
	return [
		...stored.filter(({ status }) => status !== "cancelled" && status !== "no_show"),
		...planned.filter((shift) => !storedKeys.has(keyOf(shift))),
	];
}

/**
 * Gives a refusal if the worker is a minor who may not work the shifts from `shiftsIn(from, to)`.
 * Any stored version of one of those shifts is ignored, so that it is not counted twice.
 */
export async function refusalForMinor(ctx, pair, shiftsIn) {
	const answers = await latestAnswers(ctx, pair);
	if (!answers?.isUnder18) return undefined;
	const now = ctx.clock.now();
	const yesterday = addDays(koreanDate(now), -1);
	const shifts = await shiftsIn(yesterday, addDays(yesterday, MINOR_FOR_DAYS));
	// Work that is already done goes on record whatever its hours, so that it is paid.
	const added = shifts.filter((shift) => !isOver(shift, now));
	if (added.length === 0) return undefined;

	const dates = added.map(({ date }) => date).sort();
	const replaced = new Set(added.map(keyOf).filter(Boolean));
	const around = await shiftsBetween(ctx, pair, mondayOf(dates[0]), addDays(dates.at(-1), 6));
	const others = around.filter((shift) => !replaced.has(keyOf(shift)));
	const breach = minorBreachIn(added, others, answers);
	return breach && refusals[`minor_${breach.kind}`](breach.date);
}

async function assertFit(ctx, pair, shiftsIn) {
	const refusal = await refusalForMinor(ctx, pair, shiftsIn);
	if (refusal) throw refusal;
}

/**
 * Refuses a shift that is being added, moved or restored, if the worker is a minor who may not work
 * it.
 */
export const assertShiftFitsMinor = (ctx, hire, shift) =>
	assertFit(ctx, hire, () => [{ ...shift, postId: hire.postId }]);

/**
 * Refuses a hire whose new or changed shifts a minor may not work. The shifts that it had `before`
 * are not checked again, so ending a hire is never refused.
 */
export const assertHireFitsMinor = (ctx, hire, before) =>
	assertFit(ctx, hire, (from, to) => {
		const earlier = new Map(
			(before ? plannedOf(before, from, to) : []).map((shift) => [shift.date, shift]),
		);
		return plannedOf(hire, from, to).filter(
			(shift) => !haveSameHours(shift, earlier.get(shift.date) ?? {}),
		);
	});

/**
 * Refuses to record a worker as under 18 while a shift that a minor may not work is still to come.
 */
export const assertRosterFitsMinor = (ctx, pair) =>
	assertFit(ctx, pair, (from, to) => shiftsBetween(ctx, pair, from, to));
