import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatWhen } from "../../utils/text/format";
import { formatReason, groupFindings } from "../../utils/text/moderationText";
import { Card, Text } from "../ui";
import CaseBadges, { CASE_HUES } from "./CaseBadges";

export default memo(function CaseCard({ item: record }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { id, kind, reason, findings, details, closedAt } = record;
	const why = [
		formatReason(reason),
		...groupFindings(findings).map(({ label }) => label),
		kind === "hold" && details && t("moderation.console.asked"),
	].filter(Boolean);
	return (
		<Card
			testID="case"
			hue={closedAt ? "slate" : CASE_HUES[kind]}
			onPress={() => navigation.navigate("Case", { id })}
		>
			<CaseBadges record={record} />
			<Text variant="label" numberOfLines={2}>
				{record.excerpt || t("moderation.console.noWords")}
			</Text>
			{why.length > 0 && (
				<Text variant="caption" tone="secondary" numberOfLines={2}>
					{why.join(" · ")}
				</Text>
			)}
			<Text variant="tiny" tone="muted">
				{record.authorName || t("moderation.console.deleted")} ·{" "}
				{formatWhen(closedAt ?? record.createdAt)}
			</Text>
		</Card>
	);
});
