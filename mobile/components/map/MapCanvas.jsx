import { lazy, useReducer } from "react";
import { mapboxToken } from "../../src/config/keys";
import PlainMap from "./PlainMap";

// Mounting Mapbox's view with no token crashes Android, so without one it is not even loaded.
const MapboxMap = lazy(() => import("./MapboxMap"));

/** On a phone: Mapbox if the build has a token and the style loads in time, else the plain map. */
export default function MapCanvas(props) {
	const [hasFailed, fail] = useReducer(() => true, false);
	if (!mapboxToken() || hasFailed) return <PlainMap {...props} />;
	return <MapboxMap {...props} onFailure={fail} />;
}
