import Mapbox, { Camera, MapView } from "@rnmapbox/maps";
import { useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { mapboxToken } from "../../src/config/keys";
import { useTranslation } from "../../src/locales/useTranslation";
import { useTheme } from "../../src/styles/theming";
import { ZOOMS } from "../../utils/geometry/mercator";
import { OriginLayers, PinLayers, SpotLayers } from "./MapboxLayers";
import { mapboxStyle } from "./mapboxStyle";
import { positionOf } from "./pinFeatures";

// Telemetry would send Mapbox the user's position. Android can turn it off only once it has a
// token.
Mapbox.setAccessToken(mapboxToken()).then(() => Mapbox.setTelemetryEnabled(false));

const GLIDE_MS = 250;
const STYLE_TIMEOUT_MS = 12_000;

const stopAt = (camera) => ({ centerCoordinate: positionOf(camera), zoomLevel: camera.zoom });

/** Draws the same scene as PlainMap with Mapbox, which also handles the gestures and clustering. */
export default function MapboxMap({ camera, still, onMove, onFailure, ...scene }) {
	const { origin, radiusM, spot, pins, chosen, onPin } = scene;
	const { i18n } = useTranslation();
	const theme = useTheme();
	const lens = useRef(null);
	/**
	 * This is true from a touch until the app next moves the camera itself. Every camera change in
	 * that time, including the glide after a flick, counts as the user's.
	 */
	const isUserMoving = useRef(false);

	// A failed style is detected with a timeout. onMapLoadingError is no help, because Android never
	// sends it and iOS sends it even for a single lost tile.
	const [hasStyle, setHasStyle] = useState(false);
	useEffect(() => {
		if (hasStyle) return;
		const timer = setTimeout(onFailure, STYLE_TIMEOUT_MS);
		return () => clearTimeout(timer);
	}, [hasStyle, onFailure]);

	const { lat, lng, zoom, byUser } = camera;
	useEffect(() => {
		if (byUser) return;
		isUserMoving.current = false;
		lens.current?.setCamera({ ...stopAt({ lat, lng, zoom }), animationDuration: 0 });
	}, [lat, lng, zoom, byUser]);

	function follow({ properties: { center, zoom }, gestures }) {
		if (gestures.isGestureActive) isUserMoving.current = true;
		if (isUserMoving.current) onMove({ lat: center[1], lng: center[0], zoom, byUser: true });
	}

	const glideTo = useCallback((target) => {
		isUserMoving.current = true;
		lens.current.setCamera({ ...stopAt(target), animationDuration: GLIDE_MS });
	}, []);

	return (
		<MapView
			testID="mapbox"
			style={StyleSheet.absoluteFill}
			styleURL={`mapbox://styles/${mapboxStyle(theme)}`}
			localizeLabels={{ locale: i18n.language }}
			scrollEnabled={!still}
			zoomEnabled={!still}
			rotateEnabled={false}
			pitchEnabled={false}
			scaleBarPosition={{ left: theme.space.sm, bottom: theme.space.xxxl }}
			// On Android the default surface view would ignore the frame's rounded corners, and without the
			// second prop an enclosing scroll view would take over the map's drags.
			surfaceView={false}
			requestDisallowInterceptTouchEvent={!still}
			onCameraChanged={follow}
			onDidFinishLoadingStyle={() => setHasStyle(true)}
		>
			<Camera
				ref={lens}
				defaultSettings={stopAt(camera)}
				minZoomLevel={ZOOMS.min}
				maxZoomLevel={ZOOMS.max}
			/>
			{origin && <OriginLayers origin={origin} edgeM={pins && radiusM} />}
			{spot && <SpotLayers spot={spot} />}
			{pins && <PinLayers pins={pins} chosen={chosen} onPin={onPin} onCluster={glideTo} />}
		</MapView>
	);
}
