// In browsers CSS runs these animations, so Reanimated is not needed. index.html turns them off
// when the user has asked for reduced motion.
import { StyleSheet } from "react-native";
import { MOTION } from "../../src/styles/themes";
import { View } from "./host";

export const Sliding = ({ left, width, style }) => (
	<View style={[style, styles.sliding, { left, width }]} />
);

export const Pulsing = ({ style, ...props }) => <View style={[style, styles.pulsing]} {...props} />;

const styles = StyleSheet.create({
	sliding: {
		transitionProperty: "left, width",
		transitionDuration: `${MOTION.slideMs}ms`,
		transitionTimingFunction: "ease-out",
	},
	pulsing: {
		animationKeyframes: { from: { opacity: MOTION.dimmed }, to: { opacity: 1 } },
		animationDuration: `${MOTION.pulseMs}ms`,
		animationDirection: "alternate",
		animationIterationCount: "infinite",
	},
});
