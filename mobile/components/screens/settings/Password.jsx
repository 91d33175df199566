import { usePasswordForm } from "../../../hooks/account/useAccount";
import { useTranslation } from "../../../src/locales/useTranslation";
import { NewPasswordFields, PasswordField } from "../../account/CredentialFields";
import { FormScreen } from "../../form";
import { Banner, Panel } from "../../ui";

export default function Password() {
	const { t } = useTranslation();
	const form = usePasswordForm();
	return (
		<FormScreen form={form} title={t("account.links.Password.label")}>
			<Panel>
				<PasswordField
					form={form}
					label={t("settings.password.current")}
					onSubmitEditing={() => form.setFocus("newPassword")}
				/>
				<NewPasswordFields form={form} name="newPassword" label={t("account.newPassword")} />
			</Panel>
			<Banner hue="sky" message={t("settings.password.effect")} />
		</FormScreen>
	);
}
