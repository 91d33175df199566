// Loaded only by crashService, and only in a build with a DSN.
import { captureException, init, setTag } from "@sentry/react-native";
import { useSessionStore } from "../src/stores/useSessionStore";

/** The engine words these itself. Any other error's text may quote what someone typed. */
const ENGINE_ERRORS = ["TypeError", "ReferenceError", "RangeError"];
/** Quoted strings, numbers, Korean text and anything as long as a token. */
const VALUES = /string (["']).*\1|\d[\d.,-]{2,}|[^ -~]+|[\w-]{32,}/g;

const withoutValues = (error) => ({
	...error,
	value: ENGINE_ERRORS.includes(error.type) ? error.value?.replace(VALUES, "…") : "(withheld)",
});

/** What is left says where the code failed, on what device and in which role. */
function impersonal({ request, user, extra, breadcrumbs, message, exception, ...event }) {
	return { ...event, exception: { values: exception?.values?.map(withoutValues) } };
}

const tagRole = ({ user }) => setTag("role", user?.activeRole ?? "none");

/** Gives the function that reports an error. */
export function startSentry(dsn) {
	init({
		dsn,
		sendDefaultPii: false,
		// Breadcrumbs hold request addresses, and so coordinates. Native crashes skip `beforeSend`.
		maxBreadcrumbs: 0,
		enableAutoSessionTracking: false,
		beforeSend: impersonal,
	});
	tagRole(useSessionStore.getState());
	useSessionStore.subscribe(tagRole);
	return captureException;
}
