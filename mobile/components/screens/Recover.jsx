import { useRecoveryForm } from "../../hooks/account/useSignIn";
import { useTranslation } from "../../src/locales/useTranslation";
import { LoginIdField, NewPasswordFields } from "../account/CredentialFields";
import { FormScreen, TextField } from "../form";
import { Panel, Text } from "../ui";

export default function Recover() {
	const { t } = useTranslation();
	const form = useRecoveryForm();
	return (
		<FormScreen
			form={form}
			title={t("account.recover.title")}
			submitLabel={t("account.recover.submit")}
		>
			<Text tone="secondary">{t("account.recover.how")}</Text>
			<Panel>
				<LoginIdField form={form} onSubmitEditing={() => form.setFocus("recoveryCode")} />
				<TextField
					form={form}
					name="recoveryCode"
					icon="key-outline"
					label={t("account.recover.code")}
					autoCapitalize="characters"
					autoCorrect={false}
					autoComplete="off"
				/>
				<NewPasswordFields form={form} name="newPassword" label={t("account.newPassword")} />
			</Panel>
		</FormScreen>
	);
}
