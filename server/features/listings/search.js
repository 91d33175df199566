import { sql } from "kysely";
import { findNearby } from "../../platform/nearby.js";
import { findPins } from "../../platform/pins.js";
import { candidatesFarAway } from "./farSearch.js";
import { conceal, isVisibleTo, listingRows } from "./visibility.js";

/** This must agree with the formula of the `band` column in the listings table. */
export const LISTINGS_TABLE = { table: "listings", bandsPerDegree: 200 };

const WIDE_FROM_KM = 30;
const FEW_MATCHES = 60;

const range = (column, least, most) =>
	(least !== null || most !== null) &&
	sql`${sql.ref(column)} between ${least ?? 0} and ${most ?? Number.MAX_SAFE_INTEGER}`;

/** Only a lease transfer has rent and key money, so filtering by either leaves sales out. */
function matching(viewerId, filters) {
	const { status, dealType, trade, maxRent, groundFloor, noKeyMoney } = filters;
	const conditions = [
		sql`listings.status = any(${status})`,
		dealType.length > 0 && sql`listings.deal_type = any(${dealType})`,
		trade.length > 0 && sql`listings.trade = any(${trade})`,
		range("listings.price", filters.minPrice, filters.maxPrice),
		range("listings.areaM2", filters.minArea, filters.maxArea),
		(maxRent !== null || noKeyMoney) && sql`listings.deal_type = 'lease_transfer'`,
		maxRent !== null && sql`listings.monthly_rent <= ${maxRent}`,
		noKeyMoney && sql`listings.price - listings.deposit = 0`,
		groundFloor && sql`listings.floor <= 1 and coalesce(listings.top_floor, listings.floor) >= 1`,
		isVisibleTo(viewerId),
	];
	return sql.join(conditions.filter(Boolean), sql` and `);
}

const amongIds = (ids) => ({
	...LISTINGS_TABLE,
	where: sql`true`,
	box: () => sql`listings.id = any(${ids})`,
});

/**
 * When too few listings match to fill a page, growing rings read the same rows again and again. So
 * a wide search first looks for matches anywhere and, if they are few, measures only those.
 */
async function sourceFor(ctx, viewerId, query) {
	const source = { ...LISTINGS_TABLE, where: matching(viewerId, query) };
	if (query.radiusKm < WIDE_FROM_KM) return source;
	const { rows } =
		await sql`select id from listings where ${source.where} limit ${FEW_MATCHES}`.execute(ctx.db);
	return rows.length === FEW_MATCHES ? source : amongIds(rows.map((row) => row.id));
}

export async function searchListings(ctx, viewerId, query) {
	const pageOf = (source, radiusKm = query.radiusKm) =>
		findNearby(
			ctx,
			{ ...query, radiusKm },
			{ ...source, rows: listingRows(ctx, viewerId), present: conceal },
		);
	const source = await sourceFor(ctx, viewerId, query);
	if (source.box || query.radiusKm <= WIDE_FROM_KM) return pageOf(source);
	// If the near search fills the page and has more to follow, a wider radius would give the same
	// page.
	const near = await pageOf(source, WIDE_FROM_KM);
	if (near.nextCursor) return near;
	return pageOf(
		amongIds(await candidatesFarAway(ctx, query, { ...source, statuses: query.status })),
	);
}

export const pinListings = async (ctx, viewerId, query) =>
	findPins(ctx, query, await sourceFor(ctx, viewerId, query));
