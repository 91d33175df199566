import { useOrigin } from "../../hooks/map/useOrigin";
import { QueryList } from "../shared";
import NearbyMap from "./NearbyMap";
import NoOrigin from "./NoOrigin";

/**
 * Things near the origin, as a QueryList or, when `view` is "map", as pins within `radiusKm`.
 * `pins` is `{ key, fetchPins(), fetchPage(point, cursor) }`, where `fetchPage` asks the list's
 * own route at another point, with the same filters and the smallest radius. `emptyMap` goes
 * beneath a map with nothing on it.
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
