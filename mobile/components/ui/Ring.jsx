import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "../../src/styles/theming";
import { View } from "./host";

/** Draws `slices` of `{ share, hue }` clockwise from twelve o'clock, around its children. */
export default function Ring({ slices, size, children }) {
	const { colors, hues } = useTheme();
	const strokeWidth = size / 8;
	const radius = (size - strokeWidth) / 2;
	const round = 2 * Math.PI * radius;
	const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };
	const startOf = (index) => slices.slice(0, index).reduce((sum, slice) => sum + slice.share, 0);

	return (
		<View style={{ width: size, height: size, alignItems: "center", justifyContent: "center" }}>
			<View aria-hidden style={[StyleSheet.absoluteFill, { transform: [{ rotate: "-90deg" }] }]}>
				<Svg width={size} height={size}>
					<Circle {...circle} stroke={colors.border} />
					{slices.map(({ share, hue }, index) => (
						<Circle
							key={index}
							{...circle}
							stroke={hues[hue].solid}
							strokeDasharray={[share * round, round]}
							strokeDashoffset={-startOf(index) * round}
						/>
					))}
				</Svg>
			</View>
			{children}
		</View>
	);
}
