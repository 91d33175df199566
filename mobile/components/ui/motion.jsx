// Reanimated runs these animations off the JavaScript thread, and skips them when the user has
// asked for reduced motion.
import { useEffect } from "react";
import Animated, {
	useAnimatedStyle,
	useSharedValue,
	withRepeat,
	withSpring,
	withTiming,
} from "react-native-reanimated";
import { MOTION } from "../../src/styles/themes";

const SPRING = { duration: MOTION.slideMs, dampingRatio: 0.8 };

/** A view that slides to each new `left` and `width`. */
export function Sliding({ left, width, style }) {
	const slide = useAnimatedStyle(
		() => ({ left: withSpring(left, SPRING), width: withSpring(width, SPRING) }),
		[left, width],
	);
	return <Animated.View style={[style, slide]} />;
}

/** A view that dims and brightens for as long as it is shown. */
export function Pulsing({ style, ...props }) {
	const glow = useSharedValue(MOTION.dimmed);
	useEffect(
		() => glow.set(withRepeat(withTiming(1, { duration: MOTION.pulseMs }), -1, true)),
		[glow],
	);
	const pulse = useAnimatedStyle(() => ({ opacity: glow.get() }));
	return <Animated.View style={[style, pulse]} {...props} />;
}
