import { fileURLToPath } from "node:url";
import autoload from "@fastify/autoload";
import { HOUR_MS, MINUTE_MS } from "@local-part-time-job/domain";
import { logLocationUses } from "./features/locationLog/log.js";
import { createContext } from "./platform/context.js";
import { requireLivingAccounts } from "./platform/database/livingAccounts.js";
import { keepUp, tidyAll } from "./platform/database/upkeep.js";
import { loadFromFeatures } from "./platform/featureFiles.js";
import { serveApiDocs } from "./platform/http/apiDocs.js";
import { serveBrowserApp } from "./platform/http/browserApp.js";
import { guardRoutes } from "./platform/http/guard.js";
import { servePreviews } from "./platform/http/previews.js";
import { protect } from "./platform/http/protections.js";
import { createHttpServer } from "./platform/http/server.js";
import { sweepIdempotencyKeys } from "./platform/idempotency.js";
import { createLimits } from "./platform/limits.js";
import { sweepQuotas } from "./platform/quotas.js";
import { createRealtime } from "./platform/realtime.js";
import { endIdleSessions } from "./platform/sessions.js";
import { createTimers } from "./platform/timers.js";

const FEATURES = fileURLToPath(new URL("features", import.meta.url));

/**
 * Builds the HTTP and Socket.IO server with its context and timers, but does not start it
 * listening. Every `routes.js` or `…Routes.js` under features/ is mounted at /api and given
 * `{ ctx }`, and every `timers.js` is given the timers.
 */
export async function buildApp({ settings, database, clock, log, browserAppDir }) {
	await requireLivingAccounts(database.db);
	const ctx = createContext({ db: database.db, clock, settings, log });
	const app = createHttpServer(ctx);
	ctx.limits = createLimits(ctx);
	ctx.realtime = createRealtime(app.server, ctx, database);

	const timers = createTimers(ctx, database);
	timers.every("end idle sessions", HOUR_MS, endIdleSessions);
	timers.every("sweep quotas", HOUR_MS, sweepQuotas);
	timers.every("sweep idempotency keys", HOUR_MS, sweepIdempotencyKeys);
	if (!database.shared) {
		timers.everyOutsideTransaction("keep up", 1000, (paced) => keepUp(ctx.db, paced));
		timers.everyOutsideTransaction("vacuum", 10 * MINUTE_MS, (paced) => tidyAll(ctx.db, paced));
	}
	for (const addTimers of await loadFromFeatures("timers.js")) addTimers(timers);

	await protect(app);
	await serveApiDocs(app);
	await serveBrowserApp(app, browserAppDir);
	if (browserAppDir) await servePreviews(app, ctx, browserAppDir);
	const routeCosts = new Map();
	app.register(
		async (api) => {
			guardRoutes(api, ctx, routeCosts);
			logLocationUses(api, ctx, timers);
			await api.register(autoload, {
				dir: FEATURES,
				matchFilter: /routes\.js$/i,
				dirNameRoutePrefix: false,
				forceESM: true,
				options: { ctx },
			});
		},
		{ prefix: "/api" },
	);

	app.addHook("preClose", async () => {
		await timers.stop();
		await ctx.realtime.close();
	});
	return { app, ctx, timers, routeCosts };
}
