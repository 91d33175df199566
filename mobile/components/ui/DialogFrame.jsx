import { Pressable, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles, useTheme } from "../../src/styles/theming";
import DialogWindow from "./DialogWindow";
import DoubleTapShield from "./DoubleTapShield";
import { View } from "./host";
import IconButton from "./IconButton";
import { KeyboardAvoidingView } from "./keyboard";
import Text from "./Text";
import ToastHost from "./ToastHost";

/** The frame that Dialog and ConfirmHost both draw. */
export default function DialogFrame({ title, onClose, footer, sheet, overlay, children }) {
	const { t } = useTranslation();
	const { space } = useTheme();
	const styles = useStyles();
	const { top, bottom } = useSafeAreaInsets();

	return (
		<DialogWindow label={title} onClose={onClose} overlay={overlay}>
			<Pressable
				aria-hidden
				tabIndex={-1}
				onPress={onClose}
				style={[StyleSheet.absoluteFill, styles.scrim]}
			/>
			<DoubleTapShield testID="scrim shield" />
			<KeyboardAvoidingView
				behavior="padding"
				style={[styles.stage, sheet && styles.sheetStage, { marginTop: top + space.xxl }]}
			>
				<View
					style={[
						styles.dialog,
						sheet
							? [styles.sheet, { paddingBottom: bottom }]
							: [styles.centred, { marginBottom: bottom + space.xxl }],
					]}
				>
					<View style={styles.header}>
						<Text role="heading" variant="title" grow style={styles.title}>
							{title}
						</Text>
						<IconButton icon="close" tone="secondary" label={t("common.close")} onPress={onClose} />
					</View>
					<ScrollView
						tabIndex={0}
						keyboardShouldPersistTaps="handled"
						style={styles.scroll}
						contentContainerStyle={styles.body}
					>
						{children}
					</ScrollView>
					{footer ? (
						<View style={styles.footer}>
							{footer}
							<DoubleTapShield />
						</View>
					) : null}
				</View>
			</KeyboardAvoidingView>
			<ToastHost inset={space.xxl} />
		</DialogWindow>
	);
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
	scrim: { backgroundColor: colors.scrim },
	stage: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
	sheetStage: { justifyContent: "flex-end" },
	dialog: {
		flexShrink: 1,
		borderWidth: size.hairline,
		borderColor: colors.border,
		backgroundColor: colors.card,
	},
	centred: { width: "90%", maxWidth: size.dialog, borderRadius: radius.sheet },
	sheet: {
		width: "100%",
		maxWidth: size.twoColumnsFrom,
		borderTopLeftRadius: radius.sheet,
		borderTopRightRadius: radius.sheet,
	},
	header: { flexDirection: "row", alignItems: "center", paddingLeft: space.lg, padding: space.sm },
	title: { paddingVertical: space.sm },
	scroll: { flexGrow: 0 },
	body: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
	footer: {
		flexDirection: "row",
		flexWrap: "wrap",
		gap: space.sm,
		padding: space.lg,
		borderTopWidth: size.hairline,
		borderTopColor: colors.border,
	},
}));
