import { useTranslation } from "react-i18next";
import { useBudgetForm } from "../../hooks/useHiring";
import { TextField } from "../form";
import SaveDialog from "./SaveDialog";

export default function BudgetDialog({ shopId, budget, onClose }) {
	const { t } = useTranslation();
	const form = useBudgetForm(shopId, budget, onClose);
	return (
		<SaveDialog title={t("hiring.budget.edit")} form={form} onClose={onClose}>
			{["monthlyBudget", "advertPrice"].map((name) => (
				<TextField
					key={name}
					form={form}
					name={name}
					label={t(`hiring.budget.${name}`)}
					hint={t(`hiring.budget.${name}Hint`)}
					inputMode="numeric"
					optional
				/>
			))}
		</SaveDialog>
	);
}
