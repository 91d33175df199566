import { pointFrom } from "@local-part-time-job/domain";
import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from "@rnmapbox/maps";
import { memo, useMemo, useRef } from "react";
import { MAP_LABEL } from "../../src/styles/themes";
import { useTheme } from "../../src/styles/theming";
import { CLUSTERING, pinFeatures, pointOf, positionOf } from "./pinFeatures";

const CORNERS = 72;
const SUM_OF_COUNTS = {
	count: [
		["+", ["accumulated"], ["get", "count"]],
		["get", "count"],
	],
};
const IS_LONE = ["==", ["get", "count"], 1];
const IS_CLUSTER = ["has", "point_count"];

function circleAround(centre, radiusM) {
	const corners = Array.from({ length: CORNERS + 1 }, (_, index) =>
		positionOf(pointFrom(centre, radiusM, ((index % CORNERS) * -360) / CORNERS)),
	);
	return { type: "Polygon", coordinates: [corners] };
}

function Dot({ id, point, radius, hue }) {
	const { colors, hues, size } = useTheme();
	return (
		<ShapeSource id={id} shape={{ type: "Point", coordinates: positionOf(point) }}>
			<CircleLayer
				id={`${id} dot`}
				style={{
					circleRadius: radius,
					circleColor: hues[hue].solid,
					circleStrokeColor: colors.onDanger,
					circleStrokeWidth: 2 * size.hairline,
				}}
			/>
		</ShapeSource>
	);
}

function Area({ id, centre, radiusM, hue }) {
	const { hues, opacity } = useTheme();
	const { solid } = hues[hue];
	return (
		<ShapeSource id={id} shape={circleAround(centre, radiusM)}>
			<FillLayer id={`${id} fill`} style={{ fillColor: solid, fillOpacity: opacity.wash }} />
			<LineLayer id={`${id} edge`} style={{ lineColor: solid }} />
		</ShapeSource>
	);
}

export function OriginLayers({ origin, edgeM }) {
	const { size } = useTheme();
	return (
		<>
			{edgeM > 0 && <Area id="range" centre={origin} radiusM={edgeM} hue="sky" />}
			<Dot id="origin" point={origin} radius={size.dot} hue="sky" />
		</>
	);
}

export function SpotLayers({ spot }) {
	const { size } = useTheme();
	if (!spot.radiusM) return <Dot id="spot" point={spot} radius={size.count / 2} hue="amber" />;
	return <Area id="area" centre={spot} radiusM={spot.radiusM} hue="amber" />;
}

/** This is memoised, because each render serialises every pin to JSON for the native side. */
export const PinLayers = memo(function PinLayers({ pins, chosen, onPin, onCluster }) {
	const { colors, hues, opacity, size } = useTheme();
	const source = useRef(null);
	const shape = useMemo(() => ({ type: "FeatureCollection", features: pinFeatures(pins) }), [pins]);
	const isChosen = ["==", ["get", "pin"], pins.indexOf(chosen)];

	async function open({ features: [feature] }) {
		// The pin is looked up by its index, because Mapbox rounds a feature's own coordinates.
		if (!feature.properties.cluster) return onPin(pins[feature.properties.pin]);
		const zoom = await source.current.getClusterExpansionZoom(feature);
		onCluster({ ...pointOf(feature), zoom });
	}

	return (
		<ShapeSource
			ref={source}
			id="pins"
			shape={shape}
			cluster
			clusterRadius={CLUSTERING.radius}
			clusterMaxZoomLevel={CLUSTERING.maxZoom}
			clusterProperties={SUM_OF_COUNTS}
			onPress={open}
		>
			<CircleLayer
				id="pin bubbles"
				style={{
					circleRadius: ["case", IS_LONE, size.count / 2, size.step / 2],
					circleColor: ["case", isChosen, colors.text, colors.accent],
					circleStrokeColor: ["case", IS_CLUSTER, hues.amber.solid, colors.card],
					circleStrokeOpacity: ["case", IS_CLUSTER, opacity.disabled, 1],
					circleStrokeWidth: ["case", IS_CLUSTER, size.dot, 2 * size.hairline],
				}}
			/>
			<SymbolLayer
				id="pin counts"
				filter={["!", IS_LONE]}
				style={{
					textField: ["to-string", ["get", "count"]],
					textSize: MAP_LABEL.fontSize,
					textColor: colors.onAccent,
					textAllowOverlap: true,
				}}
			/>
		</ShapeSource>
	);
});
