import fs from "node:fs";
import { Migrator, sql } from "kysely";
import { OperatorError } from "../operatorError.js";

const FOLDER = new URL("../../migrations/", import.meta.url);

/** The names of this release's migrations, in order. */
export const MIGRATIONS = fs
	.readdirSync(FOLDER)
	.map((file) => file.replace(/\.sql$/, ""))
	.sort();

const load = (name) => ({
	up: (db) => sql.raw(fs.readFileSync(new URL(`${name}.sql`, FOLDER), "utf8")).execute(db),
});

/** Kysely holds an advisory lock throughout, so nodes that start together do not race. */
export async function migrate(db) {
	const getMigrations = async () =>
		Object.fromEntries(MIGRATIONS.map((name) => [name, load(name)]));
	const { error } = await new Migrator({
		db: db.withoutPlugins(),
		provider: { getMigrations },
	}).migrateToLatest();
	if (/previously executed migration .* is missing/.test(error?.message)) {
		throw new OperatorError(
			"This database was written by a newer release. It was left as it is; upgrade to open it.",
		);
	}
	if (error) throw error;
}
