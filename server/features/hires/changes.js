// This file changes a hire's terms, ends a hire and cancels one. Every route that does any of these
// comes through here.
import {
	addDays,
	agreedLastDay,
	check,
	hasFiveStaffOn,
	hireStatusAt,
	isPaidHourly,
	keepsPay,
	koreanDate,
	latest,
	mayCancel,
	postRecord,
	presentTerms,
	termsOn,
	undone,
	wageFloor,
	withLastDay,
	withTerms,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { commonRefusals, notFound } from "../../platform/refusals.js";
import { sizesOf } from "../shops/sizes.js";
import { lockOwnHire, storeHire } from "./hire.js";
import { readHire } from "./reading.js";
import { refusals } from "./refusals.js";
import { refreshPair, tellOtherSide, writeResult } from "./result.js";

const todayOf = (ctx) => koreanDate(ctx.clock.now());

async function storeAndTell(ctx, hire, by, kind, details) {
	await storeHire(ctx, hire);
	refreshPair(ctx, hire);
	const postTitle = presentTerms(hire, todayOf(ctx)).title;
	await tellOtherSide(ctx, hire, by, kind, { hireId: hire.id, postTitle, ...details });
}

/** Cancels a hire or, once work has begun, ends it now. The caller must hold `lockPair`. */
export async function undoHire(ctx, hire, by) {
	const changed = undone(hire, by, ctx.clock.now());
	const { lastDay } = changed.stretches.at(-1) ?? {};
	if (changed.stretches.length < hire.stretches.length)
		await storeAndTell(ctx, changed, by, "hire_cancelled");
	else if (lastDay !== hire.lastDay)
		await storeAndTell(ctx, changed, by, "hire_last_day", { lastDay });
	else await storeHire(ctx, changed);
}

/** Cancels a hire before any work has been done. The caller must hold `lockPair`. */
export async function cancelHire(ctx, hire, by) {
	if (hire.undoneBy) return;
	if (!mayCancel(hire, todayOf(ctx))) throw refusals.work_has_begun();
	await undoHire(ctx, hire, by);
	await writeResult(ctx, hire, by === "owner" ? "rejected" : "withdrawn");
}

/** Moves a hire's last day, and returns it if it changed. The caller must hold `lockPair`. */
export async function moveLastDay(ctx, hire, by, chosen, field) {
	if (hire.undoneBy) throw refusals.hire_is_over();
	const { firstDay } = hire.stretches.at(-1);
	if (chosen && chosen < firstDay) throw refusals.left_before_start(firstDay, field);
	const terms = termsOn(hire, firstDay);
	const lastDay = chosen && terms.period !== "same_day" ? chosen : agreedLastDay(terms, firstDay);
	if (lastDay === hire.lastDay) return;

	if (by === "worker") {
		const extendsIt = hire.lastDay && (!lastDay || lastDay > hire.lastDay);
		if (extendsIt || lastDay < addDays(todayOf(ctx), -1)) throw refusals.only_owner_corrects();
	}
	const changed = withLastDay(hire, lastDay, by, ctx.clock.now());
	await storeAndTell(ctx, changed, by, "hire_last_day", { lastDay });
	return lastDay;
}

/** Locks a user's hire, runs `change(ctx, hire, side)` on it, and gives the updated record. */
const changing = (ctx, userId, key, change) =>
	transact(ctx, async (ctx) => {
		const { hire, side } = await lockOwnHire(ctx, userId, key);
		await change(ctx, hire, side);
		return readHire(ctx, userId, hire.id);
	});

/**
 * Finds the hire's latest payslip. One that was corrected to zero is skipped, since it pays for no
 * day.
 */
const latestPayslip = (ctx, hire) =>
	ctx.db
		.selectFrom("payslips")
		.select("lastDay")
		.where(sql`hire_id = ${hire.id} and replaced_by is null and (figures ->> 'gross')::bigint > 0`)
		.orderBy("lastDay", "desc")
		.executeTakeFirst();

/**
 * Ends a hire on `lastDay` or, if that is null, on the day that was first agreed. A refusal points
 * at `field`.
 */
export const setLastDay = (ctx, userId, key, lastDay, field) =>
	changing(ctx, userId, key, async (ctx, hire, side) => {
		const movedTo = await moveLastDay(ctx, hire, side, lastDay, field);
		// This check is not in `moveLastDay`, because deleting an account must end a hire even if later
		// days were paid.
		const paid = movedTo && (await latestPayslip(ctx, hire));
		if (paid?.lastDay > movedTo) throw refusals.days_already_paid(paid.lastDay, field);
	});

async function changeDetails(ctx, hire, side, { reportNote, sharesPhone }) {
	if (side === "owner" ? sharesPhone !== undefined : reportNote !== undefined) throw notFound();
	if (reportNote !== undefined && reportNote !== hire.reportNote) {
		if (hireStatusAt(hire, ctx.clock.now()) !== "active") throw refusals.hire_is_over();
		await storeAndTell(ctx, { ...hire, reportNote }, side, "hire_note_changed");
	}
	if (sharesPhone !== undefined) {
		await storeHire(ctx, { ...hire, sharesPhone });
		refreshPair(ctx, hire);
	}
}

/** Applies a user's changes to a hire. Repeating a change does nothing more. */
export const changeHire = (ctx, userId, id, { status, lastDay, ...details }) =>
	transact(ctx, async (ctx) => {
		await changing(ctx, userId, { id }, (...locked) => changeDetails(...locked, details));
		if (lastDay !== undefined) await setLastDay(ctx, userId, { id }, lastDay);
		return changing(ctx, userId, { id }, (ctx, hire, side) => {
			if (status === "cancelled") return cancelHire(ctx, hire, side);
			if (status && status !== hireStatusAt(hire, ctx.clock.now()))
				throw commonRefusals.invalid_transition();
		});
	});

/**
 * Applies new terms from a date. If that day's work is already on record and they might lower its
 * pay, they begin on the next day.
 */
async function datedChange(ctx, hire, from, changes) {
	const shop = { fiveOrMoreStaff: hasFiveStaffOn(await sizesOf(ctx, hire.shopId), from) };
	const changed = withTerms(hire, { from, ...changes }, ctx.clock.now(), shop);
	const isWorked = hire.lastWorkedDay >= from;
	if (!isWorked || keepsPay(termsOn(hire, from), termsOn(changed, from)))
		return { from, shop, changed };
	if (from === hire.lastDay) throw refusals.already_worked();
	return datedChange(ctx, hire, addDays(from, 1), changes);
}

export const changeTerms = (ctx, ownerId, id, { from: chosen, ...changes }) =>
	changing(ctx, ownerId, { id, ownerId }, async (ctx, hire) => {
		const now = ctx.clock.now();
		if (hireStatusAt(hire, now) !== "active") throw refusals.hire_is_over();
		if (chosen < koreanDate(now)) throw refusals.terms_in_the_past();
		const { firstDay, lastDay } = hire.stretches.at(-1);
		if (lastDay && chosen > lastDay) throw refusals.terms_after_the_end(lastDay);

		const { from, shop, changed } = await datedChange(ctx, hire, latest(chosen, firstDay), changes);
		const floor = wageFloor({ startDate: from }, koreanDate(now), ctx.settings.rates);
		if (changed === hire) return;
		// The new terms must pass the same checks as a post's, both now and combined with each change
		// that is set for a later date.
		for (const { terms } of changed.termsHistory.filter((entry) => entry.from >= from)) {
			check(postRecord.create, terms);
			// An hourly wage that has fallen below a new minimum is paid at that minimum, so it is
			// refused only if this change sets it.
			const setsWage = changes.hourlyWage || !isPaidHourly(terms);
			if (setsWage && terms.hourlyWage < floor)
				throw refusals.wage_below_minimum(terms, shop, floor);
		}
		await storeAndTell(ctx, changed, "owner", "hire_terms_changed", { from });
	});
