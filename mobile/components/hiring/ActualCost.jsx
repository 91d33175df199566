import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon } from "../../utils/text/format";
import { formatEstimate, formatWorkHours } from "../../utils/text/hiringText";
import { HeroFigure } from "../ui";

/** Shows what the month's work has cost so far, beside the planned cost and the budget. */
export default function ActualCost({ costs }) {
	const { t } = useTranslation();
	const { actualCost, plannedCost, isEstimate, monthlyBudget, minutes, issuedCost } = costs;
	const cells = [
		{ label: t("hiring.actual.planned"), value: formatEstimate(plannedCost, isEstimate) },
		monthlyBudget && { label: t("hiring.actual.budget"), value: formatWon(monthlyBudget) },
		minutes && { label: t("papers.payslip.minutes"), value: formatWorkHours(minutes) },
	];
	return (
		<HeroFigure
			label={t("hiring.actual.title")}
			value={formatWon(actualCost)}
			note={issuedCost > 0 && t("hiring.actual.issued", { amount: formatWon(issuedCost) })}
			cells={cells.filter(Boolean)}
		/>
	);
}
