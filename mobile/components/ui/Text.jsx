import { Text as NativeText } from "react-native";
import { useTheme } from "../../src/styles/theming";

/** `variant` is a step of the type scale; `tone` names a theme colour, or `hue` one of its hues. */
export default function Text({
	variant = "body",
	tone = "text",
	hue,
	center,
	grow,
	style,
	...props
}) {
	const { type, colors, hues } = useTheme();
	const look = {
		color: hue ? hues[hue].text : colors[tone],
		flexShrink: 1,
		...(center && { textAlign: "center" }),
		...(grow && { flex: 1 }),
	};
	return (
		<NativeText
			lineBreakStrategyIOS="hangul-word"
			style={[type[variant], look, style]}
			{...props}
		/>
	);
}
