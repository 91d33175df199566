// This file makes exact lists by distance without a spatial extension. Each table keeps a latitude
// `band` beside `lng` in a B-tree, and a search reads growing rings until its page is full.
// A `source` says what to search: `{ table, key = "id", where, bandsPerDegree, box }`. `where` is a
// condition on that table alone, and is run on every candidate. `box`, from `inLanes`, makes the
// search use another index.
import { EARTH_RADIUS_M, id, spanInDegrees } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { z } from "zod";
import { prepared } from "./database/prepared.js";
import { cursorSql, cursorTime, readCursor, toPage } from "./paging.js";

const FIRST_RING_M = 35;
const RING_GROWTH = 1.8;
const BANDS_PER_DEGREE = 1000;
const LANE_BANDS_PER_DEGREE = 100;

const position = z.tuple([z.number().min(0).max(1e8), cursorTime, id]);
const BEFORE_ALL = [-1, "epoch", "00000000-0000-0000-0000-000000000000"];

/** The SQL form of the domain's `distanceBetween`, from `origin` to a row of `table`. */
export function distanceSql(table, origin) {
	const [lat, lng] = [sql.ref(`${table}.lat`), sql.ref(`${table}.lng`)];
	return sql`${sql.lit(2 * EARTH_RADIUS_M)} * asin(sqrt(least(1,
		sin(radians(${lat} - ${origin.lat}::float8) / 2) ^ 2
		+ cos(radians(${origin.lat}::float8)) * cos(radians(${lat})) * sin(radians(${lng} - ${origin.lng}::float8) / 2) ^ 2)))`;
}

/** The SQL types of what `circleAround` gives. */
export const AREA_PARAMETERS = {
	lat: "float8",
	lng: "float8",
	radiusM: "float8",
	latPerM: "float8",
	lngPerM: "float8",
};

/**
 * Describes a search area. `latPerM` and `lngPerM` are degrees for each metre, and are large enough
 * that a box made with them holds any circle up to the area's radius.
 */
export function circleAround({ lat, lng, radiusKm }) {
	const radiusM = radiusKm * 1000;
	const span = spanInDegrees({ lat, lng }, radiusM);
	// The margin keeps rounding from cutting off the edge of a small ring.
	const perMetre = (degrees) => (degrees / radiusM) * 1.000001;
	return { lat, lng, radiusM, latPerM: perMetre(span.lat), lngPerM: perMetre(span.lng) };
}

/** Gives the sides of the box that holds everything within `metres` of a circle's centre. */
export const boxOf = ({ lat, lng, latPerM, lngPerM }, metres) => ({
	south: sql`(${lat} - ${latPerM}::float8 * ${metres})`,
	north: sql`(${lat} + ${latPerM}::float8 * ${metres})`,
	west: sql`(${lng} - ${lngPerM}::float8 * ${metres})`,
	east: sql`(${lng} + ${lngPerM}::float8 * ${metres})`,
});

function inBands(table, band, perDegree, { south, north, west, east }) {
	const bandOf = (lat) => sql`floor(${lat} * ${sql.lit(perDegree)})::int`;
	const column = (name) => sql.ref(`${table}.${name}`);
	return sql`${band ?? bandOf(column("lat"))} = any(array(select generate_series(${bandOf(south)}, ${bandOf(north)})))
		and ${column("lng")} between ${west} and ${east} and ${column("lat")} between ${south} and ${north}`;
}

/**
 * Gives the `box` for an index on `(key, floor(lat * 100)::int, lng)`, which reads only the listed
 * `lanes`.
 */
export const inLanes = (key, lanes) => (table, sides) =>
	sql`${key} = any(${lanes}) and ${inBands(table, null, LANE_BANDS_PER_DEGREE, sides)}`;

export const inBox = ({ table, box, bandsPerDegree = BANDS_PER_DEGREE }, sides) =>
	box?.(table, sides) ?? inBands(table, sql.ref(`${table}.band`), bandsPerDegree, sides);

/**
 * A test without trigonometry that passes most rows of a circle and none outside it. It measures on
 * a flat map whose degrees of longitude are as long as the longest in the circle, so it can only
 * overstate a distance. The subqueries are worked out once and not for each row.
 */
function isWellInside(table, { lat, lng, radiusM }) {
	const reach = sql`degrees(${radiusM}::float8 / ${sql.lit(EARTH_RADIUS_M)})`;
	const squeeze = sql`(select cos(radians(greatest(0, abs(${lat}::float8) - ${reach}))) ^ 2)`;
	const north = sql`(${sql.ref(`${table}.lat`)} - ${lat}::float8)`;
	const east = sql`(${sql.ref(`${table}.lng`)} - ${lng}::float8)`;
	return sql`${north} * ${north} + ${east} * ${east} * ${squeeze} < (select 0.999999 * ${reach} ^ 2)`;
}

/**
 * An SQL condition, served by the source's index, that is true if the row lies in the circle or on
 * its edge.
 */
export const inCircle = (circle, source) => sql`(
	${inBox(source, boxOf(circle, circle.radiusM))}
	and (${isWellInside(source.table, circle)} or ${distanceSql(source.table, circle)} <= ${circle.radiusM}))`;

export const withinRadius = (table, area, bandsPerDegree) =>
	inCircle(circleAround(area), { table, bandsPerDegree });

/** The SQL types of what `pageValues` gives. */
export const PAGE_PARAMETERS = {
	...AREA_PARAMETERS,
	rings: "float8[]",
	afterM: "float8",
	afterTime: "timestamptz",
	afterKey: "uuid",
	count: "int",
};

/**
 * Gives the values that `nearest` needs for the page that `{ lat, lng, radiusKm, cursor, limit }`
 * asks for. The smaller the `share` of rows that are likely to match, the wider the first ring is.
 */
export function pageValues(query, share = 1) {
	const [afterM, afterTime, afterKey] = query.cursor
		? readCursor(query.cursor, position)
		: BEFORE_ALL;
	const circle = circleAround(query);
	// Every ring reads the whole disc inside it again, so a page that is far down the list starts
	// with wider rings.
	const first = Math.max(FIRST_RING_M / Math.sqrt(share), afterM / 8);
	const rings = [];
	for (let width = first; (rings.at(-1) ?? 0) < circle.radiusM; width *= RING_GROWTH)
		rings.push(Math.min(circle.radiusM, Math.ceil(Math.max(0, afterM) + width)));
	return Object.assign(circle, {
		rings,
		afterM,
		afterTime,
		afterKey,
		count: query.limit + 1,
	});
}

/**
 * A subquery of the nearest rows, ordered by distance, then newest first, then id. It gives
 * `key, time, distance`, and each row's `place` counted from 1. A ring is read together with
 * everything inside it, so any ring that fills the page holds the right page, and so does the last
 * ring. The answer is therefore the same whichever of them is found, and trying the small ones
 * first only saves time.
 */
function nearest(values, source) {
	const { table, key = "id", where } = source;
	const { rings, radiusM, afterM, afterTime, afterKey, count } = values;
	// Passing a value through a subquery hides it from the planner, which then keeps one plan for all
	// calls.
	const wanted = sql`(select ${count}::int)`;

	// `offset 0` stops PostgreSQL from merging a subquery into its parent, which would work out the
	// distance, or the whole of `hits`, again at each mention.
	const hitsInRing = sql`array(
		select (key, time, distance) from (
			select ${sql.ref(`${table}.${key}`)} as key, ${sql.ref(`${table}.createdAt`)} as time,
				${distanceSql(table, values)} as distance
			from ${sql.table(table)}
			where ${inBox(source, boxOf(values, sql`ring.metres`))} and (${where}) offset 0
		) candidate
		where distance <= ring.metres
			and (distance, ${afterTime}::timestamptz, key) > (${afterM}::float8, time, ${afterKey}::uuid)
		order by distance, time desc, key limit ${wanted})`;
	return sql`(
		select * from rows from (unnest((
			select hits from (
				select metres, ${hitsInRing} as hits from unnest((select ${rings}::float8[])) ring(metres) offset 0
			) tried
			where cardinality(hits) = ${wanted} or metres = ${radiusM}::float8 limit 1
		)) as (key uuid, time timestamptz, distance float8)) with ordinality hit(key, time, distance, place))`;
}

/**
 * Gives one page of a source's rows, each with `distanceM`. `rows` is a select from the source's
 * table, with any joins, and is run only for the rows of the page.
 */
export async function findNearby(ctx, query, { rows, present = (row) => row, ...source }) {
	const { table, key = "id" } = source;
	const near = nearest(pageValues(query), source);
	const page = rows
		.innerJoin(near.as("near"), "near.key", `${table}.${key}`)
		.select(["near.distance as distanceM", "near.time as nearTime", "near.key as nearKey"])
		.orderBy("near.place");
	const found = await prepared(page).execute(ctx.db);
	return toPage(
		found.rows,
		query.limit,
		(row) => [row.distanceM, row.nearTime.getTime(), row.nearKey],
		({ nearTime, nearKey, ...row }) => present(row),
	);
}

/**
 * Selects one whole `page` as JSON, where `item` is the JSON text of the row at `near`.
 */
export function jsonPageOf(values, source, item) {
	const position = sql`'[' || distance || ',' || (date_part('epoch', time) * 1000)::bigint || ',"' || key || '"]'`;
	return sql`
		select concat('{"items":[', string_agg(${item}, ',' order by place) filter (where place < ${values.count}),
			'],"nextCursor":', case when count(*) < ${values.count} then 'null'
				else '"' || min(${cursorSql(position)}) filter (where place = ${values.count} - 1) || '"' end,
			'}') as page
		from ${nearest(values, source)} near`;
}
