import { createHash } from "node:crypto";
import { sql } from "kysely";
import pg from "pg";

const MARK = "/* prepared */ ";
const names = new Map();

/**
 * Marks a query to be planned once per connection. Its text must come from a small fixed set:
 * pass lists as one array (`= any(${list})`), never with `in`.
 */
export const prepared = (query) => sql`${sql.raw(MARK)}${query}`;

/**
 * A prepared query that is also compiled only once, for the busiest paths. `types` gives each
 * parameter's SQL type by name, and `build` is handed their placeholders. Gives
 * `(ctx, values) => rows`.
 */
export function defineStatement(types, build) {
	// In a subquery a value is hidden from the planner, which then keeps one plan for all calls.
	const placeholder = ([name, type]) => [name, sql.raw(`(select $:${name}::${type})::${type}`)];
	const given = Object.fromEntries(Object.entries(types).map(placeholder));

	// PostgreSQL refuses a parameter that the text never uses, so only those used are numbered.
	function compile(db) {
		const query = prepared(build(given)).compile(db);
		const used = [...new Set(query.sql.match(/(?<=\$:)\w+/g))];
		const text = query.sql.replace(/\$:(\w+)/g, (_, name) => `$${used.indexOf(name) + 1}`);
		return (values) => ({ ...query, sql: text, parameters: used.map((name) => values[name]) });
	}

	let bind;
	return async (ctx, values) => {
		bind ??= compile(ctx.db);
		return (await ctx.db.executeQuery(bind(values))).rows;
	};
}

/** Kysely sends only unnamed statements, so this names the marked ones on their way out. */
export class PreparingClient extends pg.Client {
	query(text, ...rest) {
		if (typeof text !== "string" || !text.startsWith(MARK)) return super.query(text, ...rest);
		if (!names.has(text)) names.set(text, createHash("sha1").update(text).digest("hex"));
		// Given the name in an object, `pg` would copy that object property by property on every call.
		const query = Object.assign(new pg.Query(text, ...rest), { name: names.get(text) });
		return new Promise((resolve, reject) => {
			query.callback = (error, result) => (error ? reject(error) : resolve(result));
			super.query(query);
		});
	}
}
