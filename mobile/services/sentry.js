// crashService.js loads this module, and only in a build that has a Sentry DSN.
import { captureException, init, setTag } from "@sentry/react-native";
import { useSessionStore } from "../src/stores/useSessionStore";

/**
 * The JavaScript engine writes the messages of these errors. Any other error's message may quote
 * what a user typed, so it is withheld.
 */
const ENGINE_ERRORS = ["TypeError", "ReferenceError", "RangeError"];
/** Matches quoted strings, numbers, non-ASCII text and anything long enough to be a token. */
const VALUES = /string (["']).*\1|\d[\d.,-]{2,}|[^ -~]+|[\w-]{32,}/g;

const withoutValues = (error) => ({
	...error,
	value: ENGINE_ERRORS.includes(error.type) ? error.value?.replace(VALUES, "…") : "(withheld)",
});

/**
 * Strips everything personal from a report. What is left says where the code failed, on what kind
 * of device and in which role.
 */
function impersonal({ request, user, extra, breadcrumbs, message, exception, ...event }) {
	return { ...event, exception: { values: exception?.values?.map(withoutValues) } };
}

const tagRole = ({ user }) => setTag("role", user?.activeRole ?? "none");

/** Starts Sentry, and returns the function that reports an error. */
export function startSentry(dsn) {
	init({
		dsn,
		sendDefaultPii: false,
		// Breadcrumbs hold request URLs, which contain coordinates. They are turned off here because
		// native crash reports do not pass through `beforeSend`.
		maxBreadcrumbs: 0,
		enableAutoSessionTracking: false,
		beforeSend: impersonal,
	});
	tagRole(useSessionStore.getState());
	useSessionStore.subscribe(tagRole);
	return captureException;
}
