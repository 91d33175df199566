import { buildApp } from "../../server/app.js";
import { connectDatabase } from "../../server/platform/database/connect.js";
import { createLog } from "../../server/platform/log.js";
import { readSettings } from "../../server/platform/settings.js";
import { apiClient, signUp } from "./apiClient.js";
import { openTestStore } from "./testStore.js";

/** This clock follows real time until `set` or `advance` stops it at a moment. */
function testClock() {
	let stoppedAt;
	const now = () => new Date(stoppedAt ?? Date.now());
	return {
		now,
		set: (moment) => (stoppedAt = new Date(moment).getTime()),
		advance: (ms) => (stoppedAt = now().getTime() + ms),
	};
}

/**
 * Starts the real server on a free port, with an empty database unless it is given a `store`. Its
 * timers run only when `runTimers()` is called.
 */
export async function startTestServer({ env, browserAppDir, store } = {}) {
	const settings = readSettings({ RATE_LIMITS: "off", LOG_LEVEL: "error", ...env });
	const log = createLog(settings.logLevel);
	const database = await connectDatabase(store ?? (await openTestStore()), log);
	const clock = testClock();
	const { app, ctx, timers, routeCosts } = await buildApp({
		settings,
		database,
		clock,
		log,
		browserAppDir,
	});
	const url = await app.listen({ port: 0, host: "127.0.0.1" });
	return {
		url,
		app,
		ctx,
		clock,
		routeCosts,
		runTimers: timers.runAll,
		nobody: apiClient(url),
		signUp: (role, account) => signUp(url, role, account),
		async close() {
			await app.close();
			await database.close();
		},
	};
}
