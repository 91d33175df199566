import { useTranslation } from "react-i18next";
import { confirmDiscard } from "../../hooks/shared/useLeaveGuard";
import { usePlanForm } from "../../hooks/hiring/usePlan";
import { Button, Dialog } from "../ui";
import CostCautions from "./CostCautions";
import CostFooter from "./CostFooter";
import { DetailFields, MainFields } from "./PlanFields";

/** Edits a plan. Closing keeps the changes too, and asks first if they do not make a plan. */
export default function PlanDialog({ title, start, onSave, onRemove, onClose }) {
	const { t } = useTranslation();
	const { form, cost } = usePlanForm(start);
	const { isDirty } = form.formState;
	const save = () => onSave(cost.plan);
	async function close() {
		if (isDirty && cost.plan) save();
		else if (!isDirty || (await confirmDiscard())) onClose();
	}
	return (
		<Dialog
			sheet
			title={title}
			onClose={close}
			footer={
				<CostFooter cost={cost}>
					{onRemove && <Button kind="quiet" label={t("common.delete")} onPress={onRemove} />}
					<Button grow label={t("common.save")} disabled={!cost.plan} onPress={save} />
				</CostFooter>
			}
		>
			<MainFields form={form} />
			<CostCautions estimate={cost.estimate} />
			<DetailFields form={form} />
		</Dialog>
	);
}
