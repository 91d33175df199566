import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { confirmDiscard } from "../../hooks/useLeaveGuard";
import { Button, Dialog } from "../ui";

/** A sheet that is one form. It asks before losing changes. */
export default function SaveDialog({ form, onClose, ...dialog }) {
	const { t } = useTranslation();
	const { isDirty } = useFormState({ control: form.control });
	async function close() {
		if (!isDirty || (await confirmDiscard())) onClose();
	}
	const save = <Button grow label={t("common.save")} busy={form.pending} onPress={form.submit} />;
	return <Dialog sheet onClose={close} footer={save} {...dialog} />;
}
