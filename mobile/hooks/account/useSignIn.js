import {
	accountRecord,
	recoveryForm,
	signInSchema,
	signUpForm,
	TOPICS,
} from "@local-part-time-job/domain";
import { changeAccount, recoverAccount, signIn } from "../../services/accountService";
import { signUp } from "../../services/privacyService";
import { useTranslation } from "../../src/locales/useTranslation";
import { confirm } from "../../src/stores/useConfirmStore";
import { useUser } from "../../src/stores/useSessionStore";
import { useSchemaForm } from "../shared/useSchemaForm";

/**
 * An unknown login ID may be a typing mistake, so the user is asked before `onCreate(typed)` runs.
 */
export function useSignInForm({ onCreate, onSuspended }) {
	const { t } = useTranslation();

	async function offerToCreate() {
		const question = {
			title: t("account.unknown.title"),
			message: t("account.unknown.message", { loginId: form.getValues("loginId").trim() }),
			cancelLabel: t("account.unknown.check"),
			confirmLabel: t("account.unknown.create"),
		};
		if (await confirm(question)) onCreate(form.getValues());
	}

	const form = useSchemaForm({
		schema: signInSchema,
		// After a session expires, the device still knows its user, so the login ID is filled in.
		defaultValues: { loginId: useUser()?.authSubject ?? "", password: "" },
		changes: TOPICS,
		save: signIn,
		onRefused({ code }) {
			if (code === "suspended") return onSuspended(form.getValues());
			return code === "unknown_account" && offerToCreate();
		},
	});
	return form;
}

export function useSignUpForm(typed) {
	const { t } = useTranslation();
	const form = useSchemaForm({
		schema: signUpForm,
		defaultValues: { ...typed, create: true, repeat: "", consents: [] },
		changes: TOPICS,
		save: signUp,
		// The server treats a sign-up with an existing ID as a sign-in to that account, so "wrong
		// password" here means that the ID is taken.
		onRefused({ code }) {
			if (code !== "wrong_password") return false;
			form.setError(
				"loginId",
				{ type: "server", message: t("account.signUp.taken") },
				{ shouldFocus: true },
			);
			return true;
		},
	});
	return form;
}

export const useRecoveryForm = () =>
	useSchemaForm({
		schema: recoveryForm,
		defaultValues: { loginId: "", recoveryCode: "", newPassword: "", repeat: "" },
		changes: TOPICS,
		save: recoverAccount,
	});

export const useSetupForm = () =>
	useSchemaForm({
		schema: accountRecord.create,
		defaultValues: { activeRole: "seeker", displayName: "", phone: "" },
		changes: ["account"],
		save: changeAccount,
	});
