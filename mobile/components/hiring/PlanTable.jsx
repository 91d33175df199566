import {
	DEFAULT_RADIUS_KM,
	estimateCost,
	splitShift,
	workingWeekdays,
} from "@local-part-time-job/domain";
import { useReach } from "../../hooks/hiring/useHiring";
import { useConfig } from "../../hooks/shared/useConfig";
import { useTranslation } from "../../src/locales/useTranslation";
import { PLAN_NAMES } from "../../src/stores/usePlansStore";
import { formatDate, formatHours, formatWeekdays, formatWon } from "../../utils/text/format";
import {
	formatPerHour,
	formatReach,
	formatRoughly,
	formatShopSize,
	formatWorkHours,
} from "../../utils/text/hiringText";
import CompareRow from "../shared/CompareRow";
import { Button, Columns, Panel, Stack, Text } from "../ui";
import PostPlanButton from "./PostPlanButton";

const THRESHOLD_ITEMS = ["weeklyHoliday", "pension", "health", "employment", "severance"];

function ReachCell({ shop, plan }) {
	const { data } = useReach(shop, plan, DEFAULT_RADIUS_KM);
	return data ? formatReach(data.count) : "–";
}

export default function PlanTable({ shop, plans, onEdit }) {
	const { t } = useTranslation();
	const { rates } = useConfig();
	const names = PLAN_NAMES.slice(0, plans.length);
	const columns = plans.map((plan) => {
		const estimate = estimateCost(plan, rates);
		return { plan, estimate, ...estimate.spans };
	});
	const row = (label, cell, strong) => (
		<CompareRow key={label} {...{ label, names, strong }} cells={columns.map(cell)} />
	);
	const heads = (
		<Columns>
			{names.map((name) => (
				<Text key={name} variant="heading">
					{name}
				</Text>
			))}
		</Columns>
	);
	const hasMonths = columns.some(({ month }) => month);
	// A legal duty gets a row only if the plans differ in it.
	const duties = THRESHOLD_ITEMS.filter(
		(item) => new Set(columns.map(({ whole }) => !whole.exempt[item])).size > 1,
	);

	return (
		<>
			<Panel title={t("hiring.compare.result")} icon="wallet" gap="sm">
				{heads}
				{hasMonths &&
					row(t("hiring.compare.month"), ({ month }) => (month ? formatRoughly(month) : "–"), true)}
				{row(t("hiring.compare.whole"), ({ whole }) => formatRoughly(whole), !hasMonths)}
				{row(t("hiring.cost.perHour"), ({ month, whole }) => formatPerHour(month ?? whole))}
				{row(t("hiring.compare.hours"), ({ week, whole }) =>
					formatWorkHours((week ?? whole).work.paid),
				)}
				{shop &&
					row(t("hiring.compare.reach", { km: DEFAULT_RADIUS_KM }), ({ plan }) => (
						<ReachCell shop={shop} plan={plan} />
					))}
				{duties.map((item) =>
					row(t(`hiring.item.${item}`), ({ whole }) =>
						whole.exempt[item] ? "–" : t("hiring.compare.due"),
					),
				)}
				<Stack row wrap gap="sm">
					{names.map((name, index) => (
						<PostPlanButton
							key={name}
							kind="quiet"
							shop={shop}
							plan={plans[index]}
							label={t("hiring.compare.post", { name })}
						/>
					))}
				</Stack>
			</Panel>
			<Panel title={t("hiring.plan.title")} icon="options" gap="sm">
				{heads}
				{row(t("hiring.compare.wage"), ({ plan }) => formatWon(plan.hourlyWage))}
				{row(t("hiring.plan.headcount"), ({ plan }) => plan.headcount)}
				{row(t("hiring.plan.period"), ({ plan }) => t(`trade.period.${plan.period}`))}
				{row(t("hiring.plan.startDate"), ({ plan }) => formatDate(plan.startDate))}
				{row(t("hiring.compare.until"), ({ estimate }) => formatDate(estimate.lastDay))}
				{row(t("hiring.plan.weekdays"), ({ plan }) =>
					formatWeekdays(workingWeekdays(plan)).replaceAll("·", " "),
				)}
				{row(t("hiring.compare.shift"), ({ plan }) => formatHours(plan))}
				{row(t("hiring.compare.break"), ({ plan }) =>
					t("hiring.minutes", { minutes: splitShift(plan).unpaid }),
				)}
				{row(t("hiring.size.title"), ({ plan }) => formatShopSize(plan))}
				<Stack row wrap gap="sm">
					{names.map((name, index) => (
						<Button
							key={name}
							grow
							kind="quiet"
							label={t("hiring.compare.edit", { name })}
							onPress={() => onEdit(index)}
						/>
					))}
				</Stack>
			</Panel>
		</>
	);
}
