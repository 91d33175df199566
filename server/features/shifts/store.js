import { sql } from "kysely";

const JSON_COLUMNS = ["agreed", "proposal", "history"];

const columnsOf = (shift) => ({
	...shift,
	...Object.fromEntries(
		JSON_COLUMNS.map((column) => [column, shift[column] && JSON.stringify(shift[column])]),
	),
});

/** Writes whole rows that were read under lock, in one statement. */
export async function saveShifts(ctx, shifts) {
	if (shifts.length === 0) return;
	const fresh = Object.keys(shifts[0]).map((column) => [column, sql.ref(`excluded.${column}`)]);
	await ctx.db
		.insertInto("shifts")
		.values(shifts.map(columnsOf))
		.onConflict((conflict) => conflict.column("id").doUpdateSet(Object.fromEntries(fresh)))
		.execute();
}
