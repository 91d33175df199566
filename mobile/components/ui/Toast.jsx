import { BlurView } from "expo-blur";
import { useEffect } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useTranslation } from "../../src/locales/useTranslation";
import { hideToast } from "../../src/stores/useToastStore";
import { fade } from "../../src/styles/themes";
import { makeStyles, useTheme } from "../../src/styles/theming";
import { buzz } from "../../utils/device/haptics";
import { View } from "./host";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Stack from "./Stack";
import Tappable from "./Tappable";
import Text from "./Text";

const TONES = {
	success: { hue: "green", icon: "checkmark-circle", stayMs: 2500 },
	error: { hue: "rose", icon: "alert-circle", stayMs: 5000 },
	info: { hue: "amber", icon: "notifications", stayMs: 5000 },
};

/**
 * Taps pass through a toast that has nothing to open. A toast that does take taps has a close
 * button.
 */
export default function Toast({ toast }) {
	const { t } = useTranslation();
	const { dark, hues, size, space } = useTheme();
	const styles = useStyles();
	const width = Math.min(useWindowDimensions().width - 2 * space.lg, size.dialog);
	const { hue, icon, stayMs } = TONES[toast.tone];

	useEffect(() => {
		buzz(toast.tone);
		const timer = setTimeout(hideToast, stayMs, toast);
		return () => clearTimeout(timer);
	}, [toast, stayMs]);

	function open() {
		hideToast(toast);
		toast.onPress();
	}
	const Body = toast.onPress ? Tappable : View;

	return (
		<View
			role="alert"
			testID="toast"
			style={[styles.toast, { width, borderColor: hues[hue].solid }]}
		>
			<BlurView tint={dark ? "dark" : "light"} style={StyleSheet.absoluteFill} />
			<View style={[StyleSheet.absoluteFill, styles.wash]} />
			<Body onPress={toast.onPress && open} style={styles.body}>
				<Icon name={icon} size="lg" hue={hue} />
				<Stack grow gap="xxs">
					{toast.title ? (
						<Text variant="label" numberOfLines={1}>
							{toast.title}
						</Text>
					) : null}
					<Text variant="caption" numberOfLines={4}>
						{toast.message}
					</Text>
				</Stack>
			</Body>
			{toast.onPress && (
				<IconButton
					icon="close"
					tone="secondary"
					label={t("common.dismiss")}
					onPress={() => hideToast(toast)}
				/>
			)}
		</View>
	);
}

const useStyles = makeStyles(({ colors, radius, shadows, size, space }) => ({
	toast: {
		flexDirection: "row",
		alignItems: "center",
		marginTop: space.xs,
		overflow: "hidden",
		borderRadius: radius.lg,
		borderWidth: size.hairline,
		boxShadow: shadows.card,
	},
	wash: { backgroundColor: fade(colors.raised, 0.94) },
	body: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: space.md,
		padding: space.md,
	},
}));
