import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import { OperatorError } from "../operatorError.js";
import { openEmbeddedStore } from "./embedded.js";
import { migrate } from "./migrate.js";
import { PreparingClient } from "./prepared.js";
import { endIfSilent } from "./silence.js";
import { forgetOldRows } from "./snapshots.js";

const { DATE, INT8 } = pg.types.builtins;
// A calendar date is kept as text, so that no time zone can shift it. A bigint is safely read as a
// number, since every one here is far below 2^53.
pg.types.setTypeParser(DATE, (text) => text);
pg.types.setTypeParser(INT8, Number);

export const postgresStore = (connectionString) => ({
	poolOptions: {
		connectionString,
		max: 10,
		// Idle connections are kept, because a new one must plan every prepared statement again.
		idleTimeoutMillis: 0,
		connectionTimeoutMillis: 5000,
	},
	// These are done in a query because of PgBouncer, which refuses settings in the start-up message
	// and gives each client a made-up process id.
	async onConnect(client) {
		const { rows } = await client.query(
			"select pg_backend_pid() as pid, set_config('jit', 'off', false)",
		);
		client.backendPid = rows[0].pid;
	},
	shared: true,
	silenceMs: 5000,
});

async function describeServer(pool) {
	try {
		const { rows } = await pool.query(
			"select current_setting('server_version_num')::int / 10000 as version, current_setting('server_encoding') as encoding",
		);
		return rows[0];
	} catch ({ message, code }) {
		throw new OperatorError(`Cannot reach the database at DATABASE_URL: ${message || code}`);
	}
}

async function assertSuitable(pool) {
	const { version, encoding } = await describeServer(pool);
	if (version < 15 || encoding !== "UTF8") {
		throw new OperatorError(
			`The database must be PostgreSQL 15 or later, encoded as UTF8. This one is ${version}, as ${encoding}.`,
		);
	}
}

/**
 * Connects to a store and migrates it. Gives `{ db, pool, shared, close }`, where
 * `shared` says that other nodes may be using it too.
 */
export async function connectDatabase(store, log) {
	async function onConnect(client) {
		// Without listeners here and on the pool, a dropped connection would end the process.
		client.on("error", (err) => log.warn({ err }, "database connection lost"));
		if (store.silenceMs) endIfSilent(client, store.poolOptions, store.silenceMs);
		await store.onConnect?.(client);
	}
	const pool = new pg.Pool({ ...store.poolOptions, Client: PreparingClient, onConnect });
	pool.on("error", () => {});

	const db = new Kysely({
		dialect: new PostgresDialect({ pool, onReserveConnection: store.beforeEachUse }),
		plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
	});
	async function close() {
		await pool.end();
		await store.close?.();
	}

	try {
		await assertSuitable(pool);
		if (!store.shared) await forgetOldRows(db);
		await migrate(db);
	} catch (error) {
		await close();
		throw error;
	}
	return { db, pool, shared: store.shared, close };
}

/**
 * Opens the database that the settings name. A missing embedded database is made only with
 * `create`.
 */
export async function openDatabase(settings, log, { create }) {
	const store = settings.databaseUrl
		? postgresStore(settings.databaseUrl)
		: await openEmbeddedStore(settings.dataDir, { create });
	return connectDatabase(store, log);
}
