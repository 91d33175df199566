import fs from "node:fs";
import { pipeline } from "node:stream";
import { createGunzip } from "node:zlib";
import { sql } from "kysely";
import { OperatorError } from "../operatorError.js";
import { BACKUP_FORMAT } from "./backup.js";
import { migrate, MIGRATIONS } from "./migrate.js";
import { dropOwnObjects } from "./ownObjects.js";
import { columnList, dataTables, holdsAccounts } from "./tables.js";

const BATCH_CHARACTERS = 2_000_000;
const STILL_DEPENDED_ON = "2BP01";

const damaged = (file) => new OperatorError(`${file} is not a whole backup. Nothing was changed.`);

/**
 * Yields a stream's lines. Node's own line reader is avoided because it reads a thousand lines
 * ahead, which may be a thousand photos.
 */
async function* linesOf(input) {
	let rest = "";
	for await (const chunk of input.setEncoding("utf8")) {
		const [first, ...others] = chunk.split("\n");
		const lines = [rest + first, ...others];
		rest = lines.pop();
		yield* lines;
	}
	if (rest) yield rest;
}

/** Yields the file's headings as objects, and its rows as `{ rows }` batches of JSON text. */
async function* readBackup(file, onProgress) {
	let rows = [];
	let size = 0;
	try {
		const { size: allBytes } = fs.statSync(file);
		const zipped = fs.createReadStream(file);
		const input = pipeline(zipped, createGunzip(), () => {});
		for await (const line of linesOf(input)) {
			const isRow = line.startsWith("[");
			if (isRow) {
				rows.push(line.slice(1, -1));
				size += line.length;
			}
			if (rows.length > 0 && (!isRow || size > BATCH_CHARACTERS)) {
				yield { rows };
				onProgress(zipped.bytesRead / allBytes);
				[rows, size] = [[], 0];
			}
			if (!isRow) yield JSON.parse(line);
		}
	} catch (error) {
		throw error.syscall
			? new OperatorError(`Cannot read ${file}: ${error.message}`)
			: damaged(file);
	}
}

async function assertEmpty(db) {
	if (await holdsAccounts(db)) {
		throw new OperatorError("The database already holds data. Add --overwrite to replace it.");
	}
}

/** The rows are loaded into the schema that they were saved from, and then migrated. */
async function load(db, file, onProgress) {
	const parts = readBackup(file, onProgress);
	const { format, migration } = (await parts.next()).value ?? {};
	if (!format) throw damaged(file);
	if (format !== BACKUP_FORMAT || !MIGRATIONS.includes(migration)) {
		throw new OperatorError(`${file} was written by a newer release. Upgrade to restore it.`);
	}
	await dropOwnObjects(db);
	await sql`drop table kysely_migration, kysely_migration_lock`.execute(db);
	await migrate(db, { upTo: migration, inTransaction: true });

	// Triggers that count new rows read this setting, so that they do not count these a second time.
	await sql`set local backup.restoring = 'on'`.execute(db);
	const tables = await dataTables(db);
	let table, counts;
	for await (const part of parts) {
		if (part.table) table = tables.find(({ name }) => name === part.table);
		if (!table) throw damaged(file);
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
	await sql`set local backup.restoring = 'off'`.execute(db);
	await migrate(db, { inTransaction: true });
	return counts;
}

/** Replaces the database's contents in one transaction, and gives each table's number of rows. */
export async function restoreBackup(db, file, { overwrite, onProgress = () => {} }) {
	if (!overwrite) await assertEmpty(db);
	// Kysely's migrator cannot join one of its own transactions, so this one is begun by hand.
	return db
		.withoutPlugins()
		.connection()
		.execute(async (connection) => {
			await sql`begin`.execute(connection);
			try {
				const counts = await load(connection, file, onProgress);
				await sql`analyze; commit`.execute(connection);
				return counts;
			} catch (error) {
				await sql`rollback`.execute(connection);
				if (!error.severity) throw error;
				const dependents = error.code === STILL_DEPENDED_ON ? `\n${error.detail}` : "";
				throw new OperatorError(
					`Cannot restore ${file}: ${error.message}. Nothing was changed.${dependents}`,
				);
			}
		});
}
