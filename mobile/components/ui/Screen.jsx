import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation, useRoute } from "@react-navigation/native";
import { use, useDeferredValue, useState } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles, useTheme } from "../../src/styles/theming";
import Backdrop from "./Backdrop";
import { View } from "./host";
import IconButton from "./IconButton";
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from "./keyboard";
import Text from "./Text";

/**
 * The frame of every screen, clear of the system bars and the keyboard.
 *
 * - `heading` stands in for a `title` that is more than text.
 * - `actions` sit at the end of the title; `top` stays beneath it; `footer` is a row of buttons.
 * - With `scroll` the children scroll, padded and spaced, and go back to the top when
 *   `scrollKey` changes. Without it they fill the space, as a list does.
 */
export default function Screen({
	title,
	heading,
	actions,
	top,
	footer,
	scroll,
	scrollKey,
	children,
}) {
	const { t } = useTranslation();
	const { size, space } = useTheme();
	const styles = useStyles();
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const isTab = use(BottomTabBarHeightContext) !== undefined;
	const { name } = useRoute();
	// canGoBack() cannot be used here, because it is also true for a first screen that mounts beneath
	// a deep link.
	const hasBack = !isTab && navigation.getState().routes[0].name !== name;
	const bottom = isTab ? 0 : insets.bottom;
	// When a tap moves a form to another step, the frame is updated first and the step's fields are
	// drawn afterwards, so that the tap gets an immediate response.
	const isTurning = useDeferredValue(scrollKey) !== scrollKey;
	// The footer is measured because it can wrap, and a focused field must be scrolled clear of it.
	const oneLine = size.control + 2 * space.lg;
	const [footerHeight, setFooterHeight] = useState(oneLine);
	const measure = ({ nativeEvent }) =>
		setFooterHeight(Math.max(oneLine, nativeEvent.layout.height));
	const footerRow = footer ? (
		<View style={styles.footer} onLayout={measure}>
			{footer}
		</View>
	) : null;

	return (
		<View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottom }]}>
			<Backdrop />
			<KeyboardAvoidingView enabled={!scroll} behavior="padding" style={styles.page}>
				<View style={[styles.header, hasBack && styles.headerWithBack]}>
					{hasBack && (
						<IconButton icon="chevron-back" label={t("common.back")} onPress={navigation.goBack} />
					)}
					{heading ?? (
						<Text role="heading" variant={isTab ? "display" : "title"} numberOfLines={2} grow>
							{title}
						</Text>
					)}
					{actions}
				</View>
				{top ? <View style={styles.top}>{top}</View> : null}
				{scroll ? (
					<>
						<KeyboardAwareScrollView
							key={scrollKey}
							tabIndex={0}
							bottomOffset={footerHeight + space.lg}
							keyboardShouldPersistTaps="handled"
							contentContainerStyle={styles.content}
						>
							{!isTurning && children}
						</KeyboardAwareScrollView>
						<KeyboardStickyView offset={{ opened: bottom }}>{footerRow}</KeyboardStickyView>
					</>
				) : (
					<>
						<View style={styles.fill}>{children}</View>
						{footerRow}
					</>
				)}
			</KeyboardAvoidingView>
		</View>
	);
}

const useStyles = makeStyles(({ colors, size, space }) => ({
	screen: { flex: 1, backgroundColor: colors.page },
	page: { flex: 1, width: "100%", maxWidth: size.page, alignSelf: "center" },
	header: {
		flexDirection: "row",
		alignItems: "center",
		minHeight: size.header,
		paddingVertical: space.xs,
		paddingLeft: space.lg,
		paddingRight: space.sm,
	},
	headerWithBack: { paddingLeft: space.xs },
	top: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
	fill: { flex: 1 },
	content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingTop: space.xs },
	footer: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		gap: space.sm,
		paddingHorizontal: space.lg,
		paddingVertical: space.md,
		borderTopWidth: size.hairline,
		borderTopColor: colors.border,
		backgroundColor: colors.card,
	},
}));
