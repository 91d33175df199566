import { groupDigits } from "@local-part-time-job/domain";
import { useSurroundings } from "../../../hooks/listings/useListings";
import { useTranslation } from "../../../src/locales/useTranslation";
import { formatWon } from "../../../utils/text/format";
import { formatRoughly } from "../../../utils/text/listingText";
import { hasData, QueryFallback } from "../../shared";
import { LabelledValue, Panel } from "../../ui";

function Comparison({ measure, value, median, count }) {
	const { t } = useTranslation();
	const percent = median > 0 ? Math.round((100 * Math.abs(value - median)) / median) : 0;
	return (
		<LabelledValue
			label={t(`listings.sum.${measure}`)}
			value={formatRoughly(value)}
			hint={t("listings.nearby.median", {
				context: percent > 0 ? (value < median ? "below" : "above") : undefined,
				number: count,
				median: formatRoughly(median),
				percent,
			})}
		/>
	);
}

export default function Surroundings({ id }) {
	const { t } = useTranslation();
	const query = useSurroundings(id);
	if (!hasData(query)) return <QueryFallback query={query} />;
	const { radiusKm, comparison, wage, seekers } = query.data;
	if (comparison.length === 0 && wage.median === null && seekers.count === null) return null;
	return (
		<Panel icon="stats-chart" title={t("listings.nearby.title", { km: radiusKm })}>
			{comparison.map((line) => (
				<Comparison key={line.measure} {...line} />
			))}
			{wage.median !== null && (
				<LabelledValue label={t("listings.nearby.wage")} value={formatWon(wage.median)} />
			)}
			{seekers.count !== null && (
				<LabelledValue
					label={t("listings.nearby.seekers")}
					value={t("listings.nearby.people", {
						number: groupDigits(seekers.count) + (seekers.more ? "+" : ""),
					})}
				/>
			)}
		</Panel>
	);
}
