import { useIsFocused } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { View } from "../components/ui";

/** A screen behind the front one is not painted and cannot be focused, but it keeps its layout. */
export default function Offstage({ children }) {
	return <View style={[styles.screen, !useIsFocused() && styles.behind]}>{children}</View>;
}

/**
 * Without this option the stack hides a covered screen with `display: none`, and going back would
 * have to lay that screen out again.
 */
export const STACK_OPTIONS = { presentation: "transparentModal" };

const styles = StyleSheet.create({
	// The tabs would otherwise switch pointer events off and on, and every element inside would have
	// to be restyled.
	screen: { flex: 1, contain: "strict", pointerEvents: "auto" },
	behind: { contentVisibility: "hidden" },
});
