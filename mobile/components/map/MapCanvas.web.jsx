import { mapboxToken } from "../../src/config/keys";
import PlainMap from "./PlainMap";
import RasterTiles, { TileCredits } from "./RasterTiles";

/**
 * @rnmapbox/maps cannot draw in a browser, so browsers use the plain map. It is laid over Mapbox's
 * tiles if the build has a token.
 */
export default function MapCanvas(props) {
	if (!mapboxToken()) return <PlainMap {...props} />;
	return (
		<>
			<PlainMap {...props} tiles={RasterTiles} />
			<TileCredits />
		</>
	);
}
