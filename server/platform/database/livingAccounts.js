// A request that has passed its session check could still write after its own account, or another
// that it names, has been deleted. So the database itself refuses any new row that the deletion
// would have removed.
import { sql } from "kysely";
import { loadFromFeatures } from "../featureFiles.js";

const snakeCase = (name) => name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/**
 * Gives the SQL of a trigger for each column under `rows` in a feature's `erasure.js`, keyed by the
 * trigger's name and table.
 */
async function wantedTriggers() {
	const triggers = new Map();
	for (const { rows = {}, skipsDeleted = false } of await loadFromFeatures("erasure.js")) {
		const outcome = skipsDeleted ? "skip" : "refuse";
		for (const [table, columns] of Object.entries(rows)) {
			for (const column of columns.map(snakeCase)) {
				const [name, on] = [`${outcome}_deleted_${column}`, `on ${snakeCase(table)}`];
				triggers.set(
					`${name} ${on}`,
					`create trigger ${name} before insert ${on} for each row
					execute function require_living_account('${column}', '${outcome}');`,
				);
			}
		}
	}
	return triggers;
}

/** Brings the triggers into line with the features' lists. Usually there is nothing to change. */
export async function requireLivingAccounts(db) {
	const wanted = await wantedTriggers();
	await db.transaction().execute(async (db) => {
		await sql`select pg_advisory_xact_lock(hashtext('living accounts'))`.execute(db);
		const { rows } = await sql`
			select tgname || ' on ' || tgrelid::regclass as name from pg_trigger
			where tgfoid = 'require_living_account'::regproc`.execute(db);
		const present = rows.map(({ name }) => name);
		const changes = [
			...present.filter((name) => !wanted.has(name)).map((name) => `drop trigger ${name};`),
			...[...wanted].filter(([name]) => !present.includes(name)).map(([, create]) => create),
		];
		if (changes.length > 0) await sql.raw(changes.join("")).execute(db);
	});
}
