// This file passes socket events between nodes, over PostgreSQL's LISTEN and NOTIFY. The adapter
// reconnects by itself but never says that events were lost meanwhile, so this watches for that.
import { createAdapter } from "@socket.io/postgres-adapter";
import pg from "pg";

const PROBE_MS = 1000;
const KEEP_ALIVE_MS = 10_000;

/** Joins `io` to the other nodes. `onGap()` runs when this node may have missed some events. */
export function joinNodes(io, { pool, log, onGap }) {
	let listener;
	let probe;
	let isClosed = false;

	const hangUp = () => listener?.removeAllListeners("end").end();

	// This connection is made outside the pool, because the adapter never gives back one that has
	// died.
	async function connect() {
		hangUp();
		if (isClosed) return new Promise(() => {});
		const client = new pg.Client({
			...pool.options,
			keepAlive: true,
			keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
		});
		listener = client;
		client.on("error", (err) => log.warn({ err }, "socket relay lost"));
		await client.connect();
		// The first query is the adapter's LISTEN. Any event that was sent before it finished has been
		// missed.
		client.once("drain", onGap);
		return Object.assign(client, { release: hangUp });
	}

	/**
	 * Runs when an event could not be passed on. Once the database answers again, every node is told
	 * of the gap.
	 */
	function reportLoss(err) {
		log.warn({ err }, "socket relay failed");
		if (isClosed) return;
		probe ??= setTimeout(() => {
			probe = undefined;
			pool.query("select").then(() => {
				io.serverSideEmit("gap");
				onGap();
			}, reportLoss);
		}, PROBE_MS);
	}

	io.adapter(
		createAdapter({ connect, query: pool.query.bind(pool) }, { errorHandler: reportLoss }),
	);
	io.on("gap", onGap);

	return function leave() {
		isClosed = true;
		clearTimeout(probe);
		io.of("/").adapter.close();
		return hangUp();
	};
}
