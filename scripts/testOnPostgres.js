// Runs the server's tests and those of several nodes, or the files given, on a throwaway PostgreSQL.
import { spawnSync } from "node:child_process";
import { startPostgres } from "../tests/support/postgresCluster.js";

const files = process.argv.length > 2 ? process.argv.slice(2) : ["server/", "tests/cluster/"];
const postgres = await startPostgres({ fsync: "off", max_connections: 300 });
const { status } = spawnSync(
	process.execPath,
	["--test", "--test-reporter=spec", "--test-concurrency=3", ...files],
	{
		stdio: "inherit",
		env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
	},
);
postgres.remove();
process.exitCode = status ?? 1;
