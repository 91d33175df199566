import { isOneDay } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDate, formatWon } from "../../utils/text/format";
import { formatPerHour, formatTotal, formatWorkHours } from "../../utils/text/hiringText";
import { optionsOf } from "../../utils/text/options";
import { HeroFigure, Pills } from "../ui";

const CELLS = {
	pay: (span) => formatWon(span.pay),
	perHour: formatPerHour,
	hours: (span) => formatWorkHours(span.work.paid),
};

/**
 * Shows a plan's total cost over the chosen span. When there is no estimate it shows dashes, so
 * that the fields beneath do not jump while the owner types.
 */
export default function CostSummary({ cost: { plan, estimate, span, spanName, spanNames, pick } }) {
	const { t } = useTranslation();
	const isOneShift = Boolean(plan) && isOneDay(plan);
	function note() {
		if (!span) return t("hiring.cost.cannot");
		if (isOneShift) return t("hiring.cost.includes");
		if (spanName === "whole") return t("hiring.cost.until", { date: formatDate(estimate.lastDay) });
		return estimate.holidayPay > 0 ? t("hiring.cost.ordinary") : t("hiring.cost.includes");
	}
	return (
		<>
			{spanNames.length > 1 && (
				<Pills
					label={t("hiring.cost.span")}
					options={optionsOf("hiring.span", spanNames)}
					value={spanName}
					onChange={pick}
				/>
			)}
			<HeroFigure
				label={
					span
						? t(`hiring.cost.of.${isOneShift ? "shift" : spanName}`, { people: plan.headcount })
						: t("hiring.cost.title")
				}
				value={span ? formatTotal(span) : "–"}
				note={note()}
				cells={Object.entries(CELLS).map(([name, format]) => ({
					label: t(`hiring.cost.${name}`),
					value: span ? format(span) : "–",
				}))}
			/>
		</>
	);
}
