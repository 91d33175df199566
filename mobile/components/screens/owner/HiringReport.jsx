import { monthOf } from "@local-part-time-job/domain";
import { useState } from "react";
import { useCostReport, useReport } from "../../../hooks/hiring/useHiring";
import { useTranslation } from "../../../src/locales/useTranslation";
import { today } from "../../../utils/text/format";
import { formatShopName } from "../../../utils/text/hiringText";
import { Select } from "../../form";
import ActualCost from "../../hiring/ActualCost";
import BudgetDialog from "../../hiring/BudgetDialog";
import CostNotes from "../../hiring/CostNotes";
import Ledgers from "../../hiring/Ledgers";
import ReportPanels from "../../hiring/ReportPanels";
import ShopCosts from "../../hiring/ShopCosts";
import { QueryView } from "../../shared";
import MonthStepper from "../../shared/MonthStepper";
import NoShop from "../../shops/NoShop";
import { Screen } from "../../ui";

const ALL = "all";

function OneShop({ costs, near, month, ...screen }) {
	const where = { month, shopId: costs.id };
	const [budget, editBudget] = useState(null);
	const query = useReport(costs.id, month);
	const isSettled = costs.deleted || month < monthOf(today());
	return (
		<Screen scroll {...screen}>
			<QueryView query={query}>
				{(report) => (
					<ReportPanels
						report={report}
						figure={costs.actualCost > 0 && <ActualCost costs={costs} />}
						files={<Ledgers costs={costs} where={where} byPost />}
						onEditBudget={isSettled ? undefined : () => editBudget(report)}
					>
						<CostNotes costs={costs} near={near} where={where} />
					</ReportPanels>
				)}
			</QueryView>
			{budget && (
				<BudgetDialog shopId={costs.id} budget={budget} onClose={() => editBudget(null)} />
			)}
		</Screen>
	);
}

function AllShops({ costs, onChoose }) {
	const { t } = useTranslation();
	const where = { month: costs.month };
	if (costs.shops.length === 0) return <NoShop hint={t("hiring.noShopHint")} />;
	return (
		<>
			<ActualCost costs={costs} />
			<CostNotes costs={costs} near={costs.nearThresholds} where={where} />
			<ShopCosts shops={costs.shops} onChoose={onChoose} />
			<Ledgers costs={costs} where={where} />
		</>
	);
}

/**
 * Reports one month's hiring at one shop, or at all shops together. A deleted shop is still listed
 * for the months in which it had staff.
 */
export default function HiringReport({ route }) {
	const { t } = useTranslation();
	const [month, setMonth] = useState(monthOf(today()));
	const [chosenId, choose] = useState(route.params?.shopId ?? ALL);
	const query = useCostReport(month);
	const shops = query.data?.shops ?? [];
	const shop = shops.length === 1 ? shops[0] : shops.find(({ id }) => id === chosenId);
	const options = [
		{ value: ALL, label: t("hiring.actual.allShops") },
		...shops.map((each) => ({ value: each.id, label: formatShopName(each) })),
	];
	const screen = {
		title: t("hiring.tools.HiringReport"),
		top: (
			<>
				{shops.length > 1 && (
					<Select
						label={t("hiring.shop")}
						options={options}
						value={shop?.id ?? ALL}
						onChange={choose}
					/>
				)}
				<MonthStepper month={month} onChange={setMonth} />
			</>
		),
	};
	if (shop) {
		const near = query.data.nearThresholds.filter(({ shopId }) => shopId === shop.id);
		return <OneShop costs={shop} near={near} month={month} {...screen} />;
	}
	return (
		<Screen scroll {...screen}>
			<QueryView query={query}>{(costs) => <AllShops costs={costs} onChoose={choose} />}</QueryView>
		</Screen>
	);
}
