import { parseWon } from "@local-part-time-job/domain";
import { useWatch } from "react-hook-form";
import { useBudgetForm } from "../../hooks/hiring/useHiring";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon } from "../../utils/text/format";
import { FormDialog, TextField } from "../form";

export default function BudgetDialog({ shopId, budget, onClose }) {
	const { t } = useTranslation();
	const form = useBudgetForm(shopId, budget, onClose);
	const typed = useWatch({ control: form.control });
	// The hint repeats the amount in won, because an owner who types 400 may have meant 400만.
	function hintOf(name) {
		const amount = parseWon(typed[name] ?? "");
		return amount ? `= ${formatWon(amount)}` : t(`hiring.budget.${name}Hint`);
	}
	return (
		<FormDialog title={t("hiring.budget.edit")} form={form} onClose={onClose}>
			{["monthlyBudget", "advertPrice"].map((name) => (
				<TextField
					key={name}
					form={form}
					name={name}
					label={t(`hiring.budget.${name}`)}
					hint={hintOf(name)}
					inputMode="numeric"
					optional
				/>
			))}
		</FormDialog>
	);
}
