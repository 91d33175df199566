import { useDeferredValue } from "react";

/** A costly part that is out of sight at first. It is drawn, and redrawn, after the rest. */
export default function BelowFold({ children }) {
	return useDeferredValue(children, null);
}
