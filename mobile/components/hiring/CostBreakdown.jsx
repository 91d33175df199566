import { COST_GROUPS, HOLIDAY_ITEMS } from "@local-part-time-job/domain";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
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

/** The span on show of a `cost`, as a chart and its items. */
export default function CostBreakdown({ cost: { span, spanName, estimate } }) {
	const { t } = useTranslation();
	const { items, exempt, estimated, work } = span;
	const why = (item) =>
		exempt[item]
			? t(`hiring.exempt.${exempt[item]}`)
			: t(`hiring.why.${item}`, {
					percent: estimate.percents[item],
					hours: formatWorkHours(work.paid),
				});
	function valueOf(item) {
		const isOnlyInWhole = HOLIDAY_ITEMS.includes(item) && estimate.spans.whole.items[item] > 0;
		if (isOnlyInWhole && spanName !== "whole") return t("hiring.cost.inWhole");
		return exempt[item]
			? t("hiring.cost.notDue")
			: formatEstimate(items[item], estimated.includes(item));
	}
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
			{Object.entries(COST_GROUPS).map(([group, names]) => (
				<Fragment key={group}>
					{names.map((item) => (
						<CostLine
							key={item}
							label={t(`hiring.item.${item}`)}
							value={valueOf(item)}
							why={why(item)}
							hue={HUES[group]}
							muted={items[item] === 0}
						/>
					))}
					{group === "base" && (
						<CostLine
							label={t("hiring.item.breaks", { hours: formatWorkHours(work.unpaid) })}
							value={formatWon(0)}
							why={t("hiring.why.breaks")}
							muted
						/>
					)}
				</Fragment>
			))}
			<Text variant="caption" tone="muted">
				{notes.filter(Boolean).join(" ")}
			</Text>
		</Panel>
	);
}
