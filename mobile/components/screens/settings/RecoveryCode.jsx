import { useRecoveryCodeForm } from "../../../hooks/account/useAccount";
import { useTranslation } from "../../../src/locales/useTranslation";
import { PasswordField } from "../../account/CredentialFields";
import { FormScreen } from "../../form";
import { EmptyState, Panel } from "../../ui";

export default function RecoveryCode() {
	const { t } = useTranslation();
	const form = useRecoveryCodeForm();
	return (
		<FormScreen
			form={form}
			title={t("account.links.RecoveryCode.label")}
			submitLabel={t("settings.code.renew")}
		>
			<EmptyState
				icon="key-outline"
				title={t("settings.code.lost")}
				hint={t("settings.code.effect")}
			/>
			<Panel>
				<PasswordField form={form} label={t("settings.password.current")} />
			</Panel>
		</FormScreen>
	);
}
