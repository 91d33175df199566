import { useBudgetWarning } from "../../hooks/hiring/useCost";
import CostBreakdown from "./CostBreakdown";
import CostCautions from "./CostCautions";
import CostSummary from "./CostSummary";
import { DetailFields, MainFields } from "./PlanFields";

/** The calculator's cost view, with the plan's fields. `planner` comes from `usePlans`. */
export default function CostView({ shop, planner: { form, cost } }) {
	const overBudget = useBudgetWarning(shop, cost);
	return (
		<>
			<CostSummary cost={cost} />
			<MainFields form={form} />
			<CostCautions estimate={cost.estimate} overBudget={overBudget} />
			<DetailFields form={form} shop={shop} />
			{cost.plan && <CostBreakdown cost={cost} />}
		</>
	);
}
