import { sql } from "kysely";
import { isOwnTable } from "./ownObjects.js";

/** These tables hold only short-lived bookkeeping, so they are not backed up. */
const NOT_DATA = ["quota_uses", "socket_io_attachments"];

/**
 * Lists each table of stored data as `{ name, columns, pages, bytes }`. A table comes after the
 * tables that it refers to.
 */
export async function dataTables(db) {
	const { rows } = await sql`
		select relname::text as name, pg_table_size(oid) as bytes,
			pg_relation_size(oid) / current_setting('block_size')::int as pages,
			array(select attname::text from pg_attribute
				where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = '' order by attnum) as columns,
			array(select confrelid::regclass::text from pg_constraint
				where conrelid = t.oid and contype = 'f' and confrelid <> t.oid) as parents
		from pg_class t
		where ${isOwnTable} and relnamespace = current_schema()::regnamespace
			and relname <> all(${NOT_DATA})
		order by relname`.execute(db);

	const withParents = (table) => [
		...table.parents.flatMap((parent) => withParents(rows.find(({ name }) => name === parent))),
		table,
	];
	return [...new Set(rows.flatMap(withParents))].map(({ parents, ...table }) => table);
}

export const columnList = (table) => sql.join(table.columns.map((column) => sql.id(column)));

/** Every other record belongs to an account, so a database with none is empty. */
export const holdsAccounts = async (db) =>
	Boolean(await db.selectFrom("users").select("id").limit(1).executeTakeFirst());
