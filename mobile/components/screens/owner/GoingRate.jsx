import { DEFAULT_RADIUS_KM } from "@local-part-time-job/domain";
import { useState } from "react";
import { usePlanForm, useStartingPlan } from "../../../hooks/hiring/usePlan";
import GoingRatePanel from "../../hiring/GoingRatePanel";
import { DaysFields, WageFields } from "../../hiring/PlanFields";
import PostPlanButton from "../../hiring/PostPlanButton";
import ReachPanel from "../../hiring/ReachPanel";
import ShopChoice from "../../shops/ShopChoice";
import ShopTool from "../../hiring/ShopTool";
import { RadiusPills } from "../../shared";
import { Screen } from "../../ui";

function Market({ chosen, title }) {
	const { shop } = chosen;
	const [radiusKm, setRadius] = useState(DEFAULT_RADIUS_KM);
	// The end date has no field here, so it must not be able to spoil the plan.
	const start = { ...useStartingPlan(shop), endDate: null };
	const { form, cost, lastPlan } = usePlanForm(start);
	const market = { shop, plan: lastPlan, radiusKm };
	return (
		<Screen scroll title={title} footer={<PostPlanButton shop={shop} plan={cost.plan} />}>
			<ShopChoice chosen={chosen} />
			<WageFields form={form} />
			<RadiusPills value={radiusKm} onChange={setRadius} />
			<GoingRatePanel {...market} onWiden={setRadius} />
			<DaysFields form={form} />
			<ReachPanel {...market} />
		</Screen>
	);
}

export default function GoingRate() {
	return <ShopTool body={Market} />;
}
