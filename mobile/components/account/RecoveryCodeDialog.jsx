import { useTranslation } from "react-i18next";
import { dropRecoveryCode } from "../../services/accountService";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { makeStyles } from "../../src/styles/theming";
import { Button, Dialog, Text } from "../ui";

/** Shows a new recovery code over whichever screen the user has moved on to. */
export default function RecoveryCodeDialog() {
	const { t } = useTranslation();
	const styles = useStyles();
	const code = useSessionStore((session) => session.recoveryCode);
	if (!code) return null;

	return (
		<Dialog
			title={t("account.code.title")}
			onClose={dropRecoveryCode}
			footer={<Button grow label={t("account.code.kept")} onPress={dropRecoveryCode} />}
		>
			<Text tone="secondary">{t("account.code.why")}</Text>
			<Text selectable center variant="heading" hue="amber" style={styles.code}>
				{code}
			</Text>
			<Text variant="caption" tone="secondary">
				{t("account.code.once")}
			</Text>
		</Dialog>
	);
}

const useStyles = makeStyles(({ hues, radius, size, space }) => ({
	code: {
		paddingHorizontal: space.sm,
		paddingVertical: space.lg,
		borderRadius: radius.lg,
		borderWidth: size.hairline,
		borderStyle: "dashed",
		borderColor: hues.amber.solid,
		backgroundColor: hues.amber.tint,
		fontVariant: ["tabular-nums"],
	},
}));
