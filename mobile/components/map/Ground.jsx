import { HAN_RIVER } from "@local-part-time-job/domain";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../src/styles/theming";

const GRID_PIXELS = 48;

/** The grid moves with the map, so that a drag is visible even where nothing else is in view. */
function gridPath({ camera, corner, width, height }) {
	const gap = GRID_PIXELS * 2 ** (camera.zoom % 1);
	const lines = (start, length, draw) =>
		Array.from({ length: Math.ceil(length / gap) + 1 }, (_, index) =>
			draw(index * gap - (start % gap)),
		).join("");
	return (
		lines(corner.x, width, (x) => `M${x} 0V${height}`) +
		lines(corner.y, height, (y) => `M0 ${y}H${width}`)
	);
}

/** A curve through the midpoints of the river's course, which rounds its bends. */
function riverPath(view) {
	const [source, ...bends] = HAN_RIVER.course.map(view.place);
	const curves = bends.map(({ x, y }, index) => {
		const next = bends[index + 1] ?? { x, y };
		return `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}`;
	});
	return `M${source.x} ${source.y}${curves.join("")}`;
}

export default function Ground({ view }) {
	const { colors, hues, size } = useTheme();
	const riverWidth = HAN_RIVER.widthM / view.metresPerPixel;
	// The river's course is approximate, so it is hidden when zoomed in, where it would cover real
	// streets.
	const showsRiver = riverWidth < view.width / 3;
	return (
		<Svg width={view.width} height={view.height} style={StyleSheet.absoluteFill}>
			<Path d={gridPath(view)} stroke={colors.border} strokeWidth={size.hairline / 2} />
			{showsRiver && (
				<Path
					d={riverPath(view)}
					fill="none"
					stroke={hues.sky.tint}
					strokeWidth={riverWidth}
					strokeLinecap="round"
				/>
			)}
		</Svg>
	);
}
