import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/text/format";
import { formatEstimate } from "../../utils/text/hiringText";
import { Panel, Row, Text } from "../ui";
import LastDayDialog from "./LastDayDialog";

/** Those who count toward a month's planned cost. Each opens to take a last day. */
export default function StaffPanel({ staff }) {
	const { t } = useTranslation();
	const [leaving, setLeaving] = useState(null);
	const nameOf = (hire) => hire.displayName ?? t("hiring.staff.unnamed");
	function termOf({ leftOn, endDate, period }) {
		const lastDay = [leftOn, endDate].filter(Boolean).sort()[0];
		return lastDay
			? t("hiring.staff.until", { date: formatDate(lastDay) })
			: t(`hiring.staff.noEnd.${period}`);
	}

	return (
		<Panel title={t("hiring.staff.title")} icon="people">
			{staff.map((hire) => (
				<Row
					key={hire.postId + hire.seekerId}
					label={nameOf(hire)}
					hint={`${hire.postTitle}\n${formatEstimate(hire.plannedCost, hire.isEstimate)} · ${termOf(hire)}`}
					onPress={() => setLeaving(hire)}
				/>
			))}
			<Text variant="caption" tone="muted">
				{t("hiring.staff.basis")}
			</Text>
			{leaving && (
				<LastDayDialog title={nameOf(leaving)} hire={leaving} onClose={() => setLeaving(null)} />
			)}
		</Panel>
	);
}
