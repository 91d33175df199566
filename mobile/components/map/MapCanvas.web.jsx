import { mapboxToken } from "../../src/config/keys";
import PlainMap from "./PlainMap";
import RasterTiles, { TileCredits } from "./RasterTiles";

/** In a browser, where @rnmapbox/maps cannot draw: the plain map, on tiles if there is a token. */
export default function MapCanvas(props) {
	if (!mapboxToken()) return <PlainMap {...props} />;
	return (
		<>
			<PlainMap {...props} tiles={RasterTiles} />
			<TileCredits />
		</>
	);
}
