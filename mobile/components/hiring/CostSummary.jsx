import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDate, formatWon } from "../../utils/format";
import { formatEstimate, formatWorkHours } from "../../utils/hiringText";
import { optionsOf } from "../../utils/options";
import { Banner, HeroFigure, Pills } from "../ui";
import CostBreakdown from "./CostBreakdown";

const CAUTION_HUES = { belowMinimum: "rose", breakTooShort: "rose", over52Hours: "rose" };

/** A plan's cost over the span that the owner picks. `children` sit between it and its items. */
export default function CostSummary({ plan, estimate, problems, children }) {
	const { t } = useTranslation();
	const [picked, pick] = useState();
	const name = estimate?.spans[picked] ? picked : estimate?.usualSpan;
	const span = estimate?.spans[name];

	// The children hold the fields being typed in, so they stay mounted while there is no estimate.
	return (
		<>
			{span ? (
				<>
					{estimate.spans.shift && (
						<Pills
							label={t("hiring.cost.span")}
							options={optionsOf("hiring.span", Object.keys(estimate.spans))}
							value={name}
							onChange={pick}
						/>
					)}
					<HeroFigure
						label={t(`hiring.cost.of.${name}`, { people: plan.headcount })}
						value={formatEstimate(span.total, span.estimated.length > 0)}
						note={
							name === "whole" && t("hiring.cost.until", { date: formatDate(estimate.lastDay) })
						}
						cells={[
							{ label: t("hiring.cost.pay"), value: formatWon(span.pay) },
							{ label: t("hiring.cost.perHour"), value: formatWon(span.perHour) },
							{ label: t("hiring.cost.hours"), value: formatWorkHours(span.work.paid) },
						]}
					/>
					{estimate.cautions.map(({ kind, date, wage, minutes }) => (
						<Banner
							key={kind}
							hue={CAUTION_HUES[kind]}
							message={t(`hiring.caution.${kind}`, {
								date: date && formatDate(date),
								wage: wage && formatWon(wage),
								minutes,
							})}
						/>
					))}
				</>
			) : (
				<HeroFigure
					label={t("hiring.cost.title")}
					value="–"
					note={t("hiring.cost.cannot", { problem: problems[0] })}
				/>
			)}
			{children}
			{span && <CostBreakdown span={span} percents={estimate.percents} />}
		</>
	);
}
