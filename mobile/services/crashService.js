import { sentryDsn } from "../src/config/keys";

let loading = null;

/** Starts Sentry if the build has a DSN. The app works the same if Sentry fails to load. */
export function startCrashReports() {
	if (!sentryDsn()) return;
	loading = import("./sentry")
		.then(({ startSentry }) => startSentry(sentryDsn()))
		.catch(() => null);
}

/** Reports an error that the app has caught. Sentry picks up unhandled errors by itself. */
export const reportCrash = async (error) => (await loading)?.(error);
