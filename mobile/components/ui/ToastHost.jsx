import { OverlayProvider } from "@gluestack-ui/overlay";
import { createToastHook, ToastProvider } from "@gluestack-ui/toast";
import { useEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToastStore } from "../../src/stores/useToastStore";
import Toast from "./Toast";
import { useIsFrontHost } from "./useIsFrontHost";

const Passthrough = ({ children }) => children;

/** gluestack keeps clear of the status bar on iOS only. */
function BelowStatusBar({ children }) {
	const { top } = useSafeAreaInsets();
	return (
		<View style={[styles.through, { paddingTop: Platform.OS === "ios" ? 0 : top }]}>
			{children}
		</View>
	);
}

const useToast = createToastHook(BelowStatusBar, Passthrough);

function Presenter() {
	const { show, close } = useToast();
	const isFront = useIsFrontHost(useToastStore);
	const toast = useToastStore((state) => isFront && state.toast);

	useEffect(() => {
		if (!toast) return;
		// Each gets an id of its own: gluestack removes a closed id late, even if it is in use again.
		const id = show({ placement: "top", duration: null, render: () => <Toast toast={toast} /> });
		return () => close(id);
	}, [toast, show, close]);
	return null;
}

/** Shows the present toast. */
export default function ToastHost() {
	return (
		<OverlayProvider>
			<ToastProvider>
				<Presenter />
			</ToastProvider>
		</OverlayProvider>
	);
}

const styles = StyleSheet.create({ through: { pointerEvents: "box-none" } });
