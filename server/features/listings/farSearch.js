// Searching in growing rings is slow when the listings are far away: from Busan, the first ring
// that touches Seoul holds all of Seoul. This picks out the few listings that can be on the page,
// one latitude band at a time.
import { EARTH_RADIUS_M } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { prepared } from "../../platform/database/prepared.js";
import { boxOf, distanceSql, pageValues } from "../../platform/nearby.js";

const SPANS_M = [100_000, 300_000];
/** Allows for rounding at the edge of a circle. */
const SLACK_M = sql.lit(1);

/** The `status` and `band` of every band within `metres` that holds a listing, found by skipping. */
function occupiedBands(page, metres, { statuses, bandsPerDegree }) {
	const box = boxOf(page, metres);
	const [south, north] = [box.south, box.north].map(
		(lat) => sql`floor(${lat} * ${sql.lit(bandsPerDegree)})::int`,
	);
	return sql`
		with recursive walk (status, band) as (
			select unnest((select ${statuses}::text[])), ${south} - 1
			union all
			select status, (select min(band) from listings where status = walk.status and band > walk.band)
			from walk where band < ${north})
		select * from walk where band between ${south} and ${north}`;
}

const inLane = ({ where }) =>
	sql`listings.status = lane.status and listings.band = lane.band and (${where})`;

/**
 * A distance within which a whole page is sure to lie, or null if too few bands within `metres` hold
 * matches. In a band, the listings nearest in longitude are the nearest or close to it.
 */
function boundOfPage(page, metres, source) {
	const distance = distanceSql("listings", page);
	const isPastCursor = page.afterM < 0 ? sql`true` : sql`${distance} > ${page.afterM}`;
	// In a subquery the count is hidden from the planner, which then keeps one plan for all calls.
	const count = sql`(select ${page.count}::int)`;
	const side = (comparison, order) => sql`(
		select ${distance} as distance from listings
		where ${inLane(source)} and lng ${sql.raw(comparison)} ${page.lng} and ${isPastCursor}
		order by lng ${sql.raw(order)} limit ${count})`;
	return sql`(
		select distance from (${occupiedBands(page, metres, source)}) lane,
			lateral (${side(">=", "asc")} union all ${side("<", "desc")}) nearest
		order by distance offset ${count} - 1 limit 1)`;
}

/** The matches from the page's cursor out to `metres`, reading in each band only the circle's chord. */
function idsWithin(page, metres, source) {
	const half = sql.lit(0.5 / source.bandsPerDegree);
	const middle = sql`(lane.band::float8 / ${sql.lit(source.bandsPerDegree)} + ${half})`;
	// The haversine formula, solved for longitude with the band's most generous latitudes.
	const halfChord = sql`degrees(2 * asin(sqrt(least(1, greatest(0,
		(sin(${metres} / ${sql.lit(2 * EARTH_RADIUS_M)}) ^ 2
			- sin(radians(greatest(0, abs(${middle} - ${page.lat}) - ${half})) / 2) ^ 2)
		/ greatest(1e-12, cos(radians(${page.lat})) * cos(radians(abs(${middle}) + ${half}))))))))`;
	return sql`
		select id from (${occupiedBands(page, metres, source)}) lane, lateral (
			select id from listings
			where ${inLane(source)} and lng between ${page.lng} - ${halfChord} and ${page.lng} + ${halfChord}
				and ${distanceSql("listings", page)} between ${page.afterM}::float8 - ${SLACK_M} and ${metres}
			offset 0) chord`;
}

/**
 * The ids of a few listings that include all of the page that `query` asks for. A bound from any
 * span is a true one, so trying the narrow spans first only saves time.
 */
export async function candidatesFarAway(ctx, query, source) {
	const page = pageValues(query);
	const spans = [...SPANS_M.filter((metres) => metres < page.radiusM), page.radiusM];
	// Each `offset 0` has the bound worked out once, and not again at each mention.
	const { rows } = await prepared(sql`
		select id from (
			select least(${page.radiusM}::float8, (
				select bound from (
					select ${boundOfPage(page, sql`span`, source)} as bound
					from unnest((select ${spans}::float8[])) span offset 0
				) tried where bound is not null limit 1
			)) + ${SLACK_M} as metres offset 0
		) reach, lateral (${idsWithin(page, sql`reach.metres`, source)}) found`).execute(ctx.db);
	return rows.map(({ id }) => id);
}
