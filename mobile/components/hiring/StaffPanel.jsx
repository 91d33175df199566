import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatDate } from "../../utils/text/format";
import { formatEstimate } from "../../utils/text/hiringText";
import { LabelledValue, Panel, Row, Text } from "../ui";
import LastDayDialog from "./LastDayDialog";

/** Those who count toward a month's planned cost. Each opens to take a last day. */
export default function StaffPanel({ staff }) {
	const { t } = useTranslation();
	const [leaving, setLeaving] = useState(null);
	const nameOf = (hire) =>
		hire.displayName ?? (hire.deleted ? t("hiring.staff.deleted") : t("hiring.staff.unnamed"));
	function termOf({ leftOn, endDate, period }) {
		const lastDay = leftOn ?? endDate;
		return lastDay
			? t("hiring.staff.until", { date: formatDate(lastDay) })
			: t(`hiring.staff.noEnd.${period}`);
	}

	return (
		<Panel title={t("hiring.staff.title")} icon="people">
			{staff.map((hire) => {
				const line = {
					label: nameOf(hire),
					hint: `${hire.postTitle}\n${formatEstimate(hire.plannedCost, hire.isEstimate)} · ${termOf(hire)}`,
				};
				return hire.canSetLastDay ? (
					<Row key={hire.hireId} {...line} onPress={() => setLeaving(hire)} />
				) : (
					<LabelledValue key={hire.hireId} {...line} />
				);
			})}
			<Text variant="caption" tone="muted">
				{t("hiring.staff.basis")}
			</Text>
			{leaving && (
				<LastDayDialog title={nameOf(leaving)} hire={leaving} onClose={() => setLeaving(null)} />
			)}
		</Panel>
	);
}
