import { useTranslation } from "react-i18next";
import { usePlanForm } from "../../hooks/usePlan";
import { Button, Dialog } from "../ui";
import PlanFields from "./PlanFields";

/** Edits a plan. Closing keeps the changes too, as long as they make a plan. */
export default function PlanDialog({ title, start, onSave, onRemove, onClose }) {
	const { t } = useTranslation();
	const { form, plan } = usePlanForm(start);
	const { isDirty } = form.formState;
	return (
		<Dialog
			sheet
			title={title}
			onClose={() => (plan && isDirty ? onSave(plan) : onClose())}
			footer={
				<>
					{onRemove && <Button kind="quiet" label={t("common.delete")} onPress={onRemove} />}
					<Button grow label={t("common.save")} disabled={!plan} onPress={() => onSave(plan)} />
				</>
			}
		>
			<PlanFields form={form} />
		</Dialog>
	);
}
