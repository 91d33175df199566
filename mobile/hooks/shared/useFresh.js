import { useState } from "react";

/**
 * Wraps the query that an editor opens on. A form that started from a cached record could save it
 * over a newer one, so `data` is withheld until the server has answered or the request has failed.
 */
export function useFresh(query) {
	const [isSettled, setSettled] = useState(false);
	if (!isSettled && (!query.isFetching || query.failureCount > 0)) setSettled(true);
	return isSettled ? query : { ...query, data: undefined };
}
