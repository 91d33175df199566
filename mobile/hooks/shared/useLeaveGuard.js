import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useFormState } from "react-hook-form";
import { t } from "../../src/locales/i18n";
import { confirm } from "../../src/stores/useConfirmStore";

/** Asks whether to throw away what was typed, and resolves to the answer. */
export const confirmDiscard = () =>
	confirm({
		title: t("common.discard.title"),
		message: t("common.discard.message"),
		confirmLabel: t("common.discard.confirm"),
		cancelLabel: t("common.discard.cancel"),
		destructive: true,
	});

/** Asks before the screen is left with changes in `form` that were not saved. */
export function useLeaveGuard(form) {
	const navigation = useNavigation();
	const { isDirty } = useFormState({ control: form.control });

	usePreventRemove(isDirty, async ({ data }) => {
		if (form.wasSaved() || (await confirmDiscard())) navigation.dispatch(data.action);
	});
}
