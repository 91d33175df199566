// A schema may hold other programs' tables too, so whatever a migration makes is marked as ours
// with a comment. What was made is read from the database's own catalogue, so it is found however
// the SQL was written.
import { sql } from "kysely";

const MARK = "local-part-time-job";

/** The kinds of object are listed in an order in which they can be dropped. */
const KINDS = ["view", "materialized view", "table", "sequence", "function", "procedure", "type"];

async function objectsInSchema(db) {
	const { rows } = await sql`
		select type as kind, identity, obj_description(oid, catalogue::text) = ${MARK} as ours
		from (
			select 'pg_class'::regclass as catalogue, oid, relnamespace as namespace from pg_class
			union all select 'pg_proc'::regclass, oid, pronamespace from pg_proc
			union all select 'pg_type'::regclass, oid, typnamespace from pg_type where typtype in ('d', 'e')
		) object, pg_identify_object(catalogue, oid, 0)
		where namespace = current_schema()::regnamespace and type = any(${KINDS})`.execute(db);
	return rows;
}

/** Runs `make`, and marks every object that it added to the schema. */
export async function markingWhatIsMade(db, make) {
	const before = new Set((await objectsInSchema(db)).map(({ identity }) => identity));
	await make();
	const comments = (await objectsInSchema(db))
		.filter(({ identity }) => !before.has(identity))
		.map(({ kind, identity }) => `comment on ${kind} ${identity} is '${MARK}';`);
	if (comments.length > 0) await sql.raw(comments.join("")).execute(db);
}

/** An SQL condition on `pg_class` that is true of the tables that our migrations made. */
export const isOwnTable = sql`relkind = 'r' and obj_description(oid, 'pg_class') = ${MARK}`;

/**
 * Drops everything that the migrations made. It does not use `cascade`, so another program's view
 * or foreign key makes the drop fail and is not lost.
 */
export async function dropOwnObjects(db) {
	const ours = (await objectsInSchema(db)).filter((object) => object.ours);
	for (const kind of KINDS) {
		const names = ours.filter((object) => object.kind === kind).map(({ identity }) => identity);
		// `if exists` is needed because a column's own sequence has already been dropped with its
		// table.
		if (names.length > 0) await sql.raw(`drop ${kind} if exists ${names.join()}`).execute(db);
	}
}
