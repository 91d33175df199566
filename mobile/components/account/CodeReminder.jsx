import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { markCodeKept } from "../../services/accountService";
import { useCodeReminderStore } from "../../src/stores/useCodeReminderStore";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { Banner, Button } from "../ui";

/**
 * A banner that stays until the user has kept a recovery code. The last code cannot be shown again,
 * so it offers a new one.
 */
export default function CodeReminder() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const isDue = useCodeReminderStore((reminder) => reminder.isDue);
	const canRenew = useSessionStore(({ token, recoveryCode }) => Boolean(token) && !recoveryCode);
	if (!isDue || !canRenew) return null;
	return (
		<Banner icon="key" message={t("finding.code.reminder")}>
			<Button kind="link" label={t("account.code.kept")} onPress={markCodeKept} />
			<Button
				kind="link"
				label={t("finding.code.renew")}
				onPress={() => navigation.navigate("RecoveryCode")}
			/>
		</Banner>
	);
}
