import { useSignUpForm } from "../../hooks/account/useSignIn";
import { useTranslation } from "../../src/locales/useTranslation";
import { useJoinStore } from "../../src/stores/useJoinStore";
import { FormScreen } from "../form";
import { Banner, Button, Panel } from "../ui";
import ConsentField from "./ConsentField";
import { LoginIdField, NewPasswordFields } from "./CredentialFields";

/** The sign-up form starts with the login id and password that were `typed` on the sign-in form. */
export default function SignUpForm({ typed, onCancel }) {
	const { t } = useTranslation();
	const form = useSignUpForm(typed);
	const action = useJoinStore(({ intent }) => intent?.action);
	// Links often open in a messenger's own browser, where even a member is not signed in, so the
	// form offers a way to sign in.
	const toSignIn = (
		<Button kind="link" label={t("account.signUp.haveAccount")} onPress={onCancel} />
	);
	return (
		<FormScreen
			form={form}
			title={t("account.signUp.title")}
			submitLabel={t("account.signUp.submit")}
		>
			{action && <Banner message={t(`finding.join.why.${action}`)}>{toSignIn}</Banner>}
			<Panel>
				<LoginIdField
					form={form}
					autoFocus={!typed.loginId}
					hint={t("account.loginIdRule")}
					onSubmitEditing={() => form.setFocus("password")}
				/>
				<NewPasswordFields form={form} name="password" label={t("account.password")} />
			</Panel>
			<ConsentField form={form} />
			{!action && toSignIn}
		</FormScreen>
	);
}
