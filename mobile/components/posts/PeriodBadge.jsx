import { useTranslation } from "../../src/locales/useTranslation";
import { PERIOD_HUES } from "../../utils/text/options";
import { Badge } from "../ui";

export default function PeriodBadge({ period }) {
	const { t } = useTranslation();
	return <Badge hue={PERIOD_HUES[period]} label={t(`trade.period.${period}`)} />;
}
