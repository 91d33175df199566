import { id, tryCheck } from "@local-part-time-job/domain";
import { sql } from "kysely";
import { z } from "zod";
import { commonRefusals } from "./refusals.js";

/** A moment in a cursor, as milliseconds. */
export const cursorTime = z
	.number()
	.int()
	.min(0)
	.max(1e14)
	.transform((ms) => new Date(ms));

const writeCursor = (position) => Buffer.from(JSON.stringify(position)).toString("base64url");

/** The SQL form of `writeCursor`, for a position that is already JSON text. */
export const cursorSql = (position) =>
	sql`translate(encode(textsend(${position}), 'base64'), E'+/=\\n', '-_')`;

/** Reads the position that a cursor holds, and refuses it unless it passes the zod schema. */
export function readCursor(cursor, schema) {
	try {
		const { value, error } = tryCheck(schema, JSON.parse(Buffer.from(cursor, "base64url")));
		if (!error) return value;
	} catch {
		// Text that is not JSON is refused below, like any other cursor that we did not make.
	}
	throw commonRefusals.invalid_cursor();
}

/**
 * Makes `{ items, nextCursor }` from up to `limit + 1` rows. The extra row only shows that more
 * follow.
 */
export function toPage(rows, limit, positionOf, present = (row) => row) {
	const shown = rows.slice(0, limit);
	return {
		items: shown.map(present),
		nextCursor: rows.length > limit ? writeCursor(positionOf(shown.at(-1))) : null,
	};
}

const timePosition = z.tuple([cursorTime, id]);

/**
 * Gives one page of a select, newest first. `time` and `key` name the columns to order by, such as
 * "posts.createdAt" and "posts.id". Both must be selected under their own names.
 */
export async function newestFirst(select, { cursor, limit }, { time, key, present }) {
	let page = select
		.orderBy(time, "desc")
		.orderBy(key, "desc")
		.limit(limit + 1);
	if (cursor) {
		const [before, beforeKey] = readCursor(cursor, timePosition);
		page = page.where(sql`(${sql.ref(time)}, ${sql.ref(key)}) < (${before}, ${beforeKey})`);
	}
	const field = (row, column) => row[column.split(".").at(-1)];
	return toPage(
		await page.execute(),
		limit,
		(row) => [field(row, time).getTime(), field(row, key)],
		present,
	);
}
