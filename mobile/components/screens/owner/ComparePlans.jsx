import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useChosenShop } from "../../../hooks/hiring/useHiring";
import { useStartingPlan } from "../../../hooks/hiring/usePlan";
import { MOST_PLANS, putPlan, removePlan, usePlansStore } from "../../../src/stores/usePlansStore";
import { useTheme } from "../../../src/styles/theming";
import PlanDialog from "../../hiring/PlanDialog";
import PlanTable from "../../hiring/PlanTable";
import ShopChoice from "../../shops/ShopChoice";
import { Button, Columns, EmptyState, Panel, Screen, Text } from "../../ui";

const THRESHOLDS = [
	"under15Hours",
	"under60Hours",
	"underPay",
	"underAYear",
	"underFiveStaff",
	"noPublicHolidays",
];
const NAMES = ["A", "B", "C"];

export default function ComparePlans() {
	const { t } = useTranslation();
	const { space } = useTheme();
	const chosen = useChosenShop();
	const plans = usePlansStore((state) => state.plans);
	const startingPlan = useStartingPlan(chosen.shop);
	const [editing, edit] = useState(null);

	const thenClose = (change) => (plan) => {
		change(editing, plan);
		edit(null);
	};
	const heads = plans.map((_, index) => (
		<Button
			key={index}
			kind="quiet"
			icon="create-outline"
			label={NAMES[index]}
			aria-label={t("hiring.compare.edit", { name: NAMES[index] })}
			onPress={() => edit(index)}
		/>
	));
	const add = (
		<Button grow icon="add" label={t("hiring.compare.add")} onPress={() => edit(plans.length)} />
	);

	return (
		<Screen
			scroll
			title={t("hiring.tools.ComparePlans")}
			top={plans.length > 0 && <Columns style={{ paddingHorizontal: space.lg }}>{heads}</Columns>}
			footer={plans.length < MOST_PLANS && add}
		>
			<ShopChoice chosen={chosen} />
			{plans.length > 0 ? (
				<PlanTable shop={chosen.shop} plans={plans} names={NAMES} />
			) : (
				<EmptyState
					icon="git-compare-outline"
					title={t("hiring.compare.empty")}
					hint={t("hiring.compare.emptyHint")}
				/>
			)}
			<Panel title={t("hiring.compare.thresholds")} icon="information-circle" gap="sm">
				{THRESHOLDS.map((rule) => (
					<Text key={rule} variant="caption" tone="secondary">
						{t(`hiring.exempt.${rule}`)}
					</Text>
				))}
				<Text variant="caption">{t("hiring.compare.realHours")}</Text>
			</Panel>
			{editing !== null && (
				<PlanDialog
					title={t("hiring.compare.plan", { name: NAMES[editing] })}
					start={plans[editing] ?? startingPlan}
					onSave={thenClose(putPlan)}
					onRemove={plans[editing] && thenClose(removePlan)}
					onClose={() => edit(null)}
				/>
			)}
		</Screen>
	);
}
