import {
	accountRecord,
	passwordChangeForm,
	passwordProofSchema,
} from "@local-part-time-job/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import {
	changeAccount,
	changePassword,
	deleteAccount,
	renewRecoveryCode,
} from "../../services/accountService";
import { useTranslation } from "../../src/locales/useTranslation";
import { useUser } from "../../src/stores/useSessionStore";
import { useAction } from "../shared/useAction";
import { useSchemaForm } from "../shared/useSchemaForm";

/**
 * Returns one field of the account as `[value, change]`. While a change is being saved, `value` is
 * already the new value.
 */
export function useAccountField(field) {
	const stored = useUser()?.[field];
	const [wanted, setWanted] = useState(stored);
	const { run, pending } = useAction(
		(value) => {
			setWanted(value);
			return changeAccount({ [field]: value });
		},
		{ changes: ["account"] },
	);
	return [pending ? wanted : stored, run];
}

export function useIdentityForm() {
	const { t } = useTranslation();
	const user = useUser();
	return useSchemaForm({
		schema: accountRecord.change,
		defaultValues: { displayName: user?.displayName, phone: user?.phone ?? "" },
		changes: ["account"],
		save: changeAccount,
		success: t("common.saved"),
		onDone: useNavigation().goBack,
	});
}

export function usePasswordForm() {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: passwordChangeForm,
		defaultValues: { password: "", newPassword: "", repeat: "" },
		changes: [],
		save: changePassword,
		success: t("settings.password.changed"),
		onDone: useNavigation().goBack,
	});
}

export function useRecoveryCodeForm() {
	return useSchemaForm({
		schema: passwordProofSchema,
		defaultValues: { password: "" },
		changes: [],
		save: renewRecoveryCode,
		onDone: useNavigation().goBack,
	});
}

export function useDeletionForm() {
	const { t } = useTranslation();
	return useSchemaForm({
		schema: passwordProofSchema,
		defaultValues: { password: "" },
		save: deleteAccount,
		changes: [],
		ask: {
			title: t("settings.deletion.ask"),
			message: t("settings.deletion.final"),
			confirmLabel: t("settings.deletion.confirm"),
			destructive: true,
		},
		success: t("settings.deletion.done"),
	});
}
