import { useTranslation } from "react-i18next";
import { useChosenShop } from "../../../hooks/useHiring";
import { usePlanForm, usePostFromPlan, useStartingPlan } from "../../../hooks/usePlan";
import BudgetWarning from "../../hiring/BudgetWarning";
import CostSummary from "../../hiring/CostSummary";
import PlanFields from "../../hiring/PlanFields";
import ShopChoice from "../../hiring/ShopChoice";
import { Button, Panel, Screen, Skeleton } from "../../ui";

function Calculator({ chosen, title }) {
	const { t } = useTranslation();
	const { shop } = chosen;
	const { form, ...cost } = usePlanForm(useStartingPlan(shop));
	const post = usePostFromPlan(shop);
	return (
		<Screen
			scroll
			title={title}
			footer={
				<Button
					grow
					label={t("hiring.plan.post")}
					disabled={!cost.plan}
					onPress={() => post(cost.plan)}
				/>
			}
		>
			<ShopChoice chosen={chosen} />
			<CostSummary {...cost}>
				{shop && cost.plan && <BudgetWarning shop={shop} {...cost} />}
				<Panel title={t("hiring.plan.title")} icon="options">
					<PlanFields form={form} />
				</Panel>
			</CostSummary>
		</Screen>
	);
}

/** It needs neither a shop nor a signal, but starts from the shop's size if there is one. */
export default function CostCalculator({ route }) {
	const { t } = useTranslation();
	const chosen = useChosenShop(route.params?.shopId);
	const title = t("hiring.tools.CostCalculator");
	if (!chosen.query.isLoading)
		return <Calculator key={chosen.shop?.id} chosen={chosen} title={title} />;
	return (
		<Screen scroll title={title}>
			<Skeleton />
		</Screen>
	);
}
