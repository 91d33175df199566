// A browser keeps the focused field in sight by itself and reports no keyboard, so the phones'
// keyboard library would only add Reanimated to the bundle. Plain views stand in for its
// components, and ignore the props that are meant for them.
import { Fragment } from "react";
import { ScrollView, View } from "react-native";

export {
	View as KeyboardAvoidingView,
	ScrollView as KeyboardAwareScrollView,
	Fragment as KeyboardProvider,
	View as KeyboardStickyView,
};

export const useKeyboardState = (select) => select({ isVisible: false });
