import { distanceBetween } from "@local-part-time-job/domain";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { useOrigin } from "./useOrigin";
import { usePagedQuery } from "../shared/usePagedQuery";

const ELSEWHERE_M = 500;

/** Rows that were fetched somewhere else, before the phone moved, get their distance from here. */
const rowsSeenFrom = (point, { pages }) =>
	pages.flatMap(({ items, from }) =>
		!point || (from && distanceBetween(from, point) === 0)
			? items
			: items.map((row) => ({ ...row, distanceM: distanceBetween(point, row) })),
	);

/**
 * A paged list by distance from the origin. `key` names the list and its filters but not the point.
 * So the list has a single entry in the cache wherever the phone is, and still opens when the phone
 * has moved and the server is slow or offline. If the list could not be fetched again after a move,
 * `foundNear` is the point at which it was fetched.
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
			return { ...page, from, nextCursor: cursor && { cursor, from } };
		},
		{ enabled: point !== null, select: useCallback((data) => rowsSeenFrom(point, data), [point]) },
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

	const from = client.getQueryData(queryKey)?.pages[0].from;
	const isStuck = query.isPaused || query.isError;
	const isElsewhere = isStuck && from && point && distanceBetween(from, point) > ELSEWHERE_M;
	return isElsewhere ? { ...query, foundNear: from } : query;
}
