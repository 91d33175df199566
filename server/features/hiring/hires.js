// This file reads a shop's hires for the hiring report and the budget.
import { addMonths, costOfHire, koreanInstant, termsOn } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { sizesOf } from "../shops/sizes.js";
import { recall, remember, versionOf } from "./remembered.js";

/**
 * Selects every hire that an owner has ever made at a shop. The terms history is searched too,
 * since a worker who was hired again may since have moved to another shop.
 */
export const hiresAt = (ctx, { id, ownerId }) =>
	ctx.db
		.selectFrom("hires")
		.where("ownerId", "=", ownerId)
		.where(
			sql`(shop_id = ${id} or terms_history @> ${JSON.stringify([{ terms: { shopId: id } }])}::text::jsonb)`,
		);

const startOf = (month) => koreanInstant(`${month}-01`);

/** A shop's hires that were made, or have days of work, within `months`. */
export function hiresDuring(ctx, shop, months) {
	const [first, after] = [months[0], addMonths(months.at(-1), 1)];
	return hiresAt(ctx, shop)
		.select(["id", "postId", "seekerId", "stretches", "termsHistory", "hiredAt", "undoneAt"])
		.select(versionOf("hires").as("version"))
		.where(
			sql`(first_day < ${`${after}-01`} and coalesce(last_day >= ${`${first}-01`}, true)
				or created_at < ${startOf(after)} and hired_at >= ${startOf(first)})`,
		)
		.orderBy("createdAt")
		.orderBy("id")
		.execute();
}

/**
 * Gives what each of some `hires` costs a shop in each of the `months`, as
 * `{ hire, month, total, isEstimate, terms, stretch }`.
 */
export async function costsOfHires(ctx, shop, hires, months) {
	const place = { shopId: shop.id, sizes: await sizesOf(ctx, shop.id) };
	const asked = JSON.stringify([place, months]);
	return hires.flatMap((hire) => {
		const [key, version] = [`planned ${hire.id} ${asked}`, hire.version];
		const costs =
			recall(ctx, key, version) ??
			remember(ctx, key, version, costOfHire(hire, place, months, ctx.settings.rates));
		return costs.map((cost) => ({ hire, ...cost }));
	});
}

/**
 * The same as `costsOfHires`, for everyone whom a shop employs in those months. The shop is
 * `{ id, ownerId }`, and may have been deleted.
 */
export const plannedCosts = async (ctx, shop, months) =>
	costsOfHires(ctx, shop, await hiresDuring(ctx, shop, months), months);

/**
 * Lists each decision to hire that had not been cancelled by the instant `end`, as `{ at, terms }`.
 */
function decisionsOf(hire, end) {
	const standing = hire.stretches.map((stretch) => ({
		at: new Date(stretch.hiredAt),
		terms: termsOn(hire, stretch.firstDay),
	}));
	const wasCancelledLater = hire.undoneAt >= end && !standing.some(({ at }) => at >= hire.hiredAt);
	const cancelled = { at: hire.hiredAt, terms: hire.termsHistory.at(-1).terms };
	return wasCancelledLater ? [...standing, cancelled] : standing;
}

/**
 * Gives those of some `hires` that a shop made in a month and did not cancel within it, as
 * `{ hire, terms }`.
 */
export function hiresMadeIn(month, shop, hires) {
	const [start, end] = [month, addMonths(month, 1)].map(startOf);
	return hires.flatMap((hire) =>
		decisionsOf(hire, end)
			.filter(({ at, terms }) => at >= start && at < end && terms.shopId === shop.id)
			.map(({ terms }) => ({ hire, terms })),
	);
}
