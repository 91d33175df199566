import { useDeferredValue } from "react";
import { Screen } from "../ui";
import QueryFallback, { hasData } from "./QueryFallback";

/**
 * For a screen that cannot be drawn without its record: `children(data)` gives that Screen.
 * `preview` is what is already known of the record, and is shown while the rest loads.
 */
export default function QueryScreen({ query, title, preview, children }) {
	// The tap that opened the screen is answered by drawing its frame first, even when the record is
	// already cached.
	const isDue = useDeferredValue(true, false);
	if (isDue && hasData(query)) return children(query.data);
	return (
		<Screen scroll title={title}>
			{!query.isError && preview}
			<QueryFallback query={query} />
		</Screen>
	);
}
