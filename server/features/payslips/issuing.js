import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import {
	addDays,
	check,
	daysBetween,
	figuresWith,
	payslipOptions,
	standingOptions,
	termsOn,
	workIn,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { transact } from "../../platform/context.js";
import { lockNamed } from "../../platform/locks.js";
import { notFound } from "../../platform/refusals.js";
import { tellChanged } from "../../platform/topics.js";
import { deliver, draftOf, notify } from "../notices/notify.js";
import { planAhead } from "../shifts/planning.js";
import { readBooks, selectHires } from "./books.js";
import { headingOf, ownPayslipOf, payablePeriod } from "./drafting.js";
import { ownPayslip, presentPayslip } from "./reading.js";
import { refusals } from "./refusals.js";

const lockPayslips = (ctx, ownerId) => lockNamed(ctx, `payslips ${ownerId}`);

const hireIdsOf = (items) => items.map(({ hireId }) => hireId);

function assertCertain(questions, despiteDisputes) {
	const first = (kind) => questions.find((question) => question.kind === kind)?.date;
	if (first("unclocked")) throw refusals.shift_unclocked(first("unclocked"));
	if (first("upcoming")) throw refusals.shift_to_come(first("upcoming"));
	if (first("disputed") && !despiteDisputes) throw refusals.hours_in_dispute(first("disputed"));
}

function payslipFor(ctx, book, item) {
	const [now, { rates }, { hire }] = [ctx.clock.now(), ctx.settings, book];
	const period = payablePeriod(ctx, book, item);
	const { work, questions, hasShifts } = workIn(book, { ...item, ...period }, now, rates);
	assertCertain(questions, item.despiteDisputes);
	const options = check(payslipOptions, { ...standingOptions(book), ...item });
	const figures = figuresWith(work, options, rates);
	// A correction may come to zero, as when the first payslip was issued by mistake.
	if (figures.gross === 0 && !hasShifts && !item.replaces) throw refusals.nothing_to_pay();
	if (figures.net < 0) throw refusals.deductions_exceed_pay();
	if (item.seenNet !== undefined && item.seenNet !== figures.net) throw refusals.pay_changed();

	const id = randomUUID();
	const replacedNet = book.payslips.find((slip) => slip.id === item.replaces)?.figures.net;
	book.payslips = [
		...book.payslips.filter((slip) => slip.id !== item.replaces),
		{ id, ...period, figures },
	];
	const disputedDays = questions.filter(({ kind }) => kind === "disputed").map(({ date }) => date);
	return {
		...{ id, hireId: hire.id, ownerId: hire.ownerId, seekerId: hire.seekerId },
		...{ firstDay: period.from, lastDay: period.to, payDate: item.payDate },
		shopId: termsOn(hire, period.to).shopId,
		heading: JSON.stringify({ ...headingOf(book, period, rates), disputedDays, replacedNet }),
		options: JSON.stringify(options),
		figures: JSON.stringify(figures),
		replaces: item.replaces ?? null,
		createdAt: now,
	};
}

/**
 * Works out the rows to store for `items`, in the same order. It pauses after each, so that other
 * requests are served.
 */
async function rowsFor(ctx, ownerId, items) {
	const ids = hireIdsOf(items);
	const hires = await selectHires(ctx)
		.where(sql`owner_id = ${ownerId} and id = any(${ids})`)
		.execute();
	if (hires.length < new Set(ids).size) throw notFound();
	const days = items.flatMap(({ from, to }) => [from, to]).sort();
	if (daysBetween(days[0], days.at(-1)) > 366) throw refusals.too_far_apart();
	await planAhead(ctx, ownerId, addDays(days.at(-1), 6));
	const books = await readBooks(ctx, hires, { from: days[0], to: days.at(-1) }, (book) => book);
	const bookOf = ({ hireId }) => books.find(({ hire }) => hire.id === hireId);
	const rows = [];
	for (const item of items) {
		rows.push(payslipFor(ctx, bookOf(item), item));
		await setImmediate();
	}
	return rows;
}

/**
 * Gives a text that changes whenever one of the hires changes or gets another payslip. It ignores
 * changes to the hours, because those can just as well come right after issuing, and the payslip is
 * then marked as needing a correction.
 */
async function stampOf(ctx, ownerId, items) {
	const { rows } = await sql`
		select xmin::text, (select count(*) from payslips where hire_id = hires.id)
		from hires where id = any(${hireIdsOf(items)}) and owner_id = ${ownerId}
		order by id`.execute(ctx.db);
	return JSON.stringify(rows);
}

/**
 * Does the slow part of issuing `items`, each `{ hireId, from, to, payDate, … }`, outside any
 * transaction. Any refusal is saved for `issuePayslips` to throw, because a repeated request must
 * get its first answer and not be told that the days are already paid.
 */
export async function preparePayslips(ctx, ownerId, items) {
	const stamp = await stampOf(ctx, ownerId, items);
	const outcome = rowsFor(ctx, ownerId, items);
	await Promise.allSettled([outcome]);
	return { ownerId, items, stamp, outcome };
}

async function retire(ctx, { id, hireId, replaces }) {
	if ((await ownPayslipOf(ctx, hireId, replaces)).replacedBy) throw refusals.already_replaced();
	await ctx.db.updateTable("payslips").set({ replacedBy: id }).where("id", "=", replaces).execute();
}

/**
 * Issues all the payslips that `preparePayslips` worked out, or none of them. They are worked out
 * again if a hire has changed meanwhile.
 */
export const issuePayslips = (ctx, { ownerId, items, stamp, outcome }) =>
	transact(ctx, async (ctx) => {
		await lockPayslips(ctx, ownerId);
		const isCurrent = (await stampOf(ctx, ownerId, items)) === stamp;
		const rows = await (isCurrent ? outcome : rowsFor(ctx, ownerId, items));
		for (const row of rows) if (row.replaces) await retire(ctx, row);
		const issued = await ctx.db.insertInto("payslips").values(rows).returningAll().execute();
		await deliver(
			ctx,
			issued.map(({ id, seekerId, replaces }) => ({
				...draftOf(replaces ? "payslip_corrected" : "payslip_issued", { payslipId: id }, {}),
				userId: seekerId,
			})),
		);
		tellChanged(ctx, [ownerId], ["payslips"]);
		return issued.map((row) => presentPayslip(row, ownerId));
	});

/** `paid` is the owner's mark, and `received` the worker's. Either can be taken back. */
export const markPayslip = (ctx, userId, id, { paid, received }) =>
	transact(ctx, async (ctx) => {
		await lockPayslips(ctx, (await ownPayslip(ctx, userId, id)).ownerId);
		const payslip = await ownPayslip(ctx, userId, id);
		const isOwner = payslip.ownerId === userId;
		if ((isOwner ? received : paid) !== undefined) throw notFound();
		if (payslip.replacedBy) throw refusals.already_replaced();
		const [column, isMarked] = isOwner ? ["paidAt", paid] : ["receivedAt", received];
		if (isMarked === undefined || isMarked === Boolean(payslip[column]))
			return presentPayslip(payslip, userId);

		const mark = { [column]: isMarked ? ctx.clock.now() : null };
		await ctx.db.updateTable("payslips").set(mark).where("id", "=", id).execute();
		if (paid)
			await notify(ctx, [payslip.seekerId], "payslip_paid", { payslipId: id }, { key: "once" });
		tellChanged(ctx, [payslip.ownerId, payslip.seekerId], ["payslips"]);
		return presentPayslip({ ...payslip, ...mark }, userId);
	});
