import { useTranslation } from "../../src/locales/useTranslation";
import { formatDate, formatWon } from "../../utils/text/format";
import { Banner } from "../ui";

const HARMLESS = ["rider", "minimumRises", "holidayUnsettled"];

/**
 * Shows the warnings and notes about a cost estimate. `overBudget` comes from `useBudgetWarning`.
 */
export default function CostCautions({ estimate, overBudget }) {
	const { t } = useTranslation();
	const warning = { hue: "rose", icon: "warning" };
	return (
		<>
			{overBudget ? <Banner {...warning} message={overBudget} /> : null}
			{estimate?.cautions.map(({ kind, date, wage, minutes, amount }) => (
				<Banner
					key={kind}
					{...(!HARMLESS.includes(kind) && warning)}
					message={t(`hiring.caution.${kind}`, {
						date: date && formatDate(date),
						wage: wage && formatWon(wage),
						amount: amount && formatWon(amount),
						minutes,
					})}
				/>
			))}
		</>
	);
}
