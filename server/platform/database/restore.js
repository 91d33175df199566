import fs from "node:fs";
import { createInterface } from "node:readline";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { sql } from "kysely";
import { OperatorError } from "../operatorError.js";
import { BACKUP_FORMAT } from "./backup.js";
import { migrate, MIGRATIONS } from "./migrate.js";
import { columnList, dataTables, holdsAccounts } from "./tables.js";

const BATCH_CHARACTERS = 2_000_000;

const damaged = (file) => new OperatorError(`${file} is not a whole backup. Nothing was changed.`);

/** The file as headings, and as `{ rows }` batches of JSON text. */
async function* readBackup(file) {
	const input = pipeline(fs.createReadStream(file), createGunzip(), () => {});
	let rows = [];
	let size = 0;
	try {
		for await (const line of createInterface({ input })) {
			const isRow = line.startsWith("[");
			if (isRow) {
				rows.push(line.slice(1, -1));
				size += line.length;
			}
			if (rows.length > 0 && (!isRow || size > BATCH_CHARACTERS)) {
				yield { rows };
				[rows, size] = [[], 0];
			}
			if (!isRow) yield JSON.parse(line);
		}
	} catch {
		throw damaged(file);
	}
}

async function assertEmpty(db) {
	if (await holdsAccounts(db)) {
		throw new OperatorError("The database already holds data. Add --overwrite to replace it.");
	}
}

/** Drops the tables and functions that migrations made, and leaves those of extensions. */
async function dropSchemaObjects(db) {
	const { rows } = await sql`
		select statement from (
			select oid, format('drop table if exists %s cascade', oid::regclass) as statement from pg_class
				where relkind = 'r' and relnamespace = current_schema()::regnamespace
			union all select oid, format('drop routine if exists %s cascade', oid::regprocedure) from pg_proc
				where pronamespace = current_schema()::regnamespace
		) made where oid not in (select objid from pg_depend where deptype = 'e')`.execute(db);
	for (const { statement } of rows) await sql.raw(statement).execute(db);
}

/** The rows are loaded into the schema that they were saved from, and then migrated. */
async function load(db, file) {
	const parts = readBackup(file);
	const { format, migration } = (await parts.next()).value ?? {};
	if (!format) throw damaged(file);
	if (format !== BACKUP_FORMAT || !MIGRATIONS.includes(migration)) {
		throw new OperatorError(`${file} was written by a newer release. Upgrade to restore it.`);
	}
	await dropSchemaObjects(db);
	await migrate(db, { upTo: migration, inTransaction: true });

	const tables = await dataTables(db);
	let table, counts;
	for await (const part of parts) {
		if (part.table) table = tables.find(({ name }) => name === part.table);
		if (part.rows) {
			const [name, columns] = [sql.id(table.name), columnList(table)];
			await sql`insert into ${name} (${columns})
				select ${columns} from jsonb_populate_recordset(null::${name}, ${`[${part.rows}]`}::jsonb)`.execute(
				db,
			);
		}
		counts = part.counts;
	}
	if (!counts) throw damaged(file);
	await migrate(db, { inTransaction: true });
	return counts;
}

/** Replaces the database's contents in one transaction, and gives each table's number of rows. */
export async function restoreBackup(db, file, { overwrite }) {
	if (!overwrite) await assertEmpty(db);
	// Kysely's migrator cannot join one of its own transactions, so this one is begun by hand.
	return db
		.withoutPlugins()
		.connection()
		.execute(async (connection) => {
			await sql`begin`.execute(connection);
			try {
				const counts = await load(connection, file);
				await sql`analyze; commit`.execute(connection);
				return counts;
			} catch (error) {
				await sql`rollback`.execute(connection);
				throw error;
			}
		});
}
