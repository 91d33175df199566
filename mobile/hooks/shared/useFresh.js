import { useState } from "react";

/**
 * A query for an editor to open on. Its form would keep a cached record and save it over a newer
 * one, so there is no `data` until the server has answered or has proved out of reach.
 */
export function useFresh(query) {
	const [isSettled, setSettled] = useState(false);
	if (!isSettled && (!query.isFetching || query.failureCount > 0)) setSettled(true);
	return isSettled ? query : { ...query, data: undefined };
}
