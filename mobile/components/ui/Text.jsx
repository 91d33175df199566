import { memo } from "react";
import { makeStyles } from "../../src/styles/theming";
import { HostText } from "./host";

/** `variant` is a step of the type scale; `tone` names a theme colour, or `hue` one of its hues. */
function Text({ variant = "body", tone = "text", hue, center, grow, style, ...props }) {
	const styles = useStyles(variant, tone, hue, center, grow);
	return <HostText lineBreakStrategyIOS="hangul-word" style={[styles.text, style]} {...props} />;
}

export default memo(Text);

const useStyles = makeStyles(({ colors, hues, type }, variant, tone, hue, center, grow) => ({
	text: {
		...type[variant],
		color: hue ? hues[hue].text : colors[tone],
		flexShrink: 1,
		...(center && { textAlign: "center" }),
		...(grow && { flex: 1 }),
	},
}));
