import { inTurn } from "../timing/inTurn";

const show = inTurn((request) => request());
const waiting = new Map();

/**
 * Runs a `request` for a permission after every earlier one has been answered. On Android 13, two
 * prompts at once leave all later ones unanswered. Callers that ask for the same permission in the
 * meantime share one prompt.
 */
export function askPermission(name, request) {
	if (!waiting.has(name))
		waiting.set(
			name,
			show(request).finally(() => waiting.delete(name)),
		);
	return waiting.get(name);
}
