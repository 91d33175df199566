import { COST_GROUPS } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { useTheme } from "../../src/styles/theming";
import { formatWon } from "../../utils/text/format";
import { formatEstimate, formatWorkHours } from "../../utils/text/hiringText";
import { Badge, Panel, Ring, Stack, Text } from "../ui";
import CostLine from "./CostLine";

const HUES = { base: "amber", allowances: "green", insurance: "sky", severance: "violet" };

function CostRing({ span: { items, total } }) {
	const { t } = useTranslation();
	const { size, space } = useTheme();
	const slices = Object.entries(COST_GROUPS)
		.map(([group, names]) => ({
			group,
			hue: HUES[group],
			share: names.reduce((sum, name) => sum + items[name], 0) / total,
		}))
		.filter(({ share }) => share > 0);
	return (
		<Stack row wrap gap="xl" justify="center" style={{ marginBottom: space.sm }}>
			<Ring slices={slices} size={size.textArea} />
			<Stack gap="sm" align="flex-start">
				{slices.map(({ group, hue, share }) => (
					<Badge
						key={group}
						hue={hue}
						label={`${t(`hiring.group.${group}`)} ${Math.round(share * 100)}%`}
					/>
				))}
			</Stack>
		</Stack>
	);
}

/**
 * Breaks down the cost over the chosen span, as a ring chart and a list of the items that are due.
 */
export default function CostBreakdown({ cost: { span, spanName, estimate } }) {
	const { t } = useTranslation();
	const { items, exempt, estimated, work } = span;
	const whyOf = (item) =>
		t(`hiring.why.${item}`, {
			percent: estimate.percents[item],
			hours: formatWorkHours(work.paid),
		});
	const due = Object.entries(COST_GROUPS)
		.flatMap(([group, names]) => names.map((item) => ({ item, hue: HUES[group] })))
		.filter(({ item }) => items[item] > 0);
	const reasons = [...new Set(Object.values(exempt).filter(Boolean))];
	const notes = [
		spanName !== "whole" &&
			estimate.holidayPay > 0 &&
			t("hiring.cost.holidays", { amount: formatWon(estimate.holidayPay) }),
		estimated.length > 0 && t("hiring.cost.estimated"),
		t("hiring.cost.leavesOut"),
	];

	return (
		<Panel
			title={t("hiring.cost.items", { span: t(`hiring.span.${spanName}`) })}
			icon="pie-chart"
			gap="xxs"
		>
			<CostRing span={span} />
			{due.map(({ item, hue }) => (
				<CostLine
					key={item}
					label={t(`hiring.item.${item}`)}
					value={formatEstimate(items[item], estimated.includes(item))}
					why={
						item === "base" && work.unpaid > 0
							? `${whyOf(item)} ${t("hiring.why.breaks")}`
							: whyOf(item)
					}
					hue={hue}
				/>
			))}
			{reasons.length > 0 && (
				<CostLine
					label={t("hiring.cost.whyNot")}
					why={reasons.map((reason) => t(`hiring.exempt.${reason}`)).join("\n\n")}
					muted
				/>
			)}
			<Text variant="caption" tone="muted">
				{notes.filter(Boolean).join(" ")}
			</Text>
		</Panel>
	);
}
