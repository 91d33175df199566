import { useTranslation } from "../../src/locales/useTranslation";
import { formatTarget } from "../../utils/text/moderationText";
import { Badge, Stack } from "../ui";

export const CASE_HUES = { report: "rose", hold: "amber", appeal: "violet", check: "sky" };

export default function CaseBadges({ record: { kind, targetType, outcome } }) {
	const { t } = useTranslation();
	return (
		<Stack row wrap gap="xs">
			<Badge
				hue={CASE_HUES[kind]}
				label={`${t(`moderation.console.kind.${kind}`)} · ${formatTarget(targetType)}`}
			/>
			{outcome && <Badge icon="checkmark" label={t(`moderation.console.outcome.${outcome}`)} />}
		</Stack>
	);
}
