// A backup is gzipped lines of JSON, so it depends on no database's version. See docs/backups.md.
import fs from "node:fs";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { sql } from "kysely";
import { OperatorError } from "../operatorError.js";
import { MIGRATIONS } from "./migrate.js";
import { inTransaction } from "./snapshots.js";
import { writeWhole } from "./unfinishedFile.js";

export const BACKUP_FORMAT = "local-part-time-job backup 1";

/**
 * These limits keep each query's time and memory small, however many rows there are and however
 * large they are.
 */
const PAGES_A_LOOK = 16;
const BYTES_A_FETCH = 256 * 1024;

const gzip = promisify(zlib.gzip);

/**
 * A row this long is a photo in hex. It is compressed without searching for repeats, since that
 * search takes most of the time and finds none.
 */
const PHOTO_CHARACTERS = 32 * 1024;

/** Gzip members can follow one another in a file, so each batch is packed on its own. */
function packed(lines) {
	const isPhoto = lines[0].length > PHOTO_CHARACTERS;
	const strategy = isPhoto ? zlib.constants.Z_HUFFMAN_ONLY : zlib.constants.Z_DEFAULT_STRATEGY;
	return gzip(lines.join(""), { strategy, chunkSize: 64 * 1024 });
}

const heading = (fields) => packed([`${JSON.stringify(fields)}\n`]);

/**
 * The file is synced as it grows, because one large sync at the end would hold up the database's
 * own syncs if they share a disk.
 */
const BYTES_A_SYNC = 4 * 1024 * 1024;

/** JSON lets U+2028 and U+2029 stand bare in text, but line readers may break at them. */
const rowLine = (row) =>
	`[${row.replaceAll("\u2028", "\\u2028").replaceAll("\u2029", "\\u2029")}]\n`;

function* inFetches(rows) {
	let [places, size] = [[], 0];
	for (const { place, bytes } of rows) {
		places.push(place);
		size += bytes;
		if (size < BYTES_A_FETCH) continue;
		yield places;
		[places, size] = [[], 0];
	}
	if (places.length > 0) yield places;
}

/**
 * Yields a table's rows a few at a time, as `{ rows, share }`, where `share` is the fraction of the
 * table read so far.
 */
async function* readTable({ db, rowsOf }, table) {
	for (let page = 0; page < table.pages; page += PAGES_A_LOOK) {
		const end = Math.min(page + PAGES_A_LOOK, table.pages);
		const inPages = (place) =>
			sql`${place} >= ${`(${page},0)`}::tid and ${place} < ${`(${end},0)`}::tid`;
		const found = await sql`select place, bytes from (${rowsOf(table, inPages)}) found`.execute(db);
		const fetches = [...inFetches(found.rows)];
		for (const [index, places] of fetches.entries()) {
			const listed = (place) => sql`${place} = any(${places}::tid[])`;
			const { rows } = await sql`select row from (${rowsOf(table, listed)}) found`.execute(db);
			yield { rows, share: (page + ((end - page) * (index + 1)) / fetches.length) / table.pages };
		}
	}
}

/**
 * Yields the file's compressed pieces. A heading is a line with a JSON object, and a row is a line
 * with an object wrapped in a list.
 */
async function* backupChunks(snapshot, counts, onProgress) {
	const allBytes = snapshot.tables.reduce((sum, { bytes }) => sum + bytes, 0);
	let doneBytes = 0;
	yield heading({ format: BACKUP_FORMAT, migration: MIGRATIONS.at(-1) });
	for (const table of snapshot.tables) {
		yield heading({ table: table.name });
		counts[table.name] = 0;
		for await (const { rows, share } of readTable(snapshot, table)) {
			counts[table.name] += rows.length;
			yield packed(rows.map(({ row }) => rowLine(row)));
			onProgress((doneBytes + share * table.bytes) / allBytes);
		}
		doneBytes += table.bytes;
	}
	yield heading({ counts });
}

async function writeSteadily(output, chunks, signal) {
	let unsynced = 0;
	for await (const chunk of chunks) {
		signal?.throwIfAborted();
		await output.writeFile(chunk);
		unsynced += chunk.length;
		if (unsynced < BYTES_A_SYNC) continue;
		await output.sync();
		unsynced = 0;
	}
}

/**
 * Writes one consistent snapshot to a new file, and gives the number of rows in each table.
 * `within` is `inTransaction` or `betweenWrites` from snapshots.js. `onProgress` gets the fraction
 * that is done, and `signal` stops the backup.
 */
export async function writeBackup(
	db,
	file,
	{ within = inTransaction, onProgress = () => {}, signal } = {},
) {
	if (fs.existsSync(file)) throw new OperatorError(`${file} already exists. Name a new file.`);
	const counts = {};
	try {
		await writeWhole(file, (output) =>
			within(db.withoutPlugins(), (snapshot) =>
				writeSteadily(output, backupChunks(snapshot, counts, onProgress), signal),
			),
		);
		return counts;
	} catch (error) {
		throw new OperatorError(`Cannot write the backup: ${error.message}`);
	}
}
