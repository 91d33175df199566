import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { confirm } from "../src/stores/useConfirmStore";

/** Asks before the screen is left with changes in `form` that were not saved. */
export function useLeaveGuard(form) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { isDirty } = useFormState({ control: form.control });

	usePreventRemove(isDirty, async ({ data }) => {
		const question = {
			title: t("common.discard.title"),
			message: t("common.discard.message"),
			confirmLabel: t("common.discard.confirm"),
			cancelLabel: t("common.discard.cancel"),
			destructive: true,
		};
		if (form.wasSaved() || (await confirm(question))) navigation.dispatch(data.action);
	});
}
