import { useState } from "react";

/**
 * A query for an editor to open on. A form that started from a cached record could save it over a
 * newer one, so there is no `data` until the server has answered or the request has failed.
 */
export function useFresh(query) {
	const [isSettled, setSettled] = useState(false);
	if (!isSettled && (!query.isFetching || query.failureCount > 0)) setSettled(true);
	return isSettled ? query : { ...query, data: undefined };
}
