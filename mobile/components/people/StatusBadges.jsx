import { useTranslation } from "react-i18next";
import { shownStatus, STATUS_HUES } from "../../utils/text/peopleText";
import { Badge, Stack, Text } from "../ui";

export function StatusBadge({ record }) {
	const { t } = useTranslation();
	const status = shownStatus(record);
	return <Badge label={t(`people.status.${status}`)} hue={STATUS_HUES[status]} />;
}

/** Where an application or offer stands, and whether its post has closed. */
export default function StatusBadges({ record, note }) {
	const { t } = useTranslation();
	return (
		<Stack row wrap gap="xs">
			<StatusBadge record={record} />
			{record.post.status === "closed" && <Badge label={t("people.closed")} icon="lock-closed" />}
			{note && (
				<Text variant="caption" tone="secondary">
					{note}
				</Text>
			)}
		</Stack>
	);
}
