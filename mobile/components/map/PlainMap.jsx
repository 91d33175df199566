import { StyleSheet, View } from "react-native";
import { viewOf } from "../../utils/mercator";
import Clusters from "./Clusters";
import Ground from "./Ground";
import MapGestures from "./MapGestures";
import Marker from "./Marker";

/** The map that needs no tiles: rings, landmarks and a scale bar give the bearings. */
export default function PlainMap({ camera, frame, onMove, still, pins, chosen, onPin, ...scene }) {
	const view = viewOf(camera, frame);
	const { spot } = scene;
	const picture = (
		<View collapsable={false} style={StyleSheet.absoluteFill}>
			<Ground view={view} {...scene} />
			{spot && !spot.radiusM && <Marker {...view.place(spot)} />}
			{pins && <Clusters {...{ view, pins, chosen, onPin, onMove }} origin={scene.origin} />}
		</View>
	);
	if (still) return picture;
	return <MapGestures {...{ view, onMove }}>{picture}</MapGestures>;
}
