// Runs the server's tests and the tests of several nodes, or else the files given, on a throwaway
// PostgreSQL.
import { spawnSync } from "node:child_process";
import { fileURLToPath } from "node:url";
import { startPostgres } from "../tests/support/postgresCluster.js";
import { createMigratedDatabaseOn } from "../tests/support/testStore.js";

const RUN_TESTS = fileURLToPath(new URL("runTests.js", import.meta.url));

const files = process.argv.length > 2 ? process.argv.slice(2) : ["tests/cluster", "server"];
const postgres = await startPostgres({ fsync: "off", max_connections: 300 });
try {
	const TEST_MIGRATED_URL = await createMigratedDatabaseOn(postgres.url);
	const { status } = spawnSync(process.execPath, [RUN_TESTS, ...files], {
		stdio: "inherit",
		env: { ...process.env, TEST_POSTGRES_URL: postgres.url, TEST_MIGRATED_URL },
	});
	process.exitCode = status ?? 1;
} finally {
	postgres.remove();
}
