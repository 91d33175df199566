import { memo } from "react";
import { useOpenTarget } from "../../hooks/notices/useNotices";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWhen } from "../../utils/text/format";
import { describeNotice } from "../../utils/notices/looks";
import { InboxRow } from "../shared";
import { Avatar, Badge, Stack, Text } from "../ui";

function NoticeRow({ item: notice }) {
	const { t } = useTranslation();
	const open = useOpenTarget();
	const { title, body, icon, hue, target, isGone } = describeNotice(notice);
	return (
		<InboxRow
			avatar={<Avatar icon={icon} hue={hue} />}
			isUnread={!notice.readAt}
			onPress={() => open(target)}
		>
			<Text variant="label">{title}</Text>
			<Text variant="caption" tone="secondary" numberOfLines={2}>
				{body}
			</Text>
			{isGone && (
				<Text variant="caption" tone="muted">
					{t("common.gone")}
				</Text>
			)}
			<Stack row gap="sm" justify="space-between">
				<Text variant="tiny" tone="muted">
					{formatWhen(notice.createdAt)}
				</Text>
				{!notice.readAt && <Badge hue="amber" label={t("notices.unread")} />}
			</Stack>
		</InboxRow>
	);
}

export default memo(NoticeRow);
