import { useDeferredValue } from "react";
import { Screen } from "../ui";
import QueryFallback, { hasData } from "./QueryFallback";

/**
 * Wraps a screen that cannot be drawn until its record has loaded. `children(data)` returns that
 * screen. `preview` shows what is already known of the record in the meantime.
 */
export default function QueryScreen({ query, title, preview, children }) {
	// The frame is drawn first even when the record is cached, so that the tap which opened the screen
	// gets an immediate response.
	const isDue = useDeferredValue(true, false);
	if (isDue && hasData(query)) return children(query.data);
	return (
		<Screen scroll title={title}>
			{!query.isError && preview}
			<QueryFallback query={query} />
		</Screen>
	);
}
