import { useTranslation } from "react-i18next";
import { useBudgetWarning } from "../../../hooks/hiring/useCost";
import { useChosenShop } from "../../../hooks/hiring/useHiring";
import { usePlanForm, useStartingPlan } from "../../../hooks/hiring/usePlan";
import CostBreakdown from "../../hiring/CostBreakdown";
import CostCautions from "../../hiring/CostCautions";
import CostFooter from "../../hiring/CostFooter";
import CostSummary from "../../hiring/CostSummary";
import { DetailFields, MainFields } from "../../hiring/PlanFields";
import PostPlanButton from "../../hiring/PostPlanButton";
import ShopChoice from "../../shops/ShopChoice";
import { Panel, Screen, Skeleton } from "../../ui";

function Calculator({ chosen, title }) {
	const { t } = useTranslation();
	const { shop } = chosen;
	const { form, cost } = usePlanForm(useStartingPlan(shop));
	const overBudget = useBudgetWarning(shop, cost);
	return (
		<Screen
			scroll
			title={title}
			footer={
				<CostFooter cost={cost}>
					<PostPlanButton shop={shop} plan={cost.plan} />
				</CostFooter>
			}
		>
			<ShopChoice chosen={chosen} />
			<CostSummary cost={cost} />
			<Panel title={t("hiring.plan.title")} icon="options" gap="lg">
				<MainFields form={form} />
			</Panel>
			<CostCautions estimate={cost.estimate} overBudget={overBudget} />
			<Panel title={t("hiring.plan.details")} icon="calendar" gap="lg">
				<DetailFields form={form} />
			</Panel>
			{cost.plan && <CostBreakdown cost={cost} />}
		</Screen>
	);
}

/** It needs neither a shop nor a signal, but starts from the shop's size if there is one. */
export default function CostCalculator() {
	const { t } = useTranslation();
	const chosen = useChosenShop();
	const title = t("hiring.tools.CostCalculator");
	if (!chosen.query.isLoading)
		return <Calculator key={chosen.shop?.id} chosen={chosen} title={title} />;
	return (
		<Screen scroll title={title}>
			<Skeleton />
		</Screen>
	);
}
