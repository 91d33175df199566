// This file has two ways to read every table as it was at one moment. Each calls `read(snapshot)`.
// `snapshot.rowsOf(table, where)` is a subquery of `place`, `bytes` and `row`, which is JSON text.
// `where(place)` picks rows by their place in the table's file, which is a `tid`.
import { sql } from "kysely";
import { OperatorError } from "../operatorError.js";
import { columnList, dataTables } from "./tables.js";

function storedRows(table, where) {
	const sizes = table.columns.map((column) => sql`coalesce(pg_column_size(${sql.id(column)}), 0)`);
	return sql`
		select ctid as place, ${sql.join(sizes, sql` + `)} as bytes,
			(select to_jsonb(kept)::text from (select ${columnList(table)}) kept) as row
		from ${sql.id(table.name)} where ${where(sql`ctid`)}`;
}

/**
 * Reads in an ordinary transaction. This suits PostgreSQL, where others have their own connections,
 * and an embedded database that is not serving.
 */
export const inTransaction = (db, read) =>
	db
		.transaction()
		.setIsolationLevel("repeatable read")
		.execute(async (db) => read({ db, tables: await dataTables(db), rowsOf: storedRows }));

const DUPLICATE_SCHEMA = "42P06";

/**
 * Rows store only the low 32 bits of their transaction's number, so numbers above this cannot be
 * compared directly.
 */
const LAST_PLAIN_TRANSACTION = 2 ** 32 - 2 ** 24;

const isFromBefore = (writer, moment) => sql`${writer}::text::bigint < ${sql.lit(moment)}`;

async function keepOldRows(db) {
	await sql`create schema backup`.execute(db).catch((error) => {
		throw error.code === DUPLICATE_SCHEMA ? new OperatorError("another is under way") : error;
	});
	const { rows } = await sql`select pg_current_xact_id()::text::bigint as moment`.execute(db);
	const [{ moment }] = rows;
	if (moment > LAST_PLAIN_TRANSACTION) throw new OperatorError("stop the server first");
	const tables = await dataTables(db);
	const triggers = tables.map(
		({ name }) => sql`create trigger keep_for_backup after update or delete on ${sql.id(name)}
			for each row when (${isFromBefore(sql`old.xmin`, moment)}) execute function backup.keep();`,
	);
	await sql`
		create unlogged table backup.old_rows (source text, place tid, row text, primary key (source, place));
		create function backup.keep() returns trigger language plpgsql as $$ begin
			insert into backup.old_rows values (tg_table_name, old.ctid, to_jsonb(old)::text);
			return null;
		end $$;
		${sql.join(triggers, sql``)}`.execute(db);
	return { moment, tables };
}

/**
 * Drops what `keepOldRows` set up. It also runs when the database opens, in case a backup was cut
 * off.
 */
export const forgetOldRows = (db) => sql`drop schema if exists backup cascade`.execute(db);

/**
 * Reads the embedded database while it is serving. A transaction would hold its only connection, so
 * these reads go between everyone else's queries. Rows that were written since the start are
 * skipped, and a trigger keeps the old form of any row that is changed or deleted meanwhile.
 */
export async function betweenWrites(db, read) {
	const { moment, tables } = await db.transaction().execute(keepOldRows);
	const rowsOf = (table, where) => sql`
		${storedRows(table, where)} and ${isFromBefore(sql`xmin`, moment)}
		union all select place, octet_length(row), row from backup.old_rows
		where source = ${table.name} and ${where(sql`place`)}`;
	try {
		return await read({ db, tables, rowsOf });
	} finally {
		await forgetOldRows(db);
	}
}
