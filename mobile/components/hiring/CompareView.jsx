import { useTranslation } from "../../src/locales/useTranslation";
import { Banner, Fold, Panel, Text } from "../ui";
import PlanTable from "./PlanTable";

const THRESHOLDS = [
	"under15Hours",
	"under60Hours",
	"underPay",
	"underAYear",
	"underFiveStaff",
	"noPublicHolidays",
];

/** Shows the calculator's plans side by side. `onEdit(index)` loads one of them into the form. */
export default function CompareView({ shop, planner: { plans }, onEdit }) {
	const { t } = useTranslation();
	return (
		<>
			{plans.length === 1 && <Banner message={t("hiring.compare.hint")} />}
			{plans.length > 0 && <PlanTable shop={shop} plans={plans} onEdit={onEdit} />}
			<Panel gap="sm">
				<Fold label={t("hiring.compare.thresholds")} hint={t("hiring.compare.realHours")}>
					{THRESHOLDS.map((rule) => (
						<Text key={rule} variant="caption" tone="secondary">
							{t(`hiring.exempt.${rule}`)}
						</Text>
					))}
				</Fold>
			</Panel>
		</>
	);
}
