// This file gives the map pins of a list by distance. It takes the same `source` as the list: see
// nearby.js.
import { sql } from "kysely";
import { prepared } from "./database/prepared.js";
import { boxOf, circleAround, distanceSql, inBox } from "./nearby.js";

export const PIN_CAP = 10_000;
/** This is more than √2, so that the box around one span lies within the circle of the next. */
const SPAN_GROWTH = 1.5;
const SPAN_STEPS = 12;

/**
 * Selects the `map` that `findPins` gives. Counting the rows in a box is far cheaper than sorting
 * them by distance. So it tries growing spans, and cuts a crowded map at the first whose box holds
 * more rows than the cap.
 */
export function pinsOf(circle, source) {
	const table = sql.table(source.table);
	const within = (metres) =>
		sql`from ${table} where ${inBox(source, boxOf(circle, metres))} and (${source.where})`;
	// Grouping in the order of the index by band saves a sort.
	const point = source.box ? sql`lng, lat` : sql`band, lng, lat`;
	// A span is the radius shrunk by some steps. With none left, the map is whole.
	const spanAt = sql`${circle.radiusM}::float8 / ${sql.lit(SPAN_GROWTH)}::float8 ^ steps`;
	// Each `offset 0` keeps a subquery apart from its parent, so that its values are worked out once.
	return sql`
		select concat('{"truncated":', to_json(span.steps > 0), ',"pins":[', (
			select string_agg(concat('[', lat, ',', lng, ',', count, ']'), ',' order by distance) from (
				select *, ${distanceSql(source.table, circle)} as distance
				from (select lat, lng, count(*) ${within(sql`span.metres`)} group by ${point}) ${table} offset 0
			) point where distance <= span.metres), ']}') as map
		from (
			with recursive tried (steps) as (
				select ${sql.lit(SPAN_STEPS)}
				union all
				select steps - 1 from (select steps, ${spanAt} as metres from tried where steps > 0 offset 0) step
				where not exists (select ${within(sql`step.metres`)} offset (select ${sql.lit(PIN_CAP)})))
			select steps, ${spanAt} as metres from tried order by steps limit 1
		) span`;
}

/**
 * Gives the JSON text of `{ pins: [[lat, lng, count], …], truncated }`, with one pin for each
 * distinct point, nearest first. If more than `PIN_CAP` rows are in range, the pins may stop short
 * of the radius, and `truncated` says so. It is left as text because Node would only parse
 * thousands of pins to write them out again.
 */
export async function findPins(ctx, area, source) {
	const { rows } = await prepared(pinsOf(circleAround(area), source)).execute(ctx.db);
	return rows[0].map;
}
