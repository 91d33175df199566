// Lists by distance, exact and without a spatial extension. Each table keeps a latitude `band`
// beside `lng` in a B-tree, and a search reads growing rings until its page is full.
import { EARTH_RADIUS_M, id, reachInDegrees } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { z } from "zod";
import { prepared } from "./database/prepared.js";
import { cursorTime, readCursor, toPage } from "./paging.js";

const FIRST_RING_M = 60;
const RING_GROWTH = 3;
const BANDS_PER_DEGREE = 1000;
const MOST_PINNED = 2000;

const position = z.tuple([z.number().min(0).max(1e8), cursorTime, id]);
const BEFORE_ALL = [-1, new Date(0), "00000000-0000-0000-0000-000000000000"];

/** The domain's `distanceBetween`, from `origin` to a row of `table`. */
export function distanceSql(table, origin) {
	const [lat, lng] = [sql.ref(`${table}.lat`), sql.ref(`${table}.lng`)];
	return sql`${sql.lit(2 * EARTH_RADIUS_M)} * asin(sqrt(least(1,
		sin(radians(${lat} - ${origin.lat}::float8) / 2) ^ 2
		+ cos(radians(${origin.lat}::float8)) * cos(radians(${lat})) * sin(radians(${lng} - ${origin.lng}::float8) / 2) ^ 2)))`;
}

function boxAround(origin, metres, bandsPerDegree) {
	const reach = reachInDegrees(origin, metres);
	return {
		south: Math.floor((origin.lat - reach.lat) * bandsPerDegree),
		north: Math.floor((origin.lat + reach.lat) * bandsPerDegree),
		west: origin.lng - reach.lng,
		east: origin.lng + reach.lng,
	};
}

const inBox = (table, { south, north, west, east }) => sql`
	${sql.ref(`${table}.band`)} = any(array(select generate_series(${south}::int, ${north}::int)))
	and ${sql.ref(`${table}.lng`)} between ${west} and ${east}`;

/** A condition, served by the band index: the row lies in the circle, edge included. */
export function withinRadius(table, area, bandsPerDegree = BANDS_PER_DEGREE) {
	const metres = area.radiusKm * 1000;
	return sql`(${inBox(table, boxAround(area, metres, bandsPerDegree))} and ${distanceSql(table, area)} <= ${metres})`;
}

function ringsFrom(area, startM, bandsPerDegree) {
	const radiusM = area.radiusKm * 1000;
	const rings = [];
	for (let inside = -1, width = FIRST_RING_M; inside < radiusM; width *= RING_GROWTH) {
		const outside = Math.min(radiusM, Math.max(0, startM) + width);
		rings.push({ inside, outside, ...boxAround(area, outside, bandsPerDegree) });
		inside = outside;
	}
	return rings;
}

const RING = Object.fromEntries(
	["south", "north", "west", "east"].map((side) => [side, sql.ref(`ring.${side}`)]),
);

/** A subquery: the `count` nearest rows after a cursor's position, in order. */
function nearest(
	area,
	[afterM, afterTime, afterKey],
	count,
	{ table, key = "id", where, bandsPerDegree = BANDS_PER_DEGREE },
) {
	const rings = JSON.stringify(ringsFrom(area, afterM, bandsPerDegree));
	// As a subquery the limit is hidden from the planner, which then keeps one plan for all calls.
	const wanted = sql`(select ${count}::int)`;

	// The lateral join visits rings in order, and the outer limit stops it once the page is full.
	return sql`(
		select hit.* from json_to_recordset(${rings}::json)
			as ring(inside float8, outside float8, south int, north int, west float8, east float8)
		cross join lateral (
			select * from (
				select ${sql.ref(`${table}.${key}`)} as key, ${sql.ref(`${table}.createdAt`)} as time,
					lat, lng, ${distanceSql(table, area)} as distance
				from ${sql.table(table)} where ${inBox(table, RING)} and (${where}) offset 0
			) candidate
			where distance > ring.inside and distance <= ring.outside
				and (distance, ${afterTime}::timestamptz, key) > (${afterM}::float8, time, ${afterKey}::uuid)
			order by distance, time desc, key limit ${wanted}
		) hit limit ${wanted})`;
}

/**
 * One page of a table's rows by distance, then newest, then id. Items gain `distanceM`.
 *
 * - `query`: `{ lat, lng, radiusKm, cursor, limit }`
 * - `where`: an SQL condition on `table` alone. It runs on every candidate, and is prepared.
 * - `rows`: a select from `table`, with any joins, which runs only for the page.
 */
export async function findNearby(ctx, query, { rows, present = (row) => row, ...source }) {
	const after = query.cursor ? readCursor(query.cursor, position) : BEFORE_ALL;
	const { table, key = "id" } = source;
	const near = nearest(query, after, query.limit + 1, source);
	const page = rows
		.innerJoin(
			sql`(select key, time, distance from ${near} hit)`.as("near"),
			"near.key",
			`${table}.${key}`,
		)
		.select(["near.distance as distanceM", "near.time as nearTime", "near.key as nearKey"])
		.orderBy("near.distance")
		.orderBy("near.time", "desc")
		.orderBy("near.key");
	const found = await prepared(page).execute(ctx.db);
	return toPage(
		found.rows,
		query.limit,
		(row) => [row.distanceM, row.nearTime.getTime(), row.nearKey],
		({ nearTime, nearKey, ...row }) => present(row),
	);
}

/**
 * A list's map: `{ pins: [[lat, lng, count], …], truncated }`, one pin per distinct point, nearest
 * first. Only the nearest rows are pinned, and `truncated` says that more lie beyond them.
 * `source` is the `{ table, key, where }` of `findNearby`.
 */
export async function findPins(ctx, area, source) {
	const { rows } = await prepared(sql`
		select lat, lng, count(*) from ${nearest(area, BEFORE_ALL, MOST_PINNED + 1, source)} near
		group by lat, lng order by min(distance)`).execute(ctx.db);
	const truncated = rows.reduce((sum, row) => sum + row.count, 0) > MOST_PINNED;
	// The cut may fall within the last point, which would then show too low a count.
	const whole = truncated && rows.length > 1 ? rows.slice(0, -1) : rows;
	return { pins: whole.map(({ lat, lng, count }) => [lat, lng, count]), truncated };
}
