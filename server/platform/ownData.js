// These are the readers that a feature's `ownData.js` uses: see features/download/gather.js. Each
// yields a page of rows at a time, so that other requests are served in between and memory does not
// grow with the account.
import { sql } from "kysely";

const PAGE = 100;

/** These columns only speed up searches, so they are left out of a download. */
const DERIVED = ["band", "traits", "listRow", "searchText"];

/** The columns of a table's primary key, as a list in SQL. */
async function keyOf(ctx, table) {
	const { rows } = await sql`
		select attname::text as name from pg_index
		join pg_attribute on attrelid = indrelid and attnum = any(indkey)
		where indisprimary and indrelid = pg_typeof(null::${sql.table(table)})::text::regclass`.execute(
		ctx.db,
	);
	return sql.join(rows.map(({ name }) => sql.id(name)));
}

/**
 * Reads the rows that name the user in one of `columns`. Use it only for rows that hold nobody
 * else's secrets. All of the keys are read first and the rows then fetched a page at a time, since
 * few tables have an index that could page one user's rows in order.
 */
export const rowsNaming = (table, columns, { without = [] } = {}) => {
	const isShown = ([column]) => !DERIVED.includes(column) && !without.includes(column);
	return async function* (ctx, userId) {
		const key = await keyOf(ctx, table);
		const own = ctx.db
			.selectFrom(table)
			.select(key)
			.where((eb) => eb.or(columns.map((column) => eb(column, "=", userId))));
		const { rows: pages } = await sql`
			select json_agg(key)::text as keys
			from (select own as key, (row_number() over () - 1) / ${PAGE} as page from ${own} own) numbered
			group by page order by page`.execute(ctx.db);
		for (const { keys } of pages) {
			const listed = sql`json_populate_recordset(null::${sql.table(table)}, ${keys}::json)`;
			const rows = await ctx.db
				.selectFrom(table)
				.selectAll()
				.where(sql`(${key}) in (select ${key} from ${listed})`)
				.execute();
			yield (
				rows
					// A row can pass to someone else after its key was read, as a phone's push token does.
					.filter((row) => columns.some((column) => row[column] === userId))
					.map((row) => Object.fromEntries(Object.entries(row).filter(isShown)))
			);
		}
	};
};

/**
 * Reads every page of one of the API's own lists, which already shows only what the user may see.
 */
export const everyPageOf = (list) =>
	async function* (ctx, userId) {
		let cursor;
		do {
			const page = await list(ctx, userId, { cursor, limit: PAGE });
			yield page.items;
			cursor = page.nextCursor;
		} while (cursor);
	};

/** Gathers everything that one of the readers above yields into one list. */
export async function collect(pages) {
	const items = [];
	for await (const page of pages) items.push(...page);
	return items;
}
