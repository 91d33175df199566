import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWon } from "../../utils/text/format";
import { formatWorkHours } from "../../utils/text/hiringText";
import { nameOf } from "../../utils/text/paperText";
import { Banner, Button, Panel, Row, Text } from "../ui";

const FORMATS = {
	weeklyHours: formatWorkHours,
	monthlyHours: formatWorkHours,
	monthlyPay: formatWon,
	firstYear: String,
};

/**
 * Adds notes to a month's actual cost: the unsettled shifts that it leaves out, any Durunuri
 * subsidy, and the workers who are close to a legal threshold.
 */
export default function CostNotes({ costs, near, where }) {
	const { t } = useTranslation();
	const { navigate } = useNavigation();
	const explain = ({ kind, value, limit }) =>
		t(`hiring.actual.near.${kind}`, { value: FORMATS[kind](value), limit: FORMATS[kind](limit) });
	return (
		<>
			{costs.unsettled > 0 && (
				<Banner message={t("papers.unsettled", { total: costs.unsettled })}>
					<Button
						kind="link"
						label={t("hiring.actual.settle")}
						onPress={() => navigate("Payroll", where)}
					/>
				</Banner>
			)}
			{costs.durunuri > 0 && (
				<Banner
					hue="green"
					icon="shield-checkmark"
					message={t("hiring.actual.durunuri", { amount: formatWon(costs.durunuri) })}
				/>
			)}
			{near.length > 0 && (
				<Panel title={t("hiring.actual.near.title")} icon="alert-circle">
					{near.map(({ hireId, workerName, thresholds }) => (
						<Row
							key={hireId}
							label={nameOf(workerName)}
							hint={thresholds.map(explain).join("\n")}
							onPress={() => navigate("Hire", { id: hireId })}
						/>
					))}
					<Text variant="caption" tone="muted">
						{t("hiring.actual.near.basis")}
					</Text>
				</Panel>
			)}
		</>
	);
}
