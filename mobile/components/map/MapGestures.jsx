import { useState } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { panned, zoomed } from "../../utils/geometry/mercator";

/** Drag and pinch. The root view is here, not around the app: on Android a dialog would be outside it. */
export default function MapGestures({ view, onMove, onDragging, children }) {
	// Renders lag behind events, so during a gesture each event builds on the last, not on `view`.
	const [latest] = useState({});
	const hold = (camera) => Object.assign(latest, { camera }).camera;
	const moveTo = (camera) => onMove(hold(camera));

	const drag = Gesture.Pan()
		.withTestId("map drag")
		.runOnJS(true)
		.minDistance(4)
		.averageTouches(true)
		.onBegin(() => hold(view.camera))
		.onStart(() => onDragging(true))
		// A mouse that drags the map by a pin still clicks that pin, just after it lets go.
		.onEnd(() => setTimeout(onDragging, 0, false))
		.onChange(({ changeX, changeY }) => moveTo(panned(latest.camera, -changeX, -changeY)));
	const pinch = Gesture.Pinch()
		.withTestId("map pinch")
		.runOnJS(true)
		.onBegin(() => hold(view.camera))
		.onChange(({ scaleChange, focalX, focalY }) =>
			moveTo(
				zoomed(
					latest.camera,
					Math.log2(scaleChange),
					focalX - view.width / 2,
					focalY - view.height / 2,
				),
			),
		);

	return (
		<GestureHandlerRootView style={StyleSheet.absoluteFill}>
			<GestureDetector gesture={Gesture.Simultaneous(drag, pinch)}>{children}</GestureDetector>
		</GestureHandlerRootView>
	);
}
