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
 * Kysely sends only unnamed statements, so this client gives a name to each query that `prepared`
 * has marked.
 */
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
