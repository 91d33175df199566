import { sentryDsn } from "../src/config/keys";

let loading = null;

/** Starts Sentry, if the build has a DSN. The app is the same whether or not that works. */
export function startCrashReports() {
	if (!sentryDsn()) return;
	loading = import("./sentry")
		.then(({ startSentry }) => startSentry(sentryDsn()))
		.catch(() => null);
}

/** For an error that was caught to keep the app alive. Sentry hears of unhandled ones by itself. */
export const reportCrash = async (error) => (await loading)?.(error);
