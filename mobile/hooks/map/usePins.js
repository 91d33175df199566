import { distanceBetween } from "@local-part-time-job/domain";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { usePagedQuery } from "../shared/usePagedQuery";
import { useRefreshOnReturn } from "../shared/useRefreshOnReturn";

const SAME_POINT_M = 1;
/** Pins can run to hundreds of kilobytes, which the device's cache has no room for. */
const NOT_STORED = { meta: { stored: false } };

function pinsOf(rows) {
	const byPoint = new Map();
	for (const { lat, lng } of rows) {
		const key = `${lat},${lng}`;
		byPoint.set(key, [lat, lng, (byPoint.get(key)?.[2] ?? 0) + 1]);
	}
	return [...byPoint.values()];
}

/**
 * Returns every pin within the radius. Until those arrive, or when offline, it makes pins from the
 * list's `rows`.
 */
export function usePins(source, origin, rows) {
	const queryKey = [...source.key, "pins", origin];
	useRefreshOnReturn(queryKey);
	const { data } = useQuery({
		queryKey,
		queryFn: () => source.fetchPins(),
		...NOT_STORED,
	});
	return useMemo(
		() => data ?? { pins: pinsOf(rows ?? []), truncated: true, isPending: !rows?.length },
		[data, rows],
	);
}

/**
 * Fetches the rows at one pin, and measures their distances from the origin and not from the pin.
 */
export function useRowsAtPin(source, pin, origin, knownRows) {
	const rowsHere = (rows) =>
		rows
			.filter((row) => distanceBetween(row, pin) < SAME_POINT_M)
			.map((row) => ({ ...row, distanceM: distanceBetween(origin, row) }));
	const known = rowsHere(knownRows ?? []);

	const query = usePagedQuery(
		[...source.key, "rows at pin", pin, origin],
		async (cursor) => {
			const page = await source.fetchPage(pin, cursor);
			const items = rowsHere(page.items);
			return { items, nextCursor: items.length === page.items.length ? page.nextCursor : null };
		},
		NOT_STORED,
	);
	return query.data || known.length === 0 ? query : { ...query, data: known };
}
