import { DEFAULT_RADIUS_KM, estimateCost, workingWeekdays } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useConfig } from "../../hooks/useConfig";
import { useReach } from "../../hooks/useHiring";
import { makeStyles } from "../../src/styles/theming";
import { formatHours, formatWeekdays, formatWon } from "../../utils/format";
import { formatReach, formatRoughly, formatWorkHours } from "../../utils/hiringText";
import { Button, Panel, Stack, Text } from "../ui";

const THRESHOLD_ITEMS = ["weeklyHoliday", "pension", "health", "severance"];

function ReachCell({ shop, plan }) {
	const { data } = useReach(shop, plan, DEFAULT_RADIUS_KM);
	return data ? formatReach(data.count) : "–";
}

/** A row's label sits above its cells, so that three plans fit across a phone. */
function TableRow({ label, columns, cell, tone }) {
	const styles = useStyles();
	return (
		<Stack gap="xxs" style={styles.row}>
			<Text variant="tiny" tone="secondary" center>
				{label}
			</Text>
			<Stack row gap="xs" align="flex-start">
				{columns.map((column, index) => (
					<Text
						key={index}
						variant={columns.length > 2 ? "caption" : "label"}
						tone={tone}
						center
						grow
						style={styles.cell}
					>
						{cell(column)}
					</Text>
				))}
			</Stack>
		</Stack>
	);
}

export default function PlanTable({ shop, plans, nameOf, onEdit, onPost }) {
	const { t } = useTranslation();
	const { rates } = useConfig();
	const columns = plans.map((plan) => ({ plan, ...estimateCost(plan, rates).spans }));
	const row = (label, cell, tone) => <TableRow key={label} {...{ label, columns, cell, tone }} />;
	const costOf = (span) => (span ? formatRoughly(span.total) : "–");
	const buttons = (button) => (
		<Stack row gap="xs" align="stretch">
			{plans.map((plan, index) => (
				<Button key={index} grow {...button(plan, index)} />
			))}
		</Stack>
	);

	return (
		<>
			<Panel>
				{buttons((_, index) => ({
					kind: "quiet",
					label: t("hiring.compare.edit", { name: nameOf(index) }),
					onPress: () => onEdit(index),
				}))}
				{row(t("hiring.plan.hourlyWage"), ({ plan }) => formatWon(plan.hourlyWage))}
				{row(t("hiring.plan.weekdays"), ({ plan }) => formatWeekdays(workingWeekdays(plan)))}
				{row(t("hiring.compare.shift"), ({ plan }) => formatHours(plan))}
				{row(
					t("hiring.compare.who"),
					({ plan }) => `${t(`trade.period.${plan.period}`)} × ${plan.headcount}`,
				)}
			</Panel>
			<Panel>
				{row(t("hiring.compare.month"), ({ month }) => costOf(month), "accent")}
				{row(t("hiring.compare.whole"), ({ whole }) => costOf(whole))}
				{row(t("hiring.cost.perHour"), ({ month, whole }) => formatWon((month ?? whole).perHour))}
				{row(t("hiring.compare.hours"), ({ week, whole }) =>
					formatWorkHours((week ?? whole).work.paid),
				)}
				{row(t("hiring.compare.reach", { km: DEFAULT_RADIUS_KM }), ({ plan }) => (
					<ReachCell shop={shop} plan={plan} />
				))}
				{THRESHOLD_ITEMS.map((item) =>
					row(t(`hiring.item.${item}`), ({ whole }) =>
						whole.exempt[item] ? t("hiring.cost.notDue") : t("hiring.compare.due"),
					),
				)}
				{buttons((plan, index) => ({
					label: t("hiring.compare.post", { name: nameOf(index) }),
					onPress: () => onPost(plan),
				}))}
			</Panel>
		</>
	);
}

const useStyles = makeStyles(({ colors, size, space }) => ({
	row: {
		paddingBottom: space.sm,
		borderBottomWidth: size.hairline,
		borderBottomColor: colors.border,
	},
	cell: { minWidth: 0 },
}));
