// This file reads the "books" of some hires, which hold everything on record that their pay depends
// on. The hires are read together, to keep the queries few.
import { setImmediate } from "node:timers/promises";
import {
	addDays,
	endOfMonth,
	koreanDate,
	monthOf,
	stretchesWithin,
} from "@local-part-time-job/domain";
import { sql } from "kysely";
import { signedContracts } from "../contracts/reading.js";
import { plannedSince, shiftsOfHires } from "../shifts/records.js";
import { sizesOf } from "../shops/sizes.js";

/**
 * An SQL condition on `hires` that is true if the span from its first day to its last overlaps the
 * range.
 */
export const isEmployedIn = ({ from, to }) =>
	sql`(hires.first_day <= ${to} and coalesce(hires.last_day >= ${from}, true))`;

/** Selects hires with `workerName`, which is empty once that account is deleted. */
export const selectHires = (ctx) =>
	ctx.db
		.selectFrom("hires")
		.selectAll()
		.select(sql`(select display_name from users where users.id = seeker_id)`.as("workerName"));

function byHire(rows) {
	const groups = new Map();
	for (const row of rows) groups.get(row.hireId)?.push(row) ?? groups.set(row.hireId, [row]);
	return (hire) => groups.get(hire.id) ?? [];
}

/**
 * A stretch's first week is read as well, because its first and last part weeks can together earn
 * one more weekly holiday.
 */
async function openingWeek(ctx, hire, range, known) {
	const ending = stretchesWithin(hire, range).find(
		({ firstDay, lastDay }) => firstDay < range.from && lastDay && lastDay <= range.to,
	);
	if (!ending) return [];
	const week = { from: ending.firstDay, to: addDays(ending.firstDay, 6) };
	const shifts = await shiftsOfHires(ctx, [hire.id], week);
	return shifts.filter((shift) => !known.some(({ id }) => id === shift.id));
}

/**
 * Reads the books of `hires` (see domain/papers/periods.js), with enough data to work out pay for
 * any days within the range.
 */
export async function booksOf(ctx, hires, { from, to }) {
	if (hires.length === 0) return [];
	const ids = hires.map(({ id }) => id);
	const range = { from: addDays(from, -6), to: addDays(to, 6) };
	const standing = ctx.db
		.selectFrom("payslips")
		.where(sql`hire_id = any(${ids}) and replaced_by is null`);
	const shiftsOf = byHire(await shiftsOfHires(ctx, ids, range));
	const payslipsOf = byHire(
		await standing
			.select(["id", "hireId", "firstDay as from", "lastDay as to", "options", "figures"])
			// Every payslip of these months counts toward their tax.
			.where(sql`first_day <= ${endOfMonth(monthOf(to))} and last_day >= ${`${monthOf(from)}-01`}`)
			.execute(),
	);
	const latestOf = byHire(
		await standing
			.distinctOn("hireId")
			.select(["hireId", "options", "heading"])
			.orderBy("hireId")
			.orderBy("lastDay", "desc")
			.execute(),
	);
	const contractOf = byHire(await signedContracts(ctx, ids));
	const since = await plannedSince(ctx, ids);
	const sizes = {};
	for (const { terms } of hires.flatMap((hire) => hire.termsHistory))
		sizes[terms.shopId] ??= await sizesOf(ctx, terms.shopId);

	const books = [];
	for (const hire of hires) {
		const [[contract], [latest]] = [contractOf(hire), latestOf(hire)];
		books.push({
			hire,
			sizes,
			shifts: [...(await openingWeek(ctx, hire, range, shiftsOf(hire))), ...shiftsOf(hire)],
			since: since.get(hire.id) ?? koreanDate(ctx.clock.now()),
			payslips: payslipsOf(hire),
			lastOptions: latest?.options,
			answers: contract?.answers,
			// A payslip must name the worker, so it keeps the last one's name once the account is gone.
			workerName: contract?.signature.name ?? (hire.workerName || latest?.heading.workerName || ""),
		});
	}
	return books;
}

const BOOKS_A_STEP = 10;

/**
 * Gives `read(book)` for each hire's book. It takes a few hires at a time, so that other requests
 * are served in between.
 */
export async function readBooks(ctx, hires, range, read) {
	const results = [];
	for (let start = 0; start < hires.length; start += BOOKS_A_STEP) {
		const books = await booksOf(ctx, hires.slice(start, start + BOOKS_A_STEP), range);
		results.push(...books.map(read));
		await setImmediate();
	}
	return results;
}
