import { signInSchema } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useSchemaForm } from "../../hooks/useSchemaForm";
import { signIn } from "../../services/accountService";
import { TextField } from "../form";
import { Button, Screen } from "../ui";

export default function SignIn() {
	const { t } = useTranslation();
	const form = useSchemaForm({
		schema: signInSchema,
		defaultValues: { loginId: "", password: "" },
		save: signIn,
	});
	return (
		<Screen
			scroll
			title={t("account.signIn")}
			footer={<Button grow label={t("account.signIn")} busy={form.pending} onPress={form.submit} />}
		>
			<TextField
				form={form}
				name="loginId"
				label={t("account.loginId")}
				autoCapitalize="none"
				autoComplete="username"
			/>
			<TextField
				form={form}
				name="password"
				label={t("account.password")}
				secureTextEntry
				autoComplete="current-password"
				onSubmitEditing={() => form.submit()}
			/>
		</Screen>
	);
}
