import { StyleSheet } from "react-native";
import Svg, { Circle, G } from "react-native-svg";
import { useTheme } from "../../src/styles/theming";
import { roundLength } from "../../utils/geometry/mercator";
import { formatLength } from "../../utils/text/placeText";
import MapLabel from "./MapLabel";

const WIDEST_GAP_PIXELS = 90;
const DASHES = "3 5";

/** The least and greatest distances from `at` to the frame, in metres. */
function spanOf({ width, height, metresPerPixel }, { x, y }) {
	const near = Math.hypot(Math.max(0, -x, x - width), Math.max(0, -y, y - height));
	const far = Math.hypot(Math.max(x, width - x), Math.max(y, height - y));
	return { nearM: near * metresPerPixel, farM: far * metresPerPixel };
}

/** Lists the multiples of `stepM` between `nearM` and `limitM`, which are the rings in view. */
function ringsBetween(nearM, limitM, stepM) {
	const first = Math.floor(nearM / stepM) + 1;
	const count = Math.ceil(limitM / stepM) - first;
	return Array.from({ length: Math.max(0, count) }, (_, index) => (first + index) * stepM);
}

/**
 * Draws the `origin` with its distance rings, and tints the area within `edgeM`. A `spot` that has
 * a radius is drawn as a tinted circle.
 */
export default function Rings({ view, origin, edgeM = Infinity, spot }) {
	const { colors, hues, opacity, size } = useTheme();
	const pixels = (metres) => metres / view.metresPerPixel;
	const circleAt = ({ x, y }, r, look) => <Circle key={r} cx={x} cy={y} r={r} {...look} />;

	const at = origin && view.place(origin);
	const { nearM, farM } = at ? spanOf(view, at) : { nearM: 0, farM: 0 };
	const stepM = roundLength(WIDEST_GAP_PIXELS * view.metresPerPixel);
	const rings = ringsBetween(nearM, Math.min(farM, edgeM), stepM);
	const labels = (edgeM < farM ? [...rings, edgeM] : rings)
		.map((metres) => ({
			metres,
			x: at.x,
			y: at.y + (at.y < view.height / 3 ? 1 : -1) * pixels(metres) + size.dot,
		}))
		.filter((label) => view.holds(label, -size.count));

	return (
		<>
			<Svg width={view.width} height={view.height} style={StyleSheet.absoluteFill}>
				{edgeM < Infinity &&
					circleAt(at, pixels(Math.min(edgeM, 2 * farM)), {
						fill: hues.sky.solid,
						fillOpacity: opacity.wash,
						stroke: hues.sky.solid,
					})}
				<G fill="none" stroke={hues.sky.rim} strokeDasharray={DASHES}>
					{rings.map((metres) => circleAt(at, pixels(metres)))}
				</G>
				{spot?.radiusM > 0 &&
					circleAt(view.place(spot), pixels(spot.radiusM), {
						fill: hues.amber.tint,
						stroke: hues.amber.solid,
					})}
				{at && (
					<G>
						{circleAt(at, 2 * size.dot, { fill: hues.sky.rim })}
						{circleAt(at, size.dot, {
							fill: hues.sky.solid,
							stroke: colors.onDanger,
							strokeWidth: 2 * size.hairline,
						})}
					</G>
				)}
			</Svg>
			{labels.map(({ metres, x, y }) => (
				<MapLabel key={metres} x={x} y={y} hue="sky" text={formatLength(metres)} />
			))}
		</>
	);
}
