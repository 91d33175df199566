import { firstMonthOverBudget } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useBudget } from "../../hooks/useHiring";
import { formatWon, today } from "../../utils/format";
import { formatMonth } from "../../utils/hiringText";
import { Banner } from "../ui";

/** Shown if filling a plan would pass the shop's budget. `postId` is the post being edited, if any. */
export default function BudgetWarning({ shop, plan, estimate, postId }) {
	const { t } = useTranslation();
	const { data: budget } = useBudget(
		shop,
		plan.startDate > today() ? plan.startDate : today(),
		postId,
	);
	const over = budget && firstMonthOverBudget(estimate.byMonth, budget);
	if (!over) return null;
	const message = t("hiring.budget.warning", {
		month: formatMonth(over.month),
		total: formatWon(over.total),
		excess: formatWon(over.excess),
	});
	return <Banner hue="rose" icon="warning" message={message} />;
}
