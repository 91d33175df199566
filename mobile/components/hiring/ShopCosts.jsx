import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon } from "../../utils/text/format";
import { formatEstimate, formatShopName } from "../../utils/text/hiringText";
import { Panel, Row } from "../ui";

/** Lists each shop's costs for the month. Tapping a row opens that shop's own report. */
export default function ShopCosts({ shops, onChoose }) {
	const { t } = useTranslation();
	const hintOf = ({ actualCost, plannedCost, isEstimate, monthlyBudget }) =>
		[
			`${t("hiring.actual.actual")} ${formatWon(actualCost)}`,
			`${t("hiring.actual.planned")} ${formatEstimate(plannedCost, isEstimate)}`,
			monthlyBudget && `${t("hiring.actual.budget")} ${formatWon(monthlyBudget)}`,
		]
			.filter(Boolean)
			.join("\n");
	return (
		<Panel title={t("hiring.actual.byShop")} icon="storefront">
			{shops.map((shop) => (
				<Row
					key={shop.id}
					label={formatShopName(shop)}
					hint={hintOf(shop)}
					onPress={() => onChoose(shop.id)}
				/>
			))}
		</Panel>
	);
}
