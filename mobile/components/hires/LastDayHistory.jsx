import { koreanDate, lastDayChangesOf } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDate, formatDay } from "../../utils/text/format";
import { Badge, Panel, Stack, Text } from "../ui";

/**
 * Lists who changed the hire's last day, and when. Both sides see this, because such a change can
 * alter the pay for a month that is already over.
 */
export default function LastDayHistory({ hire }) {
	const { t } = useTranslation();
	const changes = lastDayChangesOf(hire);
	if (changes.length === 0) return null;
	const dayOf = (date) => (date ? formatDay(date) : t("hires.end.open"));
	return (
		<Panel icon="flag" title={t("hires.end.history")}>
			{changes.map(({ at, by, from, to, isCorrection }) => (
				<Stack key={`${at} ${to}`} gap="xxs">
					<Text variant="label">
						{dayOf(from)} → {dayOf(to)}
					</Text>
					<Stack row wrap gap="xs">
						<Text variant="caption" tone="secondary">
							{t(`hires.end.by.${by}`, { date: formatDate(koreanDate(at)) })}
						</Text>
						{isCorrection && <Badge hue="amber" label={t("hires.end.correction")} />}
					</Stack>
				</Stack>
			))}
		</Panel>
	);
}
