import { DEFAULT_RADIUS_KM } from "@local-part-time-job/domain";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useChosenShop } from "../../../hooks/useHiring";
import { usePlanForm, usePostFromPlan, useStartingPlan } from "../../../hooks/usePlan";
import { radiusOptions } from "../../../utils/options";
import GoingRatePanel from "../../hiring/GoingRatePanel";
import NeedsShop from "../../hiring/NeedsShop";
import PlanFields from "../../hiring/PlanFields";
import ReachPanel from "../../hiring/ReachPanel";
import ShopChoice from "../../hiring/ShopChoice";
import { Banner, Button, Panel, Pills, Screen } from "../../ui";

function Market({ chosen, shop, title }) {
	const { t } = useTranslation();
	const [radiusKm, setRadius] = useState(DEFAULT_RADIUS_KM);
	// These two have no field here, so they must not be able to spoil the plan.
	const { form, plan, problems } = usePlanForm({
		...useStartingPlan(shop),
		endDate: null,
		holidayShifts: null,
	});
	const post = usePostFromPlan(shop);
	return (
		<Screen
			scroll
			title={title}
			footer={
				<Button grow label={t("hiring.plan.post")} disabled={!plan} onPress={() => post(plan)} />
			}
		>
			<ShopChoice chosen={chosen} />
			<Pills
				label={t("common.radius")}
				options={radiusOptions()}
				value={radiusKm}
				onChange={setRadius}
			/>
			{plan ? (
				<>
					<GoingRatePanel shop={shop} plan={plan} radiusKm={radiusKm} onWiden={setRadius} />
					<ReachPanel shop={shop} plan={plan} radiusKm={radiusKm} />
				</>
			) : (
				<Banner message={t("hiring.cost.cannot", { problem: problems[0] })} />
			)}
			<Panel title={t("hiring.plan.title")} icon="options">
				<PlanFields form={form} brief />
			</Panel>
		</Screen>
	);
}

export default function GoingRate({ route }) {
	const { t } = useTranslation();
	const chosen = useChosenShop(route.params?.shopId);
	const title = t("hiring.tools.GoingRate");
	return (
		<NeedsShop chosen={chosen} title={title}>
			{(shop) => <Market chosen={chosen} shop={shop} title={title} />}
		</NeedsShop>
	);
}
