import { inTurn } from "../timing/inTurn";

const show = inTurn((request) => request());
const waiting = new Map();

/**
 * Runs a `request` for a permission once every earlier one has been answered, since two at once on
 * Android 13 leave all later ones unanswered. Those who ask for the same one meanwhile share it.
 */
export function askPermission(name, request) {
	if (!waiting.has(name))
		waiting.set(
			name,
			show(request).finally(() => waiting.delete(name)),
		);
	return waiting.get(name);
}
