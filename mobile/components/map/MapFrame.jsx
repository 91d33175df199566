import { lazy, useState } from "react";
import { StyleSheet } from "react-native";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { cameraAround, viewOf, zoomed } from "../../utils/geometry/mercator";
import { Deferred, IconButton, Text, View } from "../ui";
import Marker from "./Marker";

const MapCanvas = lazy(() => import("./MapCanvas"));

/** The radius fills this share of the frame, which leaves a margin around it. */
const FILL = 0.88;

/**
 * Keeps the camera at `fitted` until the user moves it. It returns there when `subject` changes.
 */
function useCamera(fitted, subject) {
	const [moved, setMoved] = useState(null);
	const isMoved = moved?.subject === subject;
	return {
		camera: isMoved ? moved.camera : fitted,
		isMoved,
		move: (camera) => setMoved({ subject, camera }),
		reset: () => setMoved(null),
	};
}

/**
 * Draws every map in the app. The map opens on `radiusM` around `centre`, and returns to that view
 * when `resetKey` changes.
 *
 * - `origin` is drawn as a dot, with distance rings.
 * - `pins` are `[lat, lng, count]`. A tap on one calls `onPin`, and `chosen` is highlighted.
 * - `spot` is a single place, drawn as an area if it has a `radiusM`.
 * - With `onAim` a pin is fixed at the centre, and each move reports where it points.
 * - `snap(centre)` moves that pin to the nearest point that can be stored.
 * - A `still` map takes no gestures, so the page scrolls over it.
 */
export default function MapFrame({
	centre,
	radiusM,
	resetKey,
	onAim,
	snap,
	caption,
	style,
	...scene
}) {
	const { t } = useTranslation();
	const { size } = useTheme();
	const styles = useStyles();
	const [frame, setFrame] = useState({ width: size.tallMap, height: size.tallMap });
	const { camera, isMoved, move, reset } = useCamera(
		cameraAround(centre, radiusM, Math.min(frame.width, frame.height) * FILL),
		[centre.lat, centre.lng, radiusM, resetKey].join(),
	);

	function onMove(next) {
		move(next);
		onAim?.(next);
	}
	const zoomBy = (steps) => move(zoomed(camera, steps));

	return (
		<View
			testID="map"
			role="group"
			aria-label={t("map.map")}
			onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setFrame(layout)}
			style={[styles.frame, style]}
		>
			<Deferred>
				<MapCanvas {...scene} {...{ camera, frame, radiusM, onMove }} />
			</Deferred>
			<View style={[StyleSheet.absoluteFill, styles.overlay]}>
				{onAim && <Marker {...viewOf(camera, frame).place(snap?.(camera) ?? camera)} />}
				{caption ? (
					<Text variant="caption" numberOfLines={2} style={styles.caption}>
						{caption}
					</Text>
				) : null}
				{!scene.still && (
					<View style={styles.buttons}>
						{isMoved && !onAim && (
							<IconButton filled icon="locate" label={t("map.recentre")} onPress={reset} />
						)}
						<IconButton filled icon="add" label={t("map.zoomIn")} onPress={() => zoomBy(1)} />
						<IconButton filled icon="remove" label={t("map.zoomOut")} onPress={() => zoomBy(-1)} />
					</View>
				)}
			</View>
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	frame: {
		overflow: "hidden",
		borderRadius: radius.card,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	overlay: { alignItems: "flex-start", padding: space.sm, pointerEvents: "box-none" },
	caption: {
		overflow: "hidden",
		paddingHorizontal: space.md,
		paddingVertical: space.xs,
		borderRadius: radius.lg,
		backgroundColor: colors.raised,
		pointerEvents: "none",
	},
	buttons: { position: "absolute", right: space.sm, bottom: space.xxxl, gap: space.xs },
}));
