import { groupDigits } from "@local-part-time-job/domain";
import { useTranslation } from "react-i18next";
import { useSurroundings } from "../../hooks/useListings";
import { formatWon } from "../../utils/format";
import { hasData, QueryFallback } from "../shared";
import { LabelledValue, Panel, Text } from "../ui";

export default function Surroundings({ id }) {
	const { t } = useTranslation();
	const query = useSurroundings(id);
	if (!hasData(query)) return <QueryFallback query={query} />;
	const { radiusKm, comparison, wage, seekers } = query.data;
	return (
		<Panel icon="stats-chart" title={t("premises.nearby.title", { km: radiusKm })}>
			{comparison.map(({ measure, value, median, count }) => (
				<LabelledValue
					key={measure}
					label={t(`premises.sum.${measure}`)}
					value={formatWon(value)}
					hint={t("premises.nearby.median", { number: count, median: formatWon(median) })}
				/>
			))}
			{comparison.length === 0 && (
				<Text variant="caption" tone="muted">
					{t("premises.nearby.tooFew")}
				</Text>
			)}
			<LabelledValue
				label={t("premises.nearby.wage")}
				value={wage.median ? formatWon(wage.median) : t("premises.nearby.noWage")}
			/>
			<LabelledValue
				label={t("premises.nearby.seekers")}
				value={
					seekers.count
						? t("premises.nearby.people", {
								number: groupDigits(seekers.count) + (seekers.more ? "+" : ""),
							})
						: t("premises.nearby.few")
				}
			/>
		</Panel>
	);
}
