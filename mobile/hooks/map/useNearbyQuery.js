import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { useOrigin } from "./useOrigin";
import { usePagedQuery } from "../shared/usePagedQuery";

/**
 * A paged list by distance from the origin. `key` names the list and its filters, without the
 * point: the list "from here" has one place in the cache wherever here is, so that it still opens
 * when the phone has moved and the server is slow or out of reach.
 */
export function useNearbyQuery(key, fetchPage) {
	const client = useQueryClient();
	const { point, source } = useOrigin();
	const queryKey = [...key, source === "here" ? source : point];

	const query = usePagedQuery(
		queryKey,
		async (next) => {
			// A cursor means something only at the point that it came from.
			const from = next?.from ?? point;
			const { nextCursor: cursor, ...page } = await fetchPage(from, next?.cursor);
			return { ...page, nextCursor: cursor && { cursor, from } };
		},
		{ enabled: point !== null },
	);

	const lastHere = useRef(null);
	const fetchAgain = useEffectEvent(async () => {
		await client.cancelQueries({ queryKey, exact: true });
		await client.invalidateQueries({ queryKey, exact: true });
	});
	const here = source === "here" ? point : null;
	useEffect(() => {
		if (lastHere.current && here) fetchAgain();
		lastHere.current = here;
	}, [here]);

	return query;
}
