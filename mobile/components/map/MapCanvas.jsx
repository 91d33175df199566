import { lazy, useReducer } from "react";
import { mapboxToken } from "../../src/config/keys";
import PlainMap from "./PlainMap";

// Mounting Mapbox's view with no token crashes Android, so without one it is not even loaded.
const MapboxMap = lazy(() => import("./MapboxMap"));

/**
 * Phones draw the map with Mapbox. They fall back to the plain map if the build has no token or
 * Mapbox's style does not load in time.
 */
export default function MapCanvas(props) {
	const [hasFailed, fail] = useReducer(() => true, false);
	if (!mapboxToken() || hasFailed) return <PlainMap {...props} />;
	return <MapboxMap {...props} onFailure={fail} />;
}
