// A browser keeps the focused field in sight by itself and reports no keyboard. The phones'
// library would do nothing here but load Reanimated. Views ignore the props that only it knows.
import { Fragment } from "react";
import { ScrollView, View } from "react-native";

export {
	View as KeyboardAvoidingView,
	ScrollView as KeyboardAwareScrollView,
	Fragment as KeyboardProvider,
	View as KeyboardStickyView,
};

export const useKeyboardState = (select) => select({ isVisible: false });
