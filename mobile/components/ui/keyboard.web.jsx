// A browser keeps the focused field in sight by itself, and does not report its keyboard. The
// phones' library would do nothing here but load Reanimated, so plain views stand in for it.
import { Fragment } from "react";
import { ScrollView } from "react-native";
import { View } from "./host";

const PlainView = ({ style, children }) => <View style={style}>{children}</View>;

export {
	PlainView as KeyboardAvoidingView,
	ScrollView as KeyboardAwareScrollView,
	Fragment as KeyboardProvider,
	PlainView as KeyboardStickyView,
};

export const useKeyboardState = (select) => select({ isVisible: false });
