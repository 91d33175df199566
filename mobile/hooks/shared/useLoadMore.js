import { useEffect, useState } from "react";

/**
 * Gives a function that asks for a paged query's next page. The page waits for a refresh that is
 * under way or has failed: fetching it sooner would throw that refresh away, and pass the old
 * first page off as new.
 */
export function useLoadMore({ data, hasNextPage, fetchStatus, isError, fetchNextPage }) {
	const [wantedAfter, setWantedAfter] = useState(null);
	const isDue = hasNextPage && wantedAfter === data?.length && fetchStatus === "idle" && !isError;
	useEffect(() => {
		if (isDue) fetchNextPage({ cancelRefetch: false });
	}, [isDue, wantedAfter, fetchNextPage]);
	return () => setWantedAfter(data?.length ?? null);
}
