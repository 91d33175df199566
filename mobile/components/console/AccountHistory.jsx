import { formatKorean } from "@local-part-time-job/domain";
import { useTranslation } from "../../src/locales/useTranslation";
import { Badge, LabelledValue, Panel, Text } from "../ui";
import LogEntry from "./LogEntry";

export default function AccountHistory({ author, history }) {
	const { t } = useTranslation();
	return (
		<Panel
			title={author.displayName || t("moderation.console.deleted")}
			icon="person"
			action={
				author.suspendedAt && <Badge hue="rose" label={t("moderation.console.outcome.suspended")} />
			}
		>
			<LabelledValue
				label={t("moderation.console.joined")}
				value={formatKorean(author.createdAt, "YYYY-MM-DD")}
			/>
			<LabelledValue label={t("moderation.console.reports")} value={String(author.reportCount)} />
			{history.map((entry) => (
				<LogEntry key={entry.id} item={entry} />
			))}
			{history.length === 0 && (
				<Text variant="caption" tone="muted">
					{t("moderation.console.noHistory")}
				</Text>
			)}
		</Panel>
	);
}
