import { memo } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWhen } from "../../utils/text/format";
import { formatGrounds, formatTarget } from "../../utils/text/moderationText";
import { Stack, Text } from "../ui";

/**
 * Shows one thing that an operator viewed or did. The entries in an account's own history come
 * without names.
 */
export default memo(function LogEntry({ item: entry }) {
	const { t } = useTranslation();
	const { action, targetType, operatorId, operatorName, authorName } = entry;
	const what = [
		t(`moderation.console.action.${action}`),
		targetType && formatTarget(targetType),
		authorName,
	];
	const who = operatorId === null ? t("moderation.console.command") : operatorName;
	const grounds = formatGrounds(entry);
	return (
		<Stack gap="xxs">
			<Text variant="label">{what.filter(Boolean).join(" · ")}</Text>
			{grounds ? (
				<Text variant="caption" tone="secondary">
					{grounds}
				</Text>
			) : null}
			<Text variant="tiny" tone="muted">
				{[who, formatWhen(entry.createdAt)].filter(Boolean).join(" · ")}
			</Text>
		</Stack>
	);
});
