import { useState } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { TextField } from "../form";
import { CheckRow } from "../ui";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false };

export function LoginIdField({ form, ...props }) {
	const { t } = useTranslation();
	return (
		<TextField
			form={form}
			name="loginId"
			icon="person-outline"
			label={t("account.loginId")}
			autoComplete="username"
			submitBehavior="submit"
			returnKeyType="next"
			{...VERBATIM}
			{...props}
		/>
	);
}

export function PasswordField({ form, ...props }) {
	const { t } = useTranslation();
	return (
		<TextField
			form={form}
			name="password"
			icon="lock-closed-outline"
			label={t("account.password")}
			secureTextEntry
			autoComplete="current-password"
			onSubmitEditing={() => form.submit()}
			{...VERBATIM}
			{...props}
		/>
	);
}

/** Asks for a new password twice, with a checkbox that makes both fields readable. */
export function NewPasswordFields({ form, name, label }) {
	const { t } = useTranslation();
	const [isShown, setShown] = useState(false);
	const shared = { form, secureTextEntry: !isShown, autoComplete: "new-password" };
	return (
		<>
			<PasswordField
				{...shared}
				name={name}
				label={label}
				hint={t("account.passwordRule")}
				onSubmitEditing={() => form.setFocus("repeat")}
			/>
			<PasswordField
				{...shared}
				name="repeat"
				label={t("account.repeat")}
				onSubmitEditing={undefined}
			/>
			<CheckRow
				label={t("account.showPassword")}
				tone="secondary"
				value={isShown}
				onChange={setShown}
			/>
		</>
	);
}
