import { setStringAsync } from "expo-clipboard";
import { dropRecoveryCode, markCodeKept } from "../../services/accountService";
import { useTranslation } from "../../src/locales/useTranslation";
import { confirm } from "../../src/stores/useConfirmStore";
import { useJoinStore } from "../../src/stores/useJoinStore";
import { useSessionStore, useUser } from "../../src/stores/useSessionStore";
import { showToast } from "../../src/stores/useToastStore";
import { makeStyles } from "../../src/styles/theming";
import { shareFile } from "../../utils/device/shareFile";
import { Button, Dialog, Stack, Text } from "../ui";

/** Shows a new recovery code over whichever screen the user has moved on to. */
export default function RecoveryCodeDialog() {
	const { t } = useTranslation();
	const styles = useStyles();
	const code = useSessionStore((session) => session.recoveryCode);
	const loginId = useUser()?.authSubject;
	// If the user signed up in order to do something, such as apply, the dialog waits until that is
	// done.
	const isBusy = useJoinStore(({ intent }) => intent !== null);
	if (!code || isBusy) return null;

	async function copy() {
		if (await setStringAsync(code)) showToast("success", t("account.code.copied"));
		else showToast("error", t("account.code.notCopied"));
	}

	const save = () =>
		shareFile("recovery-code.txt", t("account.code.file", { loginId, code }), "text/plain");

	// A stray tap beside the dialog must not lose a code that is shown only once.
	async function dismiss() {
		const question = {
			title: t("account.code.leave.title"),
			message: t("account.code.leave.message"),
			cancelLabel: t("account.code.leave.back"),
			confirmLabel: t("common.close"),
		};
		if (await confirm(question)) dropRecoveryCode();
	}

	return (
		<Dialog
			title={t("account.code.title")}
			onClose={dismiss}
			footer={<Button grow label={t("account.code.kept")} onPress={markCodeKept} />}
		>
			<Text selectable center variant="heading" hue="amber" style={styles.code}>
				{code}
			</Text>
			<Stack row wrap gap="sm">
				<Button
					grow
					kind="quiet"
					icon="copy-outline"
					label={t("account.code.copy")}
					onPress={copy}
				/>
				<Button
					grow
					kind="quiet"
					icon="download-outline"
					label={t("account.code.save")}
					onPress={save}
				/>
			</Stack>
			<Text tone="secondary">{t("account.code.why")}</Text>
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
