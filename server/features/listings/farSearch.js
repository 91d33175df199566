// Searching in growing rings is slow when the listings are far away: from Busan, the first ring
// that touches Seoul holds all of Seoul. So this file picks out the few listings that can be on the
// page, one latitude band at a time.
import { EARTH_RADIUS_M } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { prepared } from "../../platform/database/prepared.js";
import { distanceSql, pageValues } from "../../platform/nearby.js";

const SPANS_M = [100_000, 300_000, Infinity];
/** This margin allows for rounding at the edge of a circle. */
const SLACK_M = 1;

/**
 * Selects the `status` and `band` of every band within `metres` that holds a listing. It jumps
 * through the index from each such band to the next.
 */
function occupiedBands({ lat, latPerM }, metres, { statuses, bandsPerDegree }) {
	const [south, north] = [-1, 1].map((side) =>
		Math.floor((lat + side * latPerM * metres) * bandsPerDegree),
	);
	return sql`
		with recursive walk (status, band) as (
			select unnest(${statuses}::text[]), ${south - 1}::int
			union all
			select status, (select min(band) from listings where status = walk.status and band > walk.band)
			from walk where band < ${north})
		select * from walk where band between ${south} and ${north}`;
}

const inLane = ({ where }) =>
	sql`listings.status = lane.status and listings.band = lane.band and (${where})`;

/**
 * Gives a distance within which a whole page is sure to lie, or undefined if the bands within
 * `metres` hold too few matches. It measures only the listings of each band that are nearest in
 * longitude, since those are the nearest or close to it.
 */
async function boundOfPage(ctx, page, metres, source) {
	const distance = distanceSql("listings", page);
	const side = (comparison, order) => sql`(
		select ${distance} as distance from listings
		where ${inLane(source)} and lng ${sql.raw(comparison)} ${page.lng} and ${distance} > ${page.afterM}
		order by lng ${sql.raw(order)} limit ${page.count})`;
	const { rows } = await prepared(sql`
		select distance from (${occupiedBands(page, metres, source)}) lane,
			lateral (${side(">=", "asc")} union all ${side("<", "desc")}) nearest
		order by distance offset ${page.count - 1} limit 1`).execute(ctx.db);
	return rows[0]?.distance;
}

/**
 * Gives the ids of the matches from the page's cursor out to `metres`. In each band it reads only
 * the stretch of longitude that the circle covers.
 */
async function idsWithin(ctx, page, metres, source) {
	const half = sql.lit(0.5 / source.bandsPerDegree);
	const middle = sql`(lane.band::float8 / ${sql.lit(source.bandsPerDegree)} + ${half})`;
	// This is the haversine formula solved for longitude. It takes the latitudes in the band that
	// give the widest answer, so that no listing is missed.
	const halfChord = sql`degrees(2 * asin(sqrt(least(1, greatest(0,
		(${Math.sin(metres / EARTH_RADIUS_M / 2) ** 2}::float8
			- sin(radians(greatest(0, abs(${middle} - ${page.lat}) - ${half})) / 2) ^ 2)
		/ greatest(1e-12, cos(radians(${page.lat})) * cos(radians(abs(${middle}) + ${half}))))))))`;
	const { rows } = await prepared(sql`
		select id from (${occupiedBands(page, metres, source)}) lane, lateral (
			select id from listings
			where ${inLane(source)} and lng between ${page.lng} - ${halfChord} and ${page.lng} + ${halfChord}
				and ${distanceSql("listings", page)} between ${page.afterM - SLACK_M} and ${metres}
			offset 0) chord`).execute(ctx.db);
	return rows.map(({ id }) => id);
}

/**
 * Gives the ids of a small set of listings that is sure to include the whole page that `query` asks
 * for.
 */
export async function candidatesFarAway(ctx, query, source) {
	const page = pageValues(query);
	let bound;
	for (const span of SPANS_M)
		bound ??= await boundOfPage(ctx, page, Math.min(span, page.radiusM), source);
	return idsWithin(ctx, page, Math.min(bound ?? Infinity, page.radiusM) + SLACK_M, source);
}
