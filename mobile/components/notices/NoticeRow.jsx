import { memo } from "react";
import { useOpenTarget } from "../../hooks/notices/useNotices";
import { useTranslation } from "../../src/locales/useTranslation";
import { makeStyles } from "../../src/styles/theming";
import { formatWhen } from "../../utils/text/format";
import { describeNotice } from "../../utils/notices/looks";
import { InboxRow } from "../shared";
import { Avatar, Stack, Text, View } from "../ui";

function NoticeRow({ item: notice }) {
	const { t } = useTranslation();
	const styles = useStyles();
	const open = useOpenTarget();
	const { title, body, icon, hue, target, isGone } = describeNotice(notice);
	return (
		<InboxRow
			avatar={<Avatar icon={icon} hue={hue} />}
			isUnread={!notice.readAt}
			onPress={() => open(target)}
		>
			<Stack row gap="sm">
				<Text variant="label" tone={notice.readAt ? "secondary" : "text"} grow>
					{title}
				</Text>
				{!notice.readAt && (
					<View accessible role="img" aria-label={t("notices.unread")} style={styles.unread} />
				)}
			</Stack>
			<Text variant="caption" tone="secondary" numberOfLines={2}>
				{body}
			</Text>
			{isGone && (
				<Text variant="caption" tone="muted">
					{t("common.gone")}
				</Text>
			)}
			<Text variant="tiny" tone="muted">
				{formatWhen(notice.createdAt)}
			</Text>
		</InboxRow>
	);
}

export default memo(NoticeRow);

const useStyles = makeStyles(({ hues, radius, space }) => ({
	unread: {
		width: space.sm,
		height: space.sm,
		borderRadius: radius.full,
		backgroundColor: hues.amber.solid,
	},
}));
