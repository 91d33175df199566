import { useState } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { panned, zoomed } from "../../utils/geometry/mercator";

/**
 * Lets the user drag and pinch the plain map. The gesture root view is here and not around the app,
 * because on Android a map inside a dialog would fall outside the app's root view.
 */
export default function MapGestures({ view, onMove, onDragging, children }) {
	// Renders lag behind gesture events, so `view` can be out of date during a gesture. Each event
	// therefore builds on the camera that the previous event left in `latest`.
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
		// A mouse drag that began on a pin also clicks that pin on release. The drag is reported as over
		// only after that click, so that the click can be ignored.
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
