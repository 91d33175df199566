// A browser keeps the focused field in sight by itself, and does not report its keyboard. The
// phones' library would do nothing here but load Reanimated, so plain views stand in for it.
import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { View } from "./host";

const PlainView = ({ style, children }) => <View style={style}>{children}</View>;

const PlainScrollView = ({ contentContainerStyle, tabIndex, children }) => (
	<View tabIndex={tabIndex} style={styles.scroller}>
		<View style={contentContainerStyle}>{children}</View>
	</View>
);

export {
	PlainView as KeyboardAvoidingView,
	PlainScrollView as KeyboardAwareScrollView,
	Fragment as KeyboardProvider,
	PlainView as KeyboardStickyView,
};

export const useKeyboardState = (select) => select({ isVisible: false });

const styles = StyleSheet.create({
	// Without a layer of its own, a browser may paint the contents again at every step of a scroll.
	scroller: {
		flexGrow: 1,
		flexShrink: 1,
		overflowX: "hidden",
		overflowY: "auto",
		willChange: "scroll-position",
	},
});
