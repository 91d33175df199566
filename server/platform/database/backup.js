// A backup is gzipped lines of JSON, so it depends on no database's version. See docs/backups.md.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { pipeline } from "node:stream/promises";
import { createGzip } from "node:zlib";
import { sql } from "kysely";
import { OperatorError } from "../operatorError.js";
import { renameDurably } from "./durableFiles.js";
import { MIGRATIONS } from "./migrate.js";
import { columnList, dataTables } from "./tables.js";

export const BACKUP_FORMAT = "local-part-time-job backup 1";

/** Few enough that a fetch of photos stays small. */
const ROWS_A_FETCH = 200;

/** JSON lets U+2028 and U+2029 stand bare in text, but line readers may break at them. */
const rowLine = (row) =>
	`[${row.replaceAll("\u2028", "\\u2028").replaceAll("\u2029", "\\u2029")}]\n`;

/** Objects are headings, and each row is an object in a list of its own. */
async function* backupLines(db, counts) {
	yield `${JSON.stringify({ format: BACKUP_FORMAT, migration: MIGRATIONS.at(-1) })}\n`;
	for (const table of await dataTables(db)) {
		yield `${JSON.stringify({ table: table.name })}\n`;
		counts[table.name] = 0;
		await sql`declare backup cursor for
			select to_jsonb(stored)::text as row from (select ${columnList(table)} from ${sql.id(table.name)}) stored`.execute(
			db,
		);
		for (;;) {
			const { rows } = await sql`fetch ${sql.lit(ROWS_A_FETCH)} from backup`.execute(db);
			if (rows.length === 0) break;
			counts[table.name] += rows.length;
			yield rows.map(({ row }) => rowLine(row)).join("");
		}
		await sql`close backup`.execute(db);
	}
	yield `${JSON.stringify({ counts })}\n`;
}

async function writeSnapshot(db, file) {
	const counts = {};
	const output = await fs.promises.open(file, "w", 0o600);
	try {
		await db
			.withoutPlugins()
			.transaction()
			.setIsolationLevel("repeatable read")
			.execute((snapshot) =>
				pipeline(backupLines(snapshot, counts), createGzip(), (zipped) => output.writeFile(zipped)),
			);
		await output.sync();
	} finally {
		await output.close();
	}
	return counts;
}

/** Writes one consistent snapshot to a new file, and gives the number of rows in each table. */
export async function writeBackup(db, file) {
	if (fs.existsSync(file)) throw new OperatorError(`${file} already exists. Name a new file.`);
	const unfinished = `${file}.${randomUUID()}.unfinished`;
	try {
		const counts = await writeSnapshot(db, unfinished);
		renameDurably(unfinished, file);
		return counts;
	} catch (error) {
		if (fs.existsSync(unfinished)) fs.rmSync(unfinished);
		throw new OperatorError(`Cannot write the backup: ${error.message}`);
	}
}
