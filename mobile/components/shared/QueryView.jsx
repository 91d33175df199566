import LastUpdated from "./LastUpdated";
import QueryFallback, { hasData } from "./QueryFallback";

/** Part of a screen that shows one query: `children(data)` once there is data. */
export default function QueryView({ query, children }) {
	if (!hasData(query)) return <QueryFallback query={query} />;
	return (
		<>
			<LastUpdated query={query} />
			{children(query.data)}
		</>
	);
}
