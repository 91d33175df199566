import { useChosenShop } from "../../../hooks/hiring/useHiring";
import { usePlans } from "../../../hooks/hiring/usePlan";
import { useTranslation } from "../../../src/locales/useTranslation";
import { PLAN_NAMES } from "../../../src/stores/usePlansStore";
import { optionsOf } from "../../../utils/text/options";
import CompareView from "../../hiring/CompareView";
import CostFooter from "../../hiring/CostFooter";
import CostView from "../../hiring/CostView";
import GoingRateView from "../../hiring/GoingRateView";
import PlanChoice from "../../hiring/PlanChoice";
import PostPlanButton from "../../hiring/PostPlanButton";
import ShopChoice from "../../shops/ShopChoice";
import { Button, Pills, Screen, Skeleton } from "../../ui";

const VIEWS = { cost: CostView, "going-rate": GoingRateView, compare: CompareView };

function Calculator({ chosen, title, view, show }) {
	const { t } = useTranslation();
	const { shop } = chosen;
	const planner = usePlans(shop);
	const { cost, plans } = planner;
	const Body = VIEWS[view];
	const isComparing = view === "compare";
	const thenEdit = (change) => (index) => {
		change(index);
		show("cost");
	};

	const postFooter = (
		<CostFooter cost={cost}>
			<PostPlanButton shop={shop} plan={cost.plan} />
		</CostFooter>
	);
	const addFooter = plans.length < PLAN_NAMES.length && (
		<Button grow icon="add" label={t("hiring.compare.add")} onPress={thenEdit(planner.add)} />
	);
	const views = (
		<Pills
			label={title}
			options={optionsOf("hiring.view", Object.keys(VIEWS))}
			value={view}
			onChange={show}
		/>
	);
	return (
		<Screen
			scroll
			scrollKey={view}
			title={title}
			top={views}
			footer={isComparing ? addFooter : postFooter}
		>
			<ShopChoice chosen={chosen} />
			{!isComparing && <PlanChoice planner={planner} />}
			<Body shop={shop} planner={planner} onEdit={thenEdit(planner.select)} />
		</Screen>
	);
}

/**
 * Lets the owner try out a plan, in three views: its cost, the going rate, and a comparison with
 * other plans. The cost view works without a shop and without a network.
 */
export default function CostCalculator({ navigation, route }) {
	const { t } = useTranslation();
	const chosen = useChosenShop();
	const title = t("hiring.tools.CostCalculator");
	if (chosen.query.isLoading) {
		return (
			<Screen scroll title={title}>
				<Skeleton />
			</Screen>
		);
	}
	const show = (view) => navigation.setParams({ view });
	return <Calculator {...{ chosen, title, show }} view={route.params?.view ?? "cost"} />;
}
