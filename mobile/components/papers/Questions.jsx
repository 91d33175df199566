import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { formatDay } from "../../utils/text/format";
import { SwitchField } from "../form";
import { Panel, Row, Text } from "../ui";

/**
 * How many shifts are shown. Those that block the payslip come first, and the rest move up as these
 * are settled.
 */
const SHOWN = 5;

/** The shifts of a payslip's period whose hours are not certain. Each opens where it is settled. */
export default function Questions({ form, questions }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	if (questions.length === 0) return null;
	return (
		<Panel title={t("papers.question.title")} icon="alert-circle">
			{questions.slice(0, SHOWN).map(({ kind, id, date }) => (
				<Row
					key={kind + id}
					label={formatDay(date)}
					hint={t(`papers.question.${kind}`)}
					onPress={() => navigation.navigate("Shift", { id })}
				/>
			))}
			{questions.length > SHOWN && (
				<Text tone="secondary">
					{t("papers.question.more", { total: questions.length - SHOWN })}
				</Text>
			)}
			{questions.some(({ kind }) => kind === "disputed") && (
				<SwitchField
					checkbox
					form={form}
					name="despiteDisputes"
					label={t("papers.question.anyway")}
				/>
			)}
		</Panel>
	);
}
