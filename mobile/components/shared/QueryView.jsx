import LastUpdated from "./LastUpdated";
import QueryFallback, { hasData } from "./QueryFallback";

/** Shows one query within a screen: a fallback at first, and `children(data)` once it has data. */
export default function QueryView({ query, children }) {
	if (!hasData(query)) return <QueryFallback query={query} />;
	return (
		<>
			<LastUpdated query={query} />
			{children(query.data)}
		</>
	);
}
