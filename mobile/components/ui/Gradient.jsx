import { LinearGradient } from "expo-linear-gradient";

/** A view whose `colors` run from left to right. */
export default function Gradient({ colors, style }) {
	return (
		<LinearGradient colors={colors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 0 }} style={style} />
	);
}
