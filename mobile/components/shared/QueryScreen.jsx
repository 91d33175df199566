import { Screen } from "../ui";
import QueryFallback, { hasData } from "./QueryFallback";

/** For a screen that cannot be drawn without its record: `children(data)` gives that Screen. */
export default function QueryScreen({ query, title, children }) {
	if (hasData(query)) return children(query.data);
	return (
		<Screen scroll title={title}>
			<QueryFallback query={query} />
		</Screen>
	);
}
