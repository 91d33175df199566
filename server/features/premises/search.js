import { sql } from "kysely";
import { findNearby, findPins } from "../../platform/nearby.js";
import { conceal, isVisibleTo, listingRows } from "./visibility.js";

/** Matches the `band` column of the listings table. */
export const LISTINGS_TABLE = { table: "listings", bandsPerDegree: 200 };

const range = (column, least, most) =>
	(least !== null || most !== null) &&
	sql`${sql.ref(column)} between ${least ?? 0} and ${most ?? Number.MAX_SAFE_INTEGER}`;

/** Rent and key money belong to transfers, so filtering by either leaves sales out. */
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
		noKeyMoney && sql`listings.price = listings.deposit`,
		groundFloor && sql`listings.floor = 1`,
		isVisibleTo(viewerId),
	];
	return sql.join(conditions.filter(Boolean), sql` and `);
}

export const searchListings = (ctx, viewerId, query) =>
	findNearby(ctx, query, {
		...LISTINGS_TABLE,
		where: matching(viewerId, query),
		rows: listingRows(ctx, viewerId),
		present: conceal,
	});

export const pinListings = (ctx, viewerId, query) =>
	findPins(ctx, query, { ...LISTINGS_TABLE, where: matching(viewerId, query) });
