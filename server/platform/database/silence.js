// After a failover a connection can go quiet without closing, and TCP would wait a quarter of an
// hour. A plain time limit would also end queries that are merely slow, so a second connection asks
// PostgreSQL whether the query is still running.
import pg from "pg";

async function isAtWork({ backendPid }, options, ms) {
	const probe = new pg.Client({ ...options, query_timeout: ms }).on("error", () => {});
	try {
		await probe.connect();
		const active = "select from pg_stat_activity where pid = $1 and state = 'active'";
		return (await probe.query(active, [backendPid])).rowCount > 0;
	} catch (error) {
		// A refusal, as when there are too many connections, still shows that the server is alive.
		return Boolean(error.severity);
	} finally {
		probe.end();
	}
}

/** Closes `client` if a query has had no answer for `ms` and the server is not running it. */
export function endIfSilent(client, options, ms) {
	const { stream } = client.connection;
	stream.setTimeout(ms).on("timeout", async () => {
		if (client.readyForQuery) return;
		const { bytesRead } = stream;
		if ((await isAtWork(client, options, ms)) || stream.bytesRead > bytesRead)
			stream.setTimeout(ms);
		else stream.destroy();
	});
}
