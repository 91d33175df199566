import { useNavigation } from "@react-navigation/native";
import { useSignInForm } from "../../hooks/account/useSignIn";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button, Panel, Screen, Text } from "../ui";
import { LoginIdField, PasswordField } from "./CredentialFields";

export default function SignInForm({ onCreate, onSuspended }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const form = useSignInForm({ onCreate, onSuspended });
	return (
		<Screen
			scroll
			title={t("account.signIn")}
			footer={<Button grow label={t("account.signIn")} busy={form.pending} onPress={form.submit} />}
		>
			<Text tone="secondary">{t("account.oneAccount")}</Text>
			<Panel gap="lg">
				<LoginIdField form={form} onSubmitEditing={() => form.setFocus("password")} />
				<PasswordField form={form} returnKeyType="go" />
			</Panel>
			<Button
				kind="quiet"
				icon="person-add-outline"
				label={t("account.signUp.invite")}
				onPress={() => onCreate(form.getValues())}
			/>
			<Button
				kind="link"
				label={t("account.recover.invite")}
				onPress={() => navigation.navigate("Recover")}
			/>
		</Screen>
	);
}
