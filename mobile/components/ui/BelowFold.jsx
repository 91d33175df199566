import { useDeferredValue } from "react";

/**
 * Wraps a costly part, so that it is drawn and redrawn after the rest of the screen. It suits a part
 * that starts out of sight, or one that follows what is being typed.
 */
export default function BelowFold({ children }) {
	return useDeferredValue(children, null);
}
