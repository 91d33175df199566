import { useOrigin } from "../../hooks/map/useOrigin";
import { QueryList } from "../shared";
import NearbyMap from "./NearbyMap";
import NoOrigin from "./NoOrigin";

/**
 * Shows what is near the origin as a QueryList or, when `view` is "map", as pins within `radiusKm`.
 * `pins` is `{ key, fetchPins(), fetchPage(point, cursor) }`. `fetchPage` loads the rows at a
 * tapped pin, by calling the list's own route at that point with the same filters and the smallest
 * radius. `emptyMap` is shown beneath a map that has no pins.
 */
export default function NearbyList({ view, pins, radiusKm, emptyMap, ...list }) {
	const { point, status, refresh } = useOrigin();
	if (!point) return <NoOrigin status={status} header={list.header} />;
	if (view !== "map") return <QueryList onRefresh={refresh} {...list} />;
	return (
		<NearbyMap
			origin={point}
			radiusKm={radiusKm}
			source={pins}
			query={list.query}
			empty={emptyMap}
			row={list.row}
			rowProps={list.rowProps}
		/>
	);
}
