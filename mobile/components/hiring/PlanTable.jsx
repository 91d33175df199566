import { DEFAULT_RADIUS_KM, estimateCost, workingWeekdays } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useConfig } from "../../hooks/shared/useConfig";
import { useReach } from "../../hooks/hiring/useHiring";
import { formatDate, formatHours, formatWeekdays, formatWon } from "../../utils/text/format";
import {
	formatPerHour,
	formatReach,
	formatRoughly,
	formatWorkHours,
} from "../../utils/text/hiringText";
import { Panel, Stack } from "../ui";
import PlanRow from "./PlanRow";
import PostPlanButton from "./PostPlanButton";

const THRESHOLD_ITEMS = ["weeklyHoliday", "pension", "health", "employment", "severance"];

function ReachCell({ shop, plan }) {
	const { data } = useReach(shop, plan, DEFAULT_RADIUS_KM);
	return data ? formatReach(data.count) : "–";
}

export default function PlanTable({ shop, plans, names }) {
	const { t } = useTranslation();
	const { rates } = useConfig();
	const columns = plans.map((plan) => {
		const estimate = estimateCost(plan, rates);
		return { plan, estimate, ...estimate.spans };
	});
	const row = (label, cell, strong) => (
		<PlanRow key={label} {...{ label, names, strong }} cells={columns.map(cell)} />
	);

	return (
		<>
			<Panel title={t("hiring.compare.result")} icon="wallet" gap="sm">
				{columns.some(({ month }) => month) &&
					row(t("hiring.compare.month"), ({ month }) => (month ? formatRoughly(month) : "–"), true)}
				{row(t("hiring.compare.whole"), ({ whole }) => formatRoughly(whole))}
				{row(t("hiring.cost.perHour"), ({ month, whole }) => formatPerHour(month ?? whole))}
				{row(t("hiring.compare.hours"), ({ week, whole }) =>
					formatWorkHours((week ?? whole).work.paid),
				)}
				{row(t("hiring.compare.reach", { km: DEFAULT_RADIUS_KM }), ({ plan }) => (
					<ReachCell shop={shop} plan={plan} />
				))}
				<Stack row wrap gap="xs">
					{plans.map((plan, index) => (
						<PostPlanButton
							key={names[index]}
							{...{ shop, plan }}
							label={t("hiring.compare.post", { name: names[index] })}
						/>
					))}
				</Stack>
			</Panel>
			<Panel title={t("hiring.plan.title")} icon="options" gap="sm">
				{row(t("hiring.compare.wage"), ({ plan }) => formatWon(plan.hourlyWage))}
				{row(t("hiring.plan.headcount"), ({ plan }) => plan.headcount)}
				{row(t("hiring.plan.weekdays"), ({ plan }) =>
					formatWeekdays(workingWeekdays(plan)).replaceAll("·", " "),
				)}
				{row(t("hiring.compare.shift"), ({ plan }) => formatHours(plan))}
				{row(t("hiring.plan.period"), ({ plan }) => t(`trade.period.${plan.period}`))}
				{row(t("hiring.compare.until"), ({ estimate }) => formatDate(estimate.lastDay))}
			</Panel>
			<Panel title={t("hiring.compare.duties")} icon="shield-checkmark" gap="sm">
				{THRESHOLD_ITEMS.map((item) =>
					row(t(`hiring.item.${item}`), ({ whole }) =>
						whole.exempt[item] ? t("hiring.cost.notDue") : t("hiring.compare.due"),
					),
				)}
			</Panel>
		</>
	);
}
