import { distanceBetween } from "@local-part-time-job/domain";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { useOrigin } from "./useOrigin";
import { usePagedQuery } from "../shared/usePagedQuery";

const ELSEWHERE_M = 500;

/**
 * Rows that were fetched before the phone moved have their distances measured again from `point`.
 */
const rowsSeenFrom = (point, { pages }) =>
	pages.flatMap(({ items, from }) =>
		!point || (from && distanceBetween(from, point) === 0)
			? items
			: items.map((row) => ({ ...row, distanceM: distanceBetween(point, row) })),
	);

/**
 * Fetches a paged list ordered by distance from the origin. `key` names the list and its filters,
 * but the phone's position is not part of it. The list therefore has one entry in the cache
 * wherever the phone is, and still opens after a move when the server is slow or unreachable. If it
 * could not be fetched again after a move, `foundNear` is the point at which it was last fetched.
 */
export function useNearbyQuery(key, fetchPage) {
	const client = useQueryClient();
	const { point, source } = useOrigin();
	const queryKey = [...key, source === "here" ? source : point];

	const query = usePagedQuery(
		queryKey,
		async (next) => {
			// A cursor is valid only for the point at which the first page was fetched.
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
