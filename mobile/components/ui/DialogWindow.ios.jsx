// UIKit ignores a modal that opens or closes while another is doing so, and React Native does not
// try again, which can leave an unseen layer that takes every tap. So modals here have no
// transition of their own, and dialogs that change together are views in one modal.
import { createContext, use, useEffect } from "react";
import { Modal, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { MOTION } from "../../src/styles/themes";

const HasWindow = createContext(false);

export function SharedWindow({ children }) {
	if (use(HasWindow)) return children;
	return (
		<Modal transparent animationType="none">
			<HasWindow value>{children}</HasWindow>
		</Modal>
	);
}

export default function DialogWindow({ overlay, children }) {
	const opacity = useSharedValue(0);
	useEffect(() => opacity.set(withTiming(1, { duration: MOTION.slideMs })), [opacity]);
	const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
	return (
		<SharedWindow>
			<Animated.View aria-modal style={[StyleSheet.absoluteFill, fade]}>
				{/* A field's picker opens from inside the scrolling body, so it needs its own modal. */}
				<HasWindow value={false}>{children}</HasWindow>
				{overlay}
			</Animated.View>
		</SharedWindow>
	);
}
