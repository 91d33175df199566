import { useNavigation } from "@react-navigation/native";
import { markCodeKept } from "../../services/accountService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useCodeReminderStore } from "../../src/stores/useCodeReminderStore";
import { useSessionStore } from "../../src/stores/useSessionStore";
import { Banner, Button } from "../ui";

/**
 * This banner stays until the user confirms having kept a recovery code. A code is shown only once,
 * so the banner offers to make a new one.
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
