import { OverlayProvider } from "@gluestack-ui/overlay";
import { createToastHook, ToastProvider } from "@gluestack-ui/toast";
import { useEffect } from "react";
import { Platform, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useToastStore } from "../../src/stores/useToastStore";
import { useTheme } from "../../src/styles/theming";
import { View } from "./host";
import Toast from "./Toast";
import { useIsFrontHost } from "./useIsFrontHost";

const Passthrough = ({ children }) => children;

/**
 * Positions a toast beneath the header. gluestack avoids the status bar by itself, except on
 * Android. In a browser its frame would catch taps, so the frame is given no height there.
 */
function BelowHeader({ headerHeight, takesTaps, children }) {
	const { top } = useSafeAreaInsets();
	const place = Platform.select({
		web: { height: 0, top: headerHeight },
		ios: { paddingTop: headerHeight },
		android: { paddingTop: top + headerHeight },
	});
	return <View style={[place, takesTaps ? styles.around : styles.through]}>{children}</View>;
}

const useToast = createToastHook(BelowHeader, Passthrough);

function Presenter({ headerHeight }) {
	const { show, close } = useToast();
	const isFront = useIsFrontHost(useToastStore);
	const toast = useToastStore((state) => isFront && state.toast);

	useEffect(() => {
		if (!toast) return;
		// Each toast gets a new id, because gluestack removes a closed id after a delay, even if that id
		// is in use again by then.
		const id = show({
			placement: "top",
			duration: null,
			containerStyle: { headerHeight, takesTaps: Boolean(toast.onPress) },
			render: () => <Toast toast={toast} />,
		});
		return () => close(id);
	}, [toast, headerHeight, show, close]);
	return null;
}

/** Shows the current toast beneath the header. `inset` is the header's gap from the status bar. */
export default function ToastHost({ inset = 0 }) {
	const { size } = useTheme();
	return (
		<OverlayProvider>
			<ToastProvider>
				<Presenter headerHeight={inset + size.header} />
			</ToastProvider>
		</OverlayProvider>
	);
}

const styles = StyleSheet.create({
	around: { pointerEvents: "box-none" },
	through: { pointerEvents: "none" },
});
