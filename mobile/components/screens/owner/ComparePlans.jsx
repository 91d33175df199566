import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useChosenShop } from "../../../hooks/useHiring";
import { usePostFromPlan, useStartingPlan } from "../../../hooks/usePlan";
import { MOST_PLANS, putPlan, removePlan, usePlansStore } from "../../../src/stores/usePlansStore";
import PlanDialog from "../../hiring/PlanDialog";
import PlanTable from "../../hiring/PlanTable";
import ShopChoice from "../../hiring/ShopChoice";
import { Button, EmptyState, Panel, Screen, Text } from "../../ui";

const nameOf = (index) => "ABC"[index];

export default function ComparePlans({ route }) {
	const { t } = useTranslation();
	const chosen = useChosenShop(route.params?.shopId);
	const plans = usePlansStore((state) => state.plans);
	const startingPlan = useStartingPlan(chosen.shop);
	const post = usePostFromPlan(chosen.shop);
	const [editing, edit] = useState(null);

	const thenClose = (change) => (plan) => {
		change(editing, plan);
		edit(null);
	};
	const add = (
		<Button grow icon="add" label={t("hiring.compare.add")} onPress={() => edit(plans.length)} />
	);

	return (
		<Screen scroll title={t("hiring.tools.ComparePlans")} footer={plans.length < MOST_PLANS && add}>
			<ShopChoice chosen={chosen} />
			{plans.length > 0 ? (
				<PlanTable shop={chosen.shop} plans={plans} nameOf={nameOf} onEdit={edit} onPost={post} />
			) : (
				<EmptyState
					icon="git-compare-outline"
					title={t("hiring.compare.empty")}
					hint={t("hiring.compare.emptyHint")}
				/>
			)}
			<Panel title={t("hiring.compare.thresholds")} icon="information-circle" gap="sm">
				{["under15Hours", "under60Hours", "underAYear", "underFiveStaff"].map((rule) => (
					<Text key={rule} variant="caption" tone="secondary">
						{t(`hiring.exempt.${rule}`)}
					</Text>
				))}
				<Text variant="caption">{t("hiring.compare.realHours")}</Text>
			</Panel>
			{editing !== null && (
				<PlanDialog
					title={t("hiring.compare.plan", { name: nameOf(editing) })}
					start={plans[editing] ?? startingPlan}
					onSave={thenClose(putPlan)}
					onRemove={plans[editing] && thenClose(removePlan)}
					onClose={() => edit(null)}
				/>
			)}
		</Screen>
	);
}
