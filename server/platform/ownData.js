// Readers for a feature's `ownData.js`: see features/download/gather.js.
import { setImmediate } from "node:timers/promises";

/** Columns that only speed up a search. */
const DERIVED = ["band", "traits", "listRow", "searchText"];

/** Reads the rows that name the user in one of `columns`. They must hold nothing that is another's secret. */
export const rowsNaming = (table, columns, { without = [] } = {}) => {
	const isShown = ([column]) => !DERIVED.includes(column) && !without.includes(column);
	return async (ctx, userId) => {
		const rows = await ctx.db
			.selectFrom(table)
			.selectAll()
			.where((eb) => eb.or(columns.map((column) => eb(column, "=", userId))))
			.execute();
		return rows.map((row) => Object.fromEntries(Object.entries(row).filter(isShown)));
	};
};

/** Reads every page of one of the API's own lists, which already shows only what the user may see. */
export const everyPageOf = (list) => async (ctx, userId) => {
	const items = [];
	let cursor;
	do {
		const page = await list(ctx, userId, { cursor, limit: 100 });
		items.push(...page.items);
		cursor = page.nextCursor;
		// The embedded database answers without yielding, so other requests get their turn here.
		await setImmediate();
	} while (cursor);
	return items;
};
