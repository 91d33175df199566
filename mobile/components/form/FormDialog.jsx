import { useFormState } from "react-hook-form";
import { confirmDiscard } from "../../hooks/shared/useLeaveGuard";
import { useTranslation } from "../../src/locales/useTranslation";
import { Button, Dialog } from "../ui";

/**
 * Shows a form in a sheet, and asks before closing with unsaved changes. If `precious` names a
 * field, it asks only when that field has changed. `secondary` is an extra button that goes beside
 * the one that submits.
 */
export default function FormDialog({
	form,
	submitLabel,
	precious,
	secondary,
	disabled,
	onClose,
	...dialog
}) {
	const { t } = useTranslation();
	const { isDirty, dirtyFields } = useFormState({ control: form.control });
	async function close() {
		const hasWork = precious ? dirtyFields[precious] : isDirty;
		if (!hasWork || (await confirmDiscard())) onClose();
	}
	const footer = (
		<>
			{secondary}
			<Button
				grow
				label={submitLabel ?? t("common.save")}
				busy={form.pending}
				disabled={disabled}
				onPress={form.submit}
			/>
		</>
	);
	return <Dialog sheet onClose={close} footer={footer} {...dialog} />;
}
