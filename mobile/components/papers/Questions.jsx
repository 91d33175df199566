import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "../../src/locales/useTranslation";
import { formatDay } from "../../utils/text/format";
import { SwitchField } from "../form";
import { Panel, Row, Text } from "../ui";

/**
 * Only this many shifts are listed at once. Those that block the payslip come first, and the rest
 * move up as those are settled.
 */
const SHOWN = 5;

/**
 * Lists the shifts in a payslip's period whose hours are uncertain. Tapping one opens the shift,
 * where it can be settled.
 */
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
