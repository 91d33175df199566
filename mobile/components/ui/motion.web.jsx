// In browsers CSS runs these animations, so Reanimated is not needed. index.html turns them off
// when the user has asked for reduced motion.
import { StyleSheet } from "react-native";
import { MOTION } from "../../src/styles/themes";
import { View } from "./host";

export const Sliding = ({ left, width, style }) => (
	<View style={[style, styles.sliding, { transform: [{ translateX: left }], width }]} />
);

export const Pulsing = ({ style, ...props }) => <View style={[style, styles.pulsing]} {...props} />;

const styles = StyleSheet.create({
	sliding: {
		left: 0,
		// A browser slides a transform without laying the page out for each frame.
		transitionProperty: "transform",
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
