// A shop's hires, as the report and the budget read them.
import { addMonths, costOfHire, koreanInstant, termsOn } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { sizesOf } from "../shops/sizes.js";

/** Everyone whom an owner ever hired at a shop. Someone hired again may since have changed shops. */
export const hiresAt = (ctx, { id, ownerId }) =>
	ctx.db
		.selectFrom("hires")
		.where("ownerId", "=", ownerId)
		.where(
			sql`(shop_id = ${id} or terms_history @> ${JSON.stringify([{ terms: { shopId: id } }])}::text::jsonb)`,
		);

/**
 * What each hire costs a shop (`{ id, ownerId }`, deleted or not) in each of `months`:
 * `{ hire, month, total, isEstimate, terms, stretch }`.
 */
export async function plannedCosts(ctx, shop, months) {
	const [first, after] = [`${months[0]}-01`, `${addMonths(months.at(-1), 1)}-01`];
	const hires = await hiresAt(ctx, shop)
		.selectAll()
		.orderBy("createdAt")
		.where("firstDay", "<", after)
		.where(sql`coalesce(last_day >= ${first}, true)`)
		.execute();
	const place = { shopId: shop.id, sizes: await sizesOf(ctx, shop.id) };
	return hires.flatMap((hire) =>
		costOfHire(hire, place, months, ctx.settings.rates).map((cost) => ({ hire, ...cost })),
	);
}

/** Each decision to hire that still stood at the instant `end`, as `{ at, terms }`. */
function decisionsOf(hire, end) {
	const standing = hire.stretches.map((stretch) => ({
		at: new Date(stretch.hiredAt),
		terms: termsOn(hire, stretch.firstDay),
	}));
	const wasCancelledLater = hire.undoneAt >= end && !standing.some(({ at }) => at >= hire.hiredAt);
	const cancelled = { at: hire.hiredAt, terms: hire.termsHistory.at(-1).terms };
	return wasCancelledLater ? [...standing, cancelled] : standing;
}

/** The hires that a shop made in a month and did not cancel within it, as `{ hire, terms }`. */
export async function hiresMadeIn(ctx, shop, month) {
	const [start, end] = [month, addMonths(month, 1)].map((name) => koreanInstant(`${name}-01`));
	const hires = await hiresAt(ctx, shop)
		.selectAll()
		.where("createdAt", "<", end)
		.where("hiredAt", ">=", start)
		.execute();
	return hires.flatMap((hire) =>
		decisionsOf(hire, end)
			.filter(({ at, terms }) => at >= start && at < end && terms.shopId === shop.id)
			.map(({ terms }) => ({ hire, terms })),
	);
}
