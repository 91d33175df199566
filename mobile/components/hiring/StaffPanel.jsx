import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDate } from "../../utils/text/format";
import { formatEstimate } from "../../utils/text/hiringText";
import { Panel, Row, Text } from "../ui";

/**
 * Lists the workers who count towards a month's planned cost. Tapping one opens the hire, where the
 * owner can set a last day.
 */
export default function StaffPanel({ staff }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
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
			{staff.map((hire) => (
				<Row
					key={hire.hireId}
					label={nameOf(hire)}
					hint={`${hire.postTitle}\n${formatEstimate(hire.plannedCost, hire.isEstimate)} · ${termOf(hire)}`}
					onPress={() => navigation.navigate("Hire", { id: hire.hireId })}
				/>
			))}
			<Text variant="caption" tone="muted">
				{t("hiring.staff.basis")}
			</Text>
		</Panel>
	);
}
