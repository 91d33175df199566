import { useTranslation } from "react-i18next";
import { useSignUpForm } from "../../hooks/useSignIn";
import { Button, Panel, Screen } from "../ui";
import ConsentField from "./ConsentField";
import { LoginIdField, NewPasswordFields } from "./CredentialFields";

/** Starts from what was `typed` on the sign-in form. */
export default function SignUpForm({ typed, onCancel }) {
	const { t } = useTranslation();
	const form = useSignUpForm(typed);
	return (
		<Screen
			scroll
			title={t("account.signUp.title")}
			footer={
				<Button grow label={t("account.signUp.submit")} busy={form.pending} onPress={form.submit} />
			}
		>
			<Panel>
				<LoginIdField
					form={form}
					hint={t("account.loginIdRule")}
					onSubmitEditing={() => form.setFocus("password")}
				/>
				<NewPasswordFields form={form} name="password" label={t("account.password")} />
			</Panel>
			<ConsentField form={form} />
			<Button kind="link" label={t("account.signUp.haveAccount")} onPress={onCancel} />
		</Screen>
	);
}
