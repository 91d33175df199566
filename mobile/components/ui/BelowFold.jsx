import { useDeferredValue } from "react";

/**
 * Wraps a costly part that starts out of sight, so that it is drawn after the rest of the screen.
 */
export default function BelowFold({ children }) {
	return useDeferredValue(children, null);
}
