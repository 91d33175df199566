import { useReach } from "../../hooks/hiring/useHiring";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWeekday } from "../../utils/text/format";
import { formatReach } from "../../utils/text/hiringText";
import { QueryView } from "../shared";
import { LabelledValue, Panel, Text } from "../ui";

const DAYS_SHOWN = 3;

function Reach({ reach: { count, wider, withDay }, radiusKm, canAddDay }) {
	const { t } = useTranslation();
	const isMore = (other) => other?.count > (count ?? 0);
	const days = canAddDay ? withDay.filter(isMore).sort((a, b) => b.count - a.count) : [];
	const gains = [
		...(isMore(wider)
			? [{ ...wider, label: t("hiring.reach.wider", { km: wider.radiusKm }) }]
			: []),
		...days.slice(0, DAYS_SHOWN).map((gain) => ({
			...gain,
			label: t("hiring.reach.withDay", { day: formatWeekday(gain.day) }),
		})),
	];
	return (
		<>
			<LabelledValue
				strong
				label={t("hiring.reach.within", { km: radiusKm })}
				value={formatReach(count)}
				hint={t("hiring.reach.basis")}
			/>
			{gains.map((gain) => (
				<LabelledValue
					key={gain.label}
					label={gain.label}
					value={formatReach(gain.count) + (count ? ` (+${gain.count - count})` : "")}
				/>
			))}
			{gains.length === 0 && (
				<Text variant="caption" tone="secondary">
					{t("hiring.reach.noGain")}
				</Text>
			)}
		</>
	);
}

export default function ReachPanel({ shop, plan, radiusKm }) {
	const { t } = useTranslation();
	return (
		<Panel title={t("hiring.reach.title")} icon="people">
			<QueryView query={useReach(shop, plan, radiusKm)}>
				{(reach) => (
					<Reach reach={reach} radiusKm={radiusKm} canAddDay={plan.period !== "same_day"} />
				)}
			</QueryView>
		</Panel>
	);
}
