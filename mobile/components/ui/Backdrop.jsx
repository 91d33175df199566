import { memo, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, RadialGradient, Stop } from "react-native-svg";
import { useTheme } from "../../src/styles/theming";
import { GLOWS } from "./glows";
import { View } from "./host";

/** Paints the two soft glows that lie behind every screen. */
export default memo(function Backdrop() {
	const { hues } = useTheme();
	const id = useId();
	return (
		<View aria-hidden style={StyleSheet.absoluteFill}>
			<Svg width="100%" height="100%">
				<Defs>
					{GLOWS.map(({ hue, opacity }) => (
						<RadialGradient key={hue} id={id + hue}>
							<Stop offset="0" stopColor={hues[hue].solid} stopOpacity={opacity} />
							<Stop offset="1" stopColor={hues[hue].solid} stopOpacity={0} />
						</RadialGradient>
					))}
				</Defs>
				{GLOWS.map(({ hue, cx, cy, r }) => (
					<Circle key={hue} cx={cx} cy={cy} r={r} fill={`url(#${id}${hue})`} />
				))}
			</Svg>
		</View>
	);
});
