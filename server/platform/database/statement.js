import { setImmediate } from "node:timers/promises";
import { sql } from "kysely";
import { prepared } from "./prepared.js";

/** A batch runs on one connection, so more calls than this are split into several batches. */
const MOST_CALLS = 5;

/**
 * Wraps `build`'s query so that it runs once for each element of a JSON array. Each row's `turn`
 * says which element it answers.
 */
function forEachCall(types, build) {
	const names = Object.keys(types);
	const given = Object.fromEntries(names.map((name) => [name, sql.raw(`call."${name}"`)]));
	const list = (describe) => sql.raw(names.map(describe).join());
	// Passing the array through a subquery hides it from the planner, which then keeps one plan for
	// all calls. `offset 0` makes the query run separately for each call, where the planner might
	// otherwise merge them into one join.
	return prepared(sql`
		select call.turn, answer.*
		from rows from (json_to_recordset((select $1::json)) as (${list((name) => `"${name}" ${types[name]}`)}))
			with ordinality call(${list((name) => `"${name}"`)}, turn),
			lateral (select * from (${build(given)}) built offset 0) answer`);
}

/**
 * Builds a select for the busiest paths, `(ctx, values) => rows`, which is compiled and planned
 * only once. `types` gives each value's SQL type by name, and `build` is given their placeholders.
 * Calls that are made in one turn of the event loop share a round trip. It starts after the last of
 * them and nothing is cached, so each call sees everything that was committed before it was made.
 */
export function defineStatement(types, build) {
	const filling = new WeakMap();
	let query;

	async function run(db, calls) {
		await setImmediate();
		if (filling.get(db)?.calls === calls) filling.delete(db);
		query ??= forEachCall(types, build).compile(db);
		return (await db.executeQuery({ ...query, parameters: [JSON.stringify(calls)] })).rows;
	}

	return async ({ db }, values) => {
		if (!filling.has(db) || filling.get(db).calls.length === MOST_CALLS) {
			const calls = [];
			filling.set(db, { calls, rows: run(db, calls) });
		}
		const { calls, rows } = filling.get(db);
		const own = calls.push(values);
		return (await rows).filter(({ turn }) => turn === own).map(({ turn, ...row }) => row);
	};
}
