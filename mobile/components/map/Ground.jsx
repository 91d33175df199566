import { HAN_RIVER } from "@local-part-time-job/domain";
import Svg, { Circle, Path } from "react-native-svg";
import { useTheme } from "../../src/styles/theming";

export default function Ground({ view, origin }) {
	const { hues } = useTheme();
	const course = HAN_RIVER.course.map(view.place).map(({ x, y }) => `${x} ${y}`);
	return (
		<Svg aria-hidden width={view.width} height={view.height}>
			<Path
				d={`M${course.join("L")}`}
				fill="none"
				stroke={hues.sky.tint}
				strokeWidth={view.pixelsFor(HAN_RIVER.widthM)}
			/>
			{origin && (
				<Circle cx={view.place(origin).x} cy={view.place(origin).y} r={6} fill={hues.sky.solid} />
			)}
		</Svg>
	);
}
