import { useEffect, useState } from "react";

/**
 * Returns a function that asks for a paged query's next page. The request waits while a refresh is
 * under way or has failed. Fetching sooner would discard that refresh, and mark the old first page
 * as fresh.
 */
export function useLoadMore({ data, hasNextPage, fetchStatus, isError, fetchNextPage }) {
	const [wantedAfter, setWantedAfter] = useState(null);
	const isDue = hasNextPage && wantedAfter === data?.length && fetchStatus === "idle" && !isError;
	useEffect(() => {
		if (isDue) fetchNextPage({ cancelRefetch: false });
	}, [isDue, wantedAfter, fetchNextPage]);
	return () => setWantedAfter(data?.length ?? null);
}
