import fs from "node:fs";
import { Migrator, sql } from "kysely";
import { OperatorError } from "../operatorError.js";
import { markingWhatIsMade } from "./ownObjects.js";

const FOLDER = new URL("../../migrations/", import.meta.url);

/** The names of this release's migrations, in order. */
export const MIGRATIONS = fs
	.readdirSync(FOLDER)
	.map((file) => file.replace(/\.sql$/, ""))
	.sort();

const textOf = (name) => fs.readFileSync(new URL(`${name}.sql`, FOLDER), "utf8");

const load = (name) => ({
	up: (db) => markingWhatIsMade(db, () => sql.raw(textOf(name)).execute(db)),
});

/**
 * Brings a database up to the migration `upTo`. Kysely holds an advisory lock throughout, so nodes
 * that start together do not race. `inTransaction` says that the caller has already begun one.
 */
export async function migrate(db, { upTo, inTransaction } = {}) {
	const getMigrations = async () =>
		Object.fromEntries(MIGRATIONS.map((name) => [name, load(name)]));
	const migrator = new Migrator({
		db: db.withoutPlugins(),
		provider: { getMigrations },
		disableTransactions: inTransaction,
	});
	const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
	if (/previously executed migration .* is missing/.test(error?.message)) {
		throw new OperatorError(
			"This database was written by a newer release. It was left as it is; upgrade to open it.",
		);
	}
	if (error) throw new OperatorError(`Cannot set up the database: ${error.message}`);
}
