import { useState } from "react";
import { StyleSheet } from "react-native";
import { viewOf } from "../../utils/geometry/mercator";
import { View } from "../ui";
import Clusters from "./Clusters";
import Ground from "./Ground";
import Landmarks from "./Landmarks";
import MapGestures from "./MapGestures";
import Marker from "./Marker";
import Rings from "./Rings";
import ScaleBar from "./ScaleBar";

/**
 * Draws a map that needs no tiles. Distance rings, landmarks and a scale bar help the user to get
 * their bearings.
 */
export default function PlainMap({ camera, frame, still, onMove, tiles: Tiles, ...scene }) {
	const { origin, radiusM, spot, pins, chosen, onPin } = scene;
	const [isDragging, onDragging] = useState(false);
	const view = viewOf(camera, frame);
	const picture = (
		<View collapsable={false} style={StyleSheet.absoluteFill}>
			<View aria-hidden style={[StyleSheet.absoluteFill, styles.scenery]}>
				<Ground view={view} />
				<Landmarks view={view} origin={origin} pointsOut={!still} />
				{Tiles && <Tiles view={view} />}
				<Rings view={view} origin={origin} edgeM={pins && radiusM} spot={spot} />
				{spot && !spot.radiusM && <Marker {...view.place(spot)} />}
				<ScaleBar view={view} />
			</View>
			{pins && <Clusters {...{ view, pins, origin, chosen, onPin, onMove, isDragging }} />}
		</View>
	);
	return still ? picture : <MapGestures {...{ view, onMove, onDragging }}>{picture}</MapGestures>;
}

const styles = StyleSheet.create({ scenery: { pointerEvents: "none" } });
